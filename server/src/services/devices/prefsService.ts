import type { Database } from '../../db/database.js';
import { getPrefs, updatePrefs } from '../../db/profileRepository.js';
import type { Device } from '../../domain/devices/device.js';
import type { AlertPrefs } from '../../domain/devices/prefs.js';
import { changeProfile } from './profileChanges.js';

export type PrefsService = ReturnType<typeof createPrefsService>;

export function createPrefsService(database: Database) {
  return {
    getPrefs: (device: Device) => getPrefs(database, device.profileId),

    updatePrefs: (device: Device, changes: Partial<AlertPrefs>) =>
      changeProfile(database, device.id, async (transaction, profileId) => {
        await updatePrefs(transaction, profileId, changes);
        return getPrefs(transaction, profileId);
      }),
  };
}
