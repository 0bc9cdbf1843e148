import { involvesClub } from '../fixtureClubs.js';
import type { Fixture, SeasonSnapshot } from '../season.js';

export interface UpcomingGameweek {
  gameweek: number;
  /** Empty in a blank gameweek; two items in a double. */
  fixtures: Fixture[];
}

/** The club's whole gameweeks from the next deadline on, until they hold `minFixtureCount` fixtures. */
export function listUpcomingGameweeks(
  { status, fixtures }: SeasonSnapshot,
  clubId: number,
  minFixtureCount: number,
): UpcomingGameweek[] {
  if (status.nextGameweek === null) {
    return [];
  }
  const upcoming: UpcomingGameweek[] = [];
  let fixtureCount = 0;
  for (let gameweek = status.nextGameweek; fixtureCount < minFixtureCount; gameweek += 1) {
    const gameweekFixtures = fixtures.filter(fixture => fixture.gameweek === gameweek);
    // A gameweek in which no club plays is the end of the known schedule, not a blank.
    if (gameweekFixtures.length === 0) {
      break;
    }
    const clubFixtures = gameweekFixtures.filter(fixture => involvesClub(fixture, clubId));
    upcoming.push({ gameweek, fixtures: clubFixtures });
    fixtureCount += clubFixtures.length;
  }
  return upcoming;
}
