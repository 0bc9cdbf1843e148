import { describe, expect, it } from 'vitest';
import { getGameweekProgress, isLeftOut } from '../../../src/domain/scoring/gameweekProgress.js';
import {
  ABSENT,
  buildScoredLineup,
  LEFT_OUT,
  PLAYED,
  PLAYING,
  TO_PLAY,
} from '../../support/lineupBuilders.js';
import {
  buildFixture,
  buildGameweekStats,
  buildPerformance,
  buildPlayer,
  buildPlayerGameweek,
  buildSeasonSnapshot,
} from '../../support/seasonBuilders.js';

describe('play status', () => {
  it.each([
    ['toPlay', 'before kickoff', [TO_PLAY]],
    ['toPlay', 'on the bench of a live fixture', [LEFT_OUT]],
    ['toPlay', 'between the fixtures of a double gameweek', [PLAYED, TO_PLAY]],
    ['playing', 'with minutes in a live fixture', [PLAYING]],
    ['done', 'after the final whistle', [PLAYED]],
    ['done', 'without a fixture', []],
  ])('is %s %s', (expectedStatus, _description, appearances) => {
    const { picks } = buildScoredLineup({ slots: { 1: appearances } });

    expect(picks[0]?.playStatus).toBe(expectedStatus);
  });

  it('marks only a player without minutes in a live fixture as left out', () => {
    const { picks } = buildScoredLineup({
      slots: { 1: TO_PLAY, 2: LEFT_OUT, 3: PLAYING, 4: ABSENT },
    });

    expect(picks.filter(isLeftOut).map(pick => pick.slot)).toEqual([2]);
  });
});

describe('getGameweekProgress', () => {
  it('gives a blank in 31 and a double in 33 after a fixture moves between them', () => {
    const movedFixture = buildFixture({ id: 301, gameweek: 33 });
    const regularFixture = buildFixture({ id: 321, gameweek: 33 });
    const season = buildSeasonSnapshot({
      players: [buildPlayer({ id: 1 })],
      fixtures: [regularFixture, movedFixture],
    });

    const blank = getGameweekProgress(season, 31).getPlayerProgress(1);
    const double = getGameweekProgress(season, 33).getPlayerProgress(1);

    expect(blank.fixtures).toEqual([]);
    expect(double.fixtures).toEqual([regularFixture, movedFixture]);
  });

  it("keeps the former club's fixture for a player who was transferred later", () => {
    const formerFixture = buildFixture({ id: 1, homeClubId: 1 });
    const fixtures = [formerFixture, buildFixture({ id: 2, homeClubId: 3, awayClubId: 4 })];
    const playerStats = [
      buildPlayerGameweek({
        playerId: 1,
        clubId: 3,
        fixtures: [buildPerformance({ fixtureId: 1 })],
      }),
    ];
    const season = buildSeasonSnapshot({
      players: [buildPlayer({ id: 1, clubId: 3 })],
      gameweekStats: [buildGameweekStats({ fixtures, playerStats })],
    });

    const progress = getGameweekProgress(season, 1).getPlayerProgress(1);

    expect(progress.fixtures).toEqual([formerFixture]);
  });

  it('refuses to score a player who is missing from the player list', () => {
    const progress = getGameweekProgress(buildSeasonSnapshot(), 1);

    expect(() => progress.getPlayerProgress(999)).toThrow('Player 999');
  });
});
