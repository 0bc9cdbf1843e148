import { listExpiredSessionIds } from '../../db/accountRepository.js';
import { deleteAlertsCreatedBefore } from '../../db/alertLogRepository.js';
import type { Database } from '../../db/database.js';
import { deleteDevicesUpdatedBefore } from '../../db/deviceRepository.js';
import { deleteStaleDeviceSockets } from '../../db/deviceSocketRepository.js';
import { deleteUnreferencedProfiles } from '../../db/profileRepository.js';
import { deleteSignInCodesSentBefore } from '../../db/signInCodeRepository.js';
import { DAY_MS } from '../../domain/durations.js';
import { endSessions } from '../accounts/deviceAttachment.js';

const ALERT_RETENTION_MS = 30 * DAY_MS;
const DEVICE_RETENTION_MS = 400 * DAY_MS;
/** Also ends the lockout of an address with too many consecutive failures. */
const SIGN_IN_CODE_RETENTION_MS = 30 * DAY_MS;

/** docs/privacy.md states these periods to users. */
export async function pruneUserData(database: Database, now: Date): Promise<void> {
  const getCutoff = (retentionMs: number) => new Date(now.getTime() - retentionMs);

  await deleteAlertsCreatedBefore(database, getCutoff(ALERT_RETENTION_MS));
  await deleteSignInCodesSentBefore(database, getCutoff(SIGN_IN_CODE_RETENTION_MS));
  await deleteStaleDeviceSockets(database);
  await deleteDevicesUpdatedBefore(database, getCutoff(DEVICE_RETENTION_MS));
  for (const sessionId of await listExpiredSessionIds(database, now)) {
    await database.transaction(transaction => endSessions(transaction, [sessionId]));
  }
  await deleteUnreferencedProfiles(database);
}
