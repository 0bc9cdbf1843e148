import { clamp, range, sumBy } from 'es-toolkit';
import type { LeagueSummary, LeagueSnapshot } from '../league.js';
import type { ScoredLineup } from '../scoring/scoredLineup.js';
import type { TableRow } from './standing.js';

/**
 * The feed has no classic totals per gameweek. Two tables are known: the empty one before the
 * league's first gameweek, and the official one before `standingsGameweek`. Any other table is
 * derived from the nearer of the two, because each gameweek in between costs a read per team.
 */
function selectBaseGameweek({ league, standingsGameweek }: LeagueSnapshot, gameweek: number) {
  const { firstGameweek, lastGameweek } = league;
  const officialGameweek = clamp(standingsGameweek ?? firstGameweek, firstGameweek, lastGameweek);
  const isOfficialNearer = Math.abs(officialGameweek - gameweek) <= gameweek - firstGameweek;
  return isOfficialNearer ? officialGameweek : firstGameweek;
}

function getBaseTotal(league: LeagueSummary, baseGameweek: number, entryId: number): number {
  const standing = league.standings.find(row => row.entryId === entryId);
  if (!standing || baseGameweek === league.firstGameweek) {
    return 0;
  }
  return standing.totalPoints - (standing.gameweekPoints ?? 0);
}

/** The gameweeks whose scores `getClassicTableBefore` needs. */
export function listInterveningGameweeks(snapshot: LeagueSnapshot, gameweek: number): number[] {
  const baseGameweek = selectBaseGameweek(snapshot, gameweek);
  return range(Math.min(baseGameweek, gameweek), Math.max(baseGameweek, gameweek));
}

export function getClassicTableBefore(
  snapshot: LeagueSnapshot,
  gameweek: number,
  interveningScores: readonly Pick<ScoredLineup, 'entryId' | 'score'>[],
): TableRow[] {
  const { league } = snapshot;
  const baseGameweek = selectBaseGameweek(snapshot, gameweek);
  return league.entries.map(({ entryId }) => {
    const baseTotal = getBaseTotal(league, baseGameweek, entryId);
    const entryScores = interveningScores.filter(lineup => lineup.entryId === entryId);
    const points = sumBy(entryScores, lineup => lineup.score);
    return {
      entryId,
      leaguePoints: null,
      totalPoints: gameweek >= baseGameweek ? baseTotal + points : baseTotal - points,
      played: gameweek - league.firstGameweek,
    };
  });
}
