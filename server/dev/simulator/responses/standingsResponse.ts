import { GAMEWEEK_COUNT } from '../football/calendar.js';
import type { Season } from '../football/season.js';
import type { LeagueState } from '../leagues/leagueState.js';
import {
  computeRecord,
  getPublishedEventScore,
  getPublishedTotal,
  type LeagueMatch,
} from '../leagues/standings.js';

interface EntryTotals {
  league_entry: number;
  total: number;
  points_for?: number;
}

function compareRows(first: EntryTotals, second: EntryTotals): number {
  return second.total - first.total || (second.points_for ?? 0) - (first.points_for ?? 0);
}

/** Level teams share a rank. Ranks are null until somebody has points. */
function getRank(rows: EntryTotals[], leagueEntryId: number): number | null {
  const row = rows.find(candidate => candidate.league_entry === leagueEntryId);
  if (!row || rows.every(({ total }) => total === 0)) {
    return null;
  }
  return 1 + rows.filter(other => compareRows(other, row) < 0).length;
}

function addRanks<Row extends EntryTotals>(rows: Row[], previousRows: EntryTotals[]) {
  return rows.toSorted(compareRows).map((row, index) => {
    const rank = getRank(rows, row.league_entry);
    return {
      ...row,
      rank,
      rank_sort: rank === null ? null : index + 1,
      last_rank: getRank(previousRows, row.league_entry),
    };
  });
}

function presentRecord(leagueEntryId: number, finishedMatches: LeagueMatch[]) {
  const record = computeRecord(leagueEntryId, finishedMatches);
  return {
    league_entry: leagueEntryId,
    // The feed reports the length of the season here, not the number of matches played.
    matches_played: finishedMatches.length === 0 ? 0 : GAMEWEEK_COUNT,
    matches_won: record.wonCount,
    matches_drawn: record.drawnCount,
    matches_lost: record.lostCount,
    points_for: record.pointsFor,
    points_against: record.pointsAgainst,
    total: record.total,
  };
}

export function presentHeadToHeadStandings(
  leagueEntryIds: number[],
  matches: LeagueMatch[],
  time: number,
) {
  const finishedMatches = matches.filter(({ gameweek }) => gameweek.settledAt <= time);
  const lastGameweek = finishedMatches.at(-1)?.gameweek;
  const earlierMatches = finishedMatches.filter(({ gameweek }) => gameweek !== lastGameweek);
  return addRanks(
    leagueEntryIds.map(id => presentRecord(id, finishedMatches)),
    leagueEntryIds.map(id => presentRecord(id, earlierMatches)),
  );
}

export function presentClassicStandings(season: Season, { teams }: LeagueState, time: number) {
  const rows = teams.map(team => ({
    league_entry: team.leagueEntryId,
    event_total: getPublishedEventScore(season, team, time),
    total: getPublishedTotal(season, team, time),
  }));
  return addRanks(
    rows,
    rows.map(row => ({ ...row, total: row.total - row.event_total })),
  );
}
