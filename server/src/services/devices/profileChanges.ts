import type { Database } from '../../db/database.js';
import { listOtherDeviceIdsOfProfile, lockDevice } from '../../db/deviceRepository.js';
import { lockProfile } from '../../db/profileRepository.js';
import { publishDeviceMessages } from '../delivery/socketRelay.js';

export async function publishProfileChange(database: Database, deviceIds: string[]): Promise<void> {
  await publishDeviceMessages(
    database,
    deviceIds.map(deviceId => ({ deviceId, message: { type: 'profileChanged' } })),
  );
}

/** Runs `applyChange` with the device's profile locked, and notifies the devices that share it. */
export function changeProfile<Result>(
  database: Database,
  deviceId: string,
  applyChange: (transaction: Database, profileId: string) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async transaction => {
    const device = await lockDevice(transaction, deviceId);
    await lockProfile(transaction, device.profileId);
    const result = await applyChange(transaction, device.profileId);
    await publishProfileChange(transaction, await listOtherDeviceIdsOfProfile(transaction, device));
    return result;
  });
}
