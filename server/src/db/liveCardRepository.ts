import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import type { DeviceCard, LiveCardSettings } from '../domain/liveCard/cardPushes.js';
import type { Database } from './database.js';
import { liveCards, liveCardSettings } from './schema/liveCards.js';
import { acquireTransactionLock } from './transactionLock.js';

/** An omitted `pushToStartToken` keeps the stored one. */
export type SettingsReport = Omit<LiveCardSettings, 'pushToStartToken'> & Partial<LiveCardSettings>;

/** An omitted `updateToken` keeps the stored one. */
export interface CardReport {
  windowId: string;
  state: 'active' | 'dismissed';
  updateToken?: string;
}

/** Takes the token from any earlier holder, because a reinstalled app registers as a new device. */
export async function saveLiveCardSettings(
  transaction: Database,
  deviceId: string,
  settings: SettingsReport,
): Promise<void> {
  const { pushToStartToken } = settings;
  if (pushToStartToken) {
    await acquireTransactionLock(transaction, `pushToStartToken:${pushToStartToken}`);
    await transaction
      .update(liveCardSettings)
      .set({ pushToStartToken: null })
      .where(eq(liveCardSettings.pushToStartToken, pushToStartToken));
  }
  await transaction
    .insert(liveCardSettings)
    .values({ deviceId, ...settings })
    .onConflictDoUpdate({ target: liveCardSettings.deviceId, set: settings });
}

/** An `active` report does not revive a card that has ended or was dismissed. */
export async function saveCardReport(
  database: Database,
  deviceId: string,
  report: CardReport,
  now: Date,
): Promise<void> {
  await database
    .insert(liveCards)
    .values({ deviceId, ...report, createdAt: now })
    .onConflictDoUpdate({
      target: [liveCards.deviceId, liveCards.windowId],
      set: {
        state: report.state === 'dismissed' ? report.state : sql`${liveCards.state}`,
        updateToken: report.updateToken,
      },
    });
}

export function listDeviceCards(database: Database, deviceId: string): Promise<DeviceCard[]> {
  return database.select().from(liveCards).where(eq(liveCards.deviceId, deviceId));
}

/** Keeps the device's newest `keptCount` cards. */
export async function deleteExcessCards(
  database: Database,
  deviceId: string,
  keptCount: number,
): Promise<void> {
  const isOwnCard = eq(liveCards.deviceId, deviceId);
  const excessWindowIds = database
    .select({ windowId: liveCards.windowId })
    .from(liveCards)
    .where(isOwnCard)
    .orderBy(desc(liveCards.createdAt))
    .offset(keptCount);
  await database
    .delete(liveCards)
    .where(and(isOwnCard, inArray(liveCards.windowId, excessWindowIds)));
}

export async function deleteCardsCreatedBefore(database: Database, cutoff: Date): Promise<void> {
  await database.delete(liveCards).where(lt(liveCards.createdAt, cutoff));
}
