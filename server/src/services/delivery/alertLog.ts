import { insertAlerts, listDeviceAlerts } from '../../db/alertLogRepository.js';
import type { Database } from '../../db/database.js';
import { triggerJob } from '../../db/jobQueue.js';
import type { AddressedAlert, LoggedAlert } from '../../domain/alerts/delivery.js';

export const DELIVER_ALERTS_JOB = 'deliverAlerts';

const INBOX_SIZE = 100;

/**
 * Adds the alerts to their devices' inboxes in one statement, and wakes the sender when the
 * transaction commits. A key that a device already has is skipped. Resolves to the number added.
 */
export async function recordAlerts(
  transaction: Database,
  alerts: AddressedAlert[],
  createdAt: Date,
): Promise<number> {
  const insertedCount = await insertAlerts(transaction, alerts, createdAt);
  if (insertedCount > 0) {
    await triggerJob(transaction, DELIVER_ALERTS_JOB);
  }
  return insertedCount;
}

export function listInboxAlerts(database: Database, deviceId: string): Promise<LoggedAlert[]> {
  return listDeviceAlerts(database, deviceId, INBOX_SIZE);
}
