/** Reads a recording's raw responses without the production mappers or scoring rules. */

import { countBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { ReplayServer } from './replayServer.js';

/** By the feed's `element_type`: goalkeeper, defender, midfielder, forward. */
const MIN_COUNT_BY_TYPE = [
  [1, 1],
  [2, 3],
  [3, 2],
  [4, 1],
] as const;

const statLineSchema = z.object({ stat: z.string(), value: z.number(), points: z.number() });
const liveSchema = z.object({
  elements: z.record(
    z.string(),
    z.object({
      stats: z.object({ starts: z.int() }),
      explain: z.array(z.tuple([z.array(statLineSchema), z.int()])),
    }),
  ),
  fixtures: z.array(z.object({ id: z.int(), finished_provisional: z.boolean() })),
});
const bootstrapSchema = z.object({
  elements: z.array(z.object({ id: z.int(), team: z.int(), element_type: z.int() })),
});
const detailsSchema = z.object({
  league_entries: z.array(z.object({ id: z.int(), entry_id: z.int() })),
  matches: z
    .array(z.object({ event: z.int(), league_entry_1: z.int(), league_entry_2: z.int() }))
    .default([]),
});

export type RecordedPlayer = ReturnType<ReturnType<typeof createPlayerReader>>[number];

/** Each team's entry id, followed by its opponent's if it has one. */
export function readMatchups({ feed }: ReplayServer, leagueId: number, gameweek: number) {
  const details = detailsSchema.parse(feed.readJson(`/league/${leagueId}/details`));
  const pairs = details.matches
    .filter(match => match.event === gameweek)
    .map(match => [match.league_entry_1, match.league_entry_2]);
  return details.league_entries.map(entry => {
    const pair = pairs.find(ids => ids.includes(entry.id));
    const opponent = details.league_entries.find(
      other => other !== entry && pair?.includes(other.id),
    );
    return { entryId: entry.entry_id, opponentEntryId: opponent?.entry_id };
  });
}

/** Returns a function that reads every player's state from the snapshot that the feed now serves. */
export function createPlayerReader({ feed }: ReplayServer, gameweek: number) {
  const catalog = bootstrapSchema.parse(feed.readJson('/bootstrap-static'));
  return () => {
    const { elements, fixtures } = liveSchema.parse(feed.readJson(`/event/${gameweek}/live`));
    return catalog.elements.map(({ id, team, element_type }) => {
      // The recordings hold no double gameweek.
      const [statLines = [], fixtureId] = elements[id]?.explain[0] ?? [];
      const findLine = (stat: string) => statLines.find(line => line.stat === stat);
      return {
        id,
        fixtureId,
        clubId: team,
        elementType: element_type,
        startCount: elements[id]?.stats.starts ?? 0,
        isDone: fixtures.find(fixture => fixture.id === fixtureId)?.finished_provisional ?? true,
        minutes: findLine('minutes')?.value ?? 0,
        goal: findLine('goals_scored')?.value ?? 0,
        assist: findLine('assists')?.value ?? 0,
        cleanSheetPoints: findLine('clean_sheets')?.points ?? 0,
      };
    });
  };
}

export function hasAllStarts(players: RecordedPlayer[], { fixtureId }: RecordedPlayer): boolean {
  return (
    sumBy(
      players.filter(player => player.fixtureId === fixtureId),
      player => player.startCount,
    ) === 22
  );
}

function isLegalEleven(eleven: RecordedPlayer[]): boolean {
  const counts = countBy(eleven, player => player.elementType);
  return (
    counts[1] === 1 &&
    MIN_COUNT_BY_TYPE.every(([type, minCount]) => (counts[type] ?? 0) >= minCount)
  );
}

/** `squad` is in slot order. */
export function selectCountedPlayers(squad: RecordedPlayer[]): RecordedPlayer[] {
  let eleven = squad.slice(0, 11);
  for (const [index, starter] of squad.slice(0, 11).entries()) {
    const substitute = squad
      .slice(11)
      .find(
        player =>
          player.minutes > 0 &&
          !eleven.includes(player) &&
          isLegalEleven(eleven.with(index, player)),
      );
    if (starter.isDone && starter.minutes === 0 && substitute) {
      eleven = eleven.with(index, substitute);
    }
  }
  return eleven;
}
