import { describe, expect, it } from 'vitest';
import { getHeadToHeadTableBefore } from '../../../src/domain/standings/headToHeadTable.js';
import { projectStandings, type TableRow } from '../../../src/domain/standings/standing.js';
import { buildLeague, buildMatch, buildStanding } from '../../support/leagueBuilders.js';
import { buildFinishedTeam, buildLeagueScores, TO_PLAY } from '../../support/lineupBuilders.js';

function buildTable(...rows: Partial<TableRow>[]): TableRow[] {
  return rows.map((row, index) => ({
    entryId: index + 1,
    leaguePoints: 10,
    totalPoints: 200,
    played: 5,
    ...row,
  }));
}

function buildScores(scoreA: number, scoreB: number) {
  return buildLeagueScores([buildFinishedTeam(scoreA), buildFinishedTeam(scoreB)]);
}

describe('projectStandings', () => {
  it('adds 3 league points for a win and none for a loss', () => {
    const standings = projectStandings(buildTable({}, {}), buildScores(50, 40));

    expect(standings).toMatchObject([
      { entryId: 1, leaguePoints: 13, totalPoints: 250, played: 6, result: 'W' },
      { entryId: 2, leaguePoints: 10, totalPoints: 240, played: 6, result: 'L' },
    ]);
  });

  it('adds 1 league point for a draw', () => {
    const standings = projectStandings(buildTable({}, {}), buildScores(40, 40));

    expect(standings.map(row => row.leaguePoints)).toEqual([11, 11]);
  });

  it('orders teams level on league points by points scored', () => {
    const standings = projectStandings(buildTable({}, { totalPoints: 201 }), buildScores(40, 40));

    expect(standings.map(row => row.entryId)).toEqual([2, 1]);
  });

  it('gives teams level on both the same rank', () => {
    const standings = projectStandings(buildTable({}, {}), buildScores(40, 40));

    expect(standings.map(row => row.rank)).toEqual([1, 1]);
  });

  it('reports the rank before the gameweek', () => {
    const [leader] = projectStandings(buildTable({ leaguePoints: 8 }, {}), buildScores(50, 40));

    expect(leader).toMatchObject({ entryId: 1, rank: 1, previousRank: 2 });
  });

  it('has no previous rank in the first gameweek', () => {
    const table = buildTable({ played: 0 }, { played: 0 });

    const standings = projectStandings(table, buildScores(50, 40));

    expect(standings.map(row => row.previousRank)).toEqual([null, null]);
  });

  it('projects no draws before the first kickoff', () => {
    const table = buildTable({}, {});
    const scores = buildLeagueScores([{ otherSlots: TO_PLAY }, { otherSlots: TO_PLAY }]);

    expect(projectStandings(table, scores)).toMatchObject(table);
  });
});

describe('getHeadToHeadTableBefore', () => {
  const standings = [
    buildStanding({ entryId: 1, leaguePoints: 47, totalPoints: 1200, won: 15, drawn: 2, lost: 12 }),
  ];

  it('counts won, drawn and lost matches as played', () => {
    const [row] = getHeadToHeadTableBefore(buildLeague({ standings }), 30);

    expect(row?.played).toBe(29);
  });

  it('ignores the match-day points of an unfinished match', () => {
    const matches = [buildMatch({ gameweek: 30, isFinished: false, scoreA: 25, scoreB: 10 })];

    const [row] = getHeadToHeadTableBefore(buildLeague({ standings, matches }), 30);

    expect(row).toMatchObject({ leaguePoints: 47, totalPoints: 1200 });
  });

  it('removes the finished matches from the requested gameweek on', () => {
    const matches = [
      buildMatch({ gameweek: 27, isFinished: true, scoreA: 70, scoreB: 10 }),
      buildMatch({ gameweek: 28, isFinished: true, scoreA: 50, scoreB: 40 }),
      buildMatch({ gameweek: 29, isFinished: true, entryA: 2, entryB: 1, scoreA: 30, scoreB: 30 }),
    ];

    const [row] = getHeadToHeadTableBefore(buildLeague({ standings, matches }), 28);

    expect(row).toEqual({ entryId: 1, leaguePoints: 43, totalPoints: 1120, played: 27 });
  });
});
