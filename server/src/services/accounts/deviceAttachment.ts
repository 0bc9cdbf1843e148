import { deleteSessions, type Session } from '../../db/accountRepository.js';
import type { Database } from '../../db/database.js';
import {
  listOtherDeviceIdsOfProfile,
  lockDevice,
  lockDevicesOfSessions,
  updateDevice,
} from '../../db/deviceRepository.js';
import {
  copyProfile,
  getProfileItems,
  lockProfile,
  replaceProfileItems,
} from '../../db/profileRepository.js';
import { mergeProfileItems, type ProfileItems } from '../../domain/devices/profile.js';
import { publishProfileChange } from '../devices/profileChanges.js';

/** Gives the device its own copy of the account's profile. */
export async function detachDevice(transaction: Database, deviceId: string): Promise<void> {
  const device = await lockDevice(transaction, deviceId);
  const profileId = await copyProfile(transaction, device.profileId);
  await updateDevice(transaction, deviceId, { profileId, sessionId: null });
}

/** Revokes the sessions and detaches their devices. */
export async function endSessions(transaction: Database, sessionIds: string[]): Promise<void> {
  const devices = await lockDevicesOfSessions(transaction, sessionIds);
  for (const device of devices) {
    await detachDevice(transaction, device.id);
  }
  await deleteSessions(transaction, sessionIds);
  await publishProfileChange(
    transaction,
    devices.map(device => device.id),
  );
}

/** Merges the device's teams and watch items into the account's profile; resolves to the overflow. */
export async function attachDevice(
  transaction: Database,
  deviceId: string,
  session: Session,
): Promise<ProfileItems> {
  const { profileId } = session.account;
  const device = await lockDevice(transaction, deviceId);
  await lockProfile(transaction, profileId);
  const { merged, overflow } = mergeProfileItems(
    await getProfileItems(transaction, profileId),
    await getProfileItems(transaction, device.profileId),
  );
  await replaceProfileItems(transaction, profileId, merged);
  await updateDevice(transaction, deviceId, { profileId, sessionId: session.id });
  if (device.sessionId && device.sessionId !== session.id) {
    await endSessions(transaction, [device.sessionId]);
  }
  await publishProfileChange(
    transaction,
    await listOtherDeviceIdsOfProfile(transaction, { ...device, profileId }),
  );
  return overflow;
}
