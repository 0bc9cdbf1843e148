import { and, eq, inArray, lt, lte, ne } from 'drizzle-orm';
import type { Device } from '../domain/devices/device.js';
import { ApplicationError } from '../domain/errors.js';
import type { Database } from './database.js';
import { accounts, sessions } from './schema/accounts.js';
import { devices } from './schema/devices.js';
import { acquireTransactionLock } from './transactionLock.js';

type DeviceRow = typeof devices.$inferInsert;

export interface DeviceWithAccount extends Device {
  accountEmail: string | null;
  sessionExpiresAt: Date | null;
}

const deviceColumns = {
  id: devices.id,
  profileId: devices.profileId,
  sessionId: devices.sessionId,
  activeEntryId: devices.activeEntryId,
};

export async function insertDevice(database: Database, device: DeviceRow): Promise<void> {
  await database.insert(devices).values(device);
}

export async function updateDevice(
  database: Database,
  deviceId: string,
  changes: Partial<DeviceRow>,
): Promise<void> {
  await database.update(devices).set(changes).where(eq(devices.id, deviceId));
}

export async function findDeviceBySecretHash(
  database: Database,
  secretHash: string,
): Promise<DeviceWithAccount | undefined> {
  const [device] = await database
    .select({
      ...deviceColumns,
      accountEmail: accounts.email,
      sessionExpiresAt: sessions.expiresAt,
    })
    .from(devices)
    .leftJoin(sessions, eq(sessions.id, devices.sessionId))
    .leftJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(devices.secretHash, secretHash));
  return device;
}

/** Keeps the device on its profile until the transaction ends. Lock a device before its profile. */
export async function lockDevice(transaction: Database, deviceId: string): Promise<Device> {
  const [device] = await transaction
    .select(deviceColumns)
    .from(devices)
    .where(eq(devices.id, deviceId))
    .for('no key update');
  if (!device) {
    throw new ApplicationError('deviceUnauthorized', `Device ${deviceId} no longer exists`);
  }
  return device;
}

export function lockDevicesOfSessions(
  transaction: Database,
  sessionIds: string[],
): Promise<Device[]> {
  return transaction
    .select(deviceColumns)
    .from(devices)
    .where(inArray(devices.sessionId, sessionIds))
    .orderBy(devices.id)
    .for('no key update');
}

export async function listOtherDeviceIdsOfProfile(
  database: Database,
  device: Device,
): Promise<string[]> {
  const rows = await database
    .select({ id: devices.id })
    .from(devices)
    .where(and(eq(devices.profileId, device.profileId), ne(devices.id, device.id)));
  return rows.map(row => row.id);
}

/** Removes `pushToken` from its holder, and blocks other claims to it until the transaction ends. */
export async function releasePushToken(transaction: Database, pushToken: string): Promise<void> {
  await acquireTransactionLock(transaction, `pushToken:${pushToken}`);
  await transaction
    .update(devices)
    .set({ pushToken: null })
    .where(eq(devices.pushToken, pushToken));
}

/** Skips a device that registered its token again after `sentAt`: the refusal may be outdated. */
export async function updateDevicesWithRefusedTokens(
  database: Database,
  { pushTokens, sentAt }: { pushTokens: string[]; sentAt: Date },
  changes: Pick<DeviceRow, 'pushToken' | 'isPushTokenDisabled'>,
): Promise<void> {
  await database
    .update(devices)
    .set(changes)
    .where(and(inArray(devices.pushToken, pushTokens), lte(devices.updatedAt, sentAt)));
}

export async function deleteDevicesUpdatedBefore(database: Database, cutoff: Date): Promise<void> {
  await database.delete(devices).where(lt(devices.updatedAt, cutoff));
}
