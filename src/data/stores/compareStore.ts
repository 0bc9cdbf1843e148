import { z } from 'zod';
import { createListSchema, createPersistedStore } from './persistedStore';

const stateSchema = z.object({
  leagueId: z.int().nullable().catch(null),
  playerIds: createListSchema(z.int()),
});

const NO_PLAYER_IDS: number[] = [];

export function createCompareStore() {
  return createPersistedStore('compare', stateSchema);
}

/** A selection belongs to the league in which it was made. */
export function selectComparedPlayerIds(
  state: z.infer<typeof stateSchema>,
  leagueId: number,
): number[] {
  return state.leagueId === leagueId ? state.playerIds : NO_PLAYER_IDS;
}
