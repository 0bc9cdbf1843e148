import { and, eq, notExists } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { WatchItem } from '../domain/devices/profile.js';
import type { Database } from './database.js';
import { teamLinks, watchItems } from './schema/profiles.js';

/** Oldest first. */
export async function listWatchItems(database: Database, profileId: string): Promise<WatchItem[]> {
  const rows = await database
    .select()
    .from(watchItems)
    .where(eq(watchItems.profileId, profileId))
    .orderBy(watchItems.createdAt, watchItems.leagueId, watchItems.playerId);
  return rows.map(row => ({ ...omit(row, ['profileId']), createdAt: row.createdAt.toISOString() }));
}

export async function insertWatchItems(
  database: Database,
  profileId: string,
  items: WatchItem[],
): Promise<void> {
  await database
    .insert(watchItems)
    .values(items.map(item => ({ ...item, profileId, createdAt: new Date(item.createdAt) })));
}

export async function deleteWatchItem(
  database: Database,
  profileId: string,
  { leagueId, playerId }: Pick<WatchItem, 'leagueId' | 'playerId'>,
): Promise<void> {
  await database
    .delete(watchItems)
    .where(
      and(
        eq(watchItems.profileId, profileId),
        eq(watchItems.leagueId, leagueId),
        eq(watchItems.playerId, playerId),
      ),
    );
}

export async function deleteWatchItemsOfUnlinkedLeagues(
  database: Database,
  profileId: string,
): Promise<void> {
  const linksToLeague = database
    .select()
    .from(teamLinks)
    .where(
      and(
        eq(teamLinks.profileId, profileId),
        eq(teamLinks.season, watchItems.season),
        eq(teamLinks.leagueId, watchItems.leagueId),
      ),
    );
  await database
    .delete(watchItems)
    .where(and(eq(watchItems.profileId, profileId), notExists(linksToLeague)));
}
