import { describe, expect, it } from 'vitest';
import {
  getClassicTableBefore,
  listInterveningGameweeks,
} from '../../../src/domain/standings/classicTable.js';
import { projectStandings } from '../../../src/domain/standings/standing.js';
import {
  buildEntry,
  buildLeague,
  buildLeagueSnapshot,
  buildStanding,
} from '../../support/leagueBuilders.js';
import { buildFinishedTeam, buildLeagueScores } from '../../support/lineupBuilders.js';

/** One team with 165 points, 54 of them in gameweek 10. */
function buildClassicSnapshot({ firstGameweek = 1 } = {}) {
  const standing = buildStanding({ entryId: 1, totalPoints: 165, gameweekPoints: 54 });
  const league = buildLeague({
    scoring: 'classic',
    firstGameweek,
    entries: [buildEntry(1)],
    standings: [standing],
  });
  return buildLeagueSnapshot({ league, standingsGameweek: 10 });
}

describe('classic standings', () => {
  it.each([
    [54, 165],
    [60, 171],
  ])('counts a live score of %i once, for a total of %i', (liveScore, expectedTotal) => {
    const tableBefore = getClassicTableBefore(buildClassicSnapshot(), 10, []);
    const scores = buildLeagueScores([buildFinishedTeam(liveScore)], { matches: [] });

    const [standing] = projectStandings(tableBefore, scores);

    expect(standing).toMatchObject({ totalPoints: expectedTotal, leaguePoints: null });
  });

  it.each([
    ['the gameweek of the official table', 10, []],
    ['the next gameweek', 11, [10]],
    ['a recent gameweek', 8, [8, 9]],
    ['an early gameweek', 3, [1, 2]],
  ])('needs the fewest other gameweeks for %s', (_description, gameweek, expectedGameweeks) => {
    expect(listInterveningGameweeks(buildClassicSnapshot(), gameweek)).toEqual(expectedGameweeks);
  });

  it.each([
    ['adds to the official total for the next gameweek', 11, 54, 165],
    ['subtracts from the official total for a recent gameweek', 9, 11, 100],
    ['sums from zero for an early gameweek', 2, 12, 12],
  ])('%s', (_description, gameweek, score, expectedTotal) => {
    const [row] = getClassicTableBefore(buildClassicSnapshot(), gameweek, [{ entryId: 1, score }]);

    expect(row?.totalPoints).toBe(expectedTotal);
  });

  it("needs no gameweek before a late league's first", () => {
    expect(listInterveningGameweeks(buildClassicSnapshot({ firstGameweek: 5 }), 6)).toEqual([5]);
  });
});
