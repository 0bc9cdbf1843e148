import { randomUUID } from 'node:crypto';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { DEFAULT_PREFS, type AlertPrefs } from '../domain/devices/prefs.js';
import type { ProfileItems } from '../domain/devices/profile.js';
import type { Database } from './database.js';
import { accounts } from './schema/accounts.js';
import { devices } from './schema/devices.js';
import { profiles, teamLinks, watchItems } from './schema/profiles.js';
import { insertTeamLinks, listTeamLinks } from './teamLinkRepository.js';
import { insertWatchItems, listWatchItems } from './watchItemRepository.js';

/** Resolves to the id of the new profile. */
export async function insertProfile(database: Database, prefs: AlertPrefs): Promise<string> {
  const id = randomUUID();
  await database.insert(profiles).values({ id, prefs });
  return id;
}

/** Serialises the changes that the profile's devices make, until the transaction ends. */
export async function lockProfile(transaction: Database, profileId: string): Promise<void> {
  await transaction
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.id, profileId))
    .for('no key update');
}

export async function getPrefs(database: Database, profileId: string): Promise<AlertPrefs> {
  const [profile] = await database.select().from(profiles).where(eq(profiles.id, profileId));
  return profile?.prefs ?? DEFAULT_PREFS;
}

export async function updatePrefs(
  database: Database,
  profileId: string,
  changes: Partial<AlertPrefs>,
): Promise<void> {
  await database
    .update(profiles)
    .set({ prefs: sql`${profiles.prefs} || ${JSON.stringify(changes)}::jsonb` })
    .where(eq(profiles.id, profileId));
}

export async function getProfileItems(
  database: Database,
  profileId: string,
): Promise<ProfileItems> {
  return {
    teamLinks: await listTeamLinks(database, profileId),
    watchItems: await listWatchItems(database, profileId),
  };
}

export async function replaceProfileItems(
  transaction: Database,
  profileId: string,
  items: ProfileItems,
): Promise<void> {
  await transaction.delete(teamLinks).where(eq(teamLinks.profileId, profileId));
  await transaction.delete(watchItems).where(eq(watchItems.profileId, profileId));
  if (items.teamLinks.length > 0) {
    await insertTeamLinks(transaction, profileId, items.teamLinks);
  }
  if (items.watchItems.length > 0) {
    await insertWatchItems(transaction, profileId, items.watchItems);
  }
}

/** Resolves to the id of the copy. */
export async function copyProfile(transaction: Database, profileId: string): Promise<string> {
  await lockProfile(transaction, profileId);
  const copyId = await insertProfile(transaction, await getPrefs(transaction, profileId));
  await replaceProfileItems(transaction, copyId, await getProfileItems(transaction, profileId));
  return copyId;
}

export async function deleteProfile(database: Database, profileId: string): Promise<void> {
  await database.delete(profiles).where(eq(profiles.id, profileId));
}

export async function deleteUnreferencedProfiles(database: Database): Promise<void> {
  await database
    .delete(profiles)
    .where(
      and(
        notExists(database.select().from(devices).where(eq(devices.profileId, profiles.id))),
        notExists(database.select().from(accounts).where(eq(accounts.profileId, profiles.id))),
      ),
    );
}
