/** Reads the game's own results from a recording, without the production mappers. */

import { sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { AVERAGE_ENTRY_ID, STARTER_COUNT } from '../../src/domain/league.js';
import { leagueDetailsSchema } from '../../src/feed/schemas/league.js';
import { picksSchema } from '../../src/feed/schemas/squads.js';
import type { ReplayServer } from './replayServer.js';

const totalsSchema = z.object({
  elements: z.record(z.string(), z.object({ stats: z.object({ total_points: z.int() }) })),
});

export function readOfficialLeague({ feed }: ReplayServer, leagueId: number) {
  const details = leagueDetailsSchema.parse(feed.readJson(`/league/${leagueId}/details`));
  const getEntryId = (leagueEntryId: number | null) =>
    details.league_entries.find(entry => entry.id === leagueEntryId)?.entry_id ?? AVERAGE_ENTRY_ID;

  const finishedMatches = (details.matches ?? []).filter(match => match.finished);
  const matchScores = finishedMatches.flatMap(match =>
    ([1, 2] as const).map(side => ({
      gameweek: match.event,
      entryId: getEntryId(match[`league_entry_${side}`]),
      score: match[`league_entry_${side}_points`],
    })),
  );
  const table = (details.standings ?? []).map(row => ({
    entryId: getEntryId(row.league_entry),
    rank: row.rank,
    leaguePoints: row.points_for === null ? null : row.total,
    totalPoints: row.points_for ?? row.total,
  }));
  return {
    entryIds: details.league_entries.flatMap(entry => entry.entry_id ?? []),
    matchScores,
    table: sortBy(table, ['entryId']),
  };
}

/** Each player's `stats.total_points`, which the server does not use. */
export function readTotalPoints({ feed }: ReplayServer, gameweek: number) {
  const { elements } = totalsSchema.parse(feed.readJson(`/event/${gameweek}/live`));
  return (playerId: number) => elements[playerId]?.stats.total_points ?? 0;
}

export function readPicks({ feed }: ReplayServer, entryId: number, gameweek: number) {
  return picksSchema.parse(feed.readJson(`/entry/${entryId}/event/${gameweek}`));
}

/** By entry id. A classic league publishes no gameweek scores, so its official elevens are summed. */
export function readOfficialScores(server: ReplayServer, leagueId: number, gameweek: number) {
  const { entryIds, matchScores } = readOfficialLeague(server, leagueId);
  if (matchScores.length > 0) {
    const scores = matchScores.filter(score => score.gameweek === gameweek);
    return new Map(scores.map(({ entryId, score }) => [entryId, score]));
  }
  const getTotalPoints = readTotalPoints(server, gameweek);
  return new Map(
    entryIds.map(entryId => {
      const { picks } = readPicks(server, entryId, gameweek);
      const eleven = picks.filter(pick => pick.position <= STARTER_COUNT);
      return [entryId, sumBy(eleven, pick => getTotalPoints(pick.element))];
    }),
  );
}
