import { z } from 'zod';
import { createListSchema, createPersistedStore } from './persistedStore';

export const watchKeySchema = z.object({ leagueId: z.int(), playerId: z.int() });
export type WatchKey = z.infer<typeof watchKeySchema>;

export const watchItemSchema = watchKeySchema.extend({
  player: z.object({
    id: z.int(),
    name: z.string(),
    clubShortName: z.string(),
    position: z.enum(['GK', 'DEF', 'MID', 'FWD']),
    status: z.enum(['available', 'doubtful', 'injured', 'suspended', 'unavailable']),
    chanceOfPlaying: z.int().nullable(),
    viaWaiver: z.boolean(),
  }),
  ownerTeamName: z.string().nullable(),
  isLocked: z.boolean(),
});
export type WatchItem = z.infer<typeof watchItemSchema>;

export function createWatchlistStore() {
  return createPersistedStore('watchlist', z.object({ items: createListSchema(watchItemSchema) }));
}

export function isSameWatchItem(first: WatchKey, second: WatchKey): boolean {
  return first.leagueId === second.leagueId && first.playerId === second.playerId;
}
