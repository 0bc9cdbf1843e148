import { describe, expect, it } from 'vitest';
import { listUpcomingGameweeks } from '../../../src/domain/players/upcomingFixtures.js';
import { buildFixture, buildSeasonSnapshot } from '../../support/seasonBuilders.js';

const CLUB_ID = 1;

/** Returns the club's fixture count per upcoming gameweek. Other clubs play in gameweeks 1 to 5. */
function countUpcomingFixtures(clubGameweeks: number[], nextGameweek: number | null = 2) {
  const fixtures = [
    ...clubGameweeks.map(gameweek => buildFixture({ gameweek, homeClubId: CLUB_ID })),
    ...[1, 2, 3, 4, 5].map(gameweek => buildFixture({ gameweek, homeClubId: 3, awayClubId: 4 })),
  ];
  const season = buildSeasonSnapshot({ fixtures, status: { nextGameweek } });
  const upcoming = listUpcomingGameweeks(season, CLUB_ID, 3);
  return Object.fromEntries(upcoming.map(item => [item.gameweek, item.fixtures.length]));
}

describe('listUpcomingGameweeks', () => {
  it('lists three fixtures from the next deadline on', () => {
    expect(countUpcomingFixtures([1, 2, 3, 4, 5])).toEqual({ 2: 1, 3: 1, 4: 1 });
  });

  it('keeps a blank gameweek between the three fixtures', () => {
    expect(countUpcomingFixtures([2, 4, 5])).toEqual({ 2: 1, 3: 0, 4: 1, 5: 1 });
  });

  it('counts both fixtures of a double gameweek', () => {
    expect(countUpcomingFixtures([2, 2, 3, 4])).toEqual({ 2: 2, 3: 1 });
  });

  it('stops at the end of the known schedule', () => {
    expect(countUpcomingFixtures([4, 5], 5)).toEqual({ 5: 1 });
  });

  it('is empty after the last deadline', () => {
    expect(countUpcomingFixtures([4, 5], null)).toEqual({});
  });
});
