import { desc, eq, isNotNull, lt, lte, min, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { CATEGORY_BY_KIND } from '../domain/alerts/alert.js';
import {
  getDeliveryPriority,
  type AddressedAlert,
  type LoggedAlert,
} from '../domain/alerts/delivery.js';
import type { Platform, PushEnvironment } from '../domain/devices/device.js';
import type { Database } from './database.js';
import { alertLog } from './schema/alertLog.js';
import { devices } from './schema/devices.js';

const alertColumns = {
  id: alertLog.id,
  kind: alertLog.kind,
  dedupeKey: alertLog.dedupeKey,
  title: alertLog.title,
  body: alertLog.body,
  playerIds: alertLog.playerIds,
  link: alertLog.link,
  isSilent: alertLog.isSilent,
  wasPushed: alertLog.wasPushed,
  createdAt: alertLog.createdAt,
  expiresAt: alertLog.expiresAt,
};

type AlertRow = typeof alertLog.$inferSelect;

export interface ClaimedAlert {
  alert: LoggedAlert;
  deviceId: string;
  /** Includes the attempt that this claim starts. */
  attemptCount: number;
  /** Null if the device has been deleted. */
  device: {
    platform: Platform;
    pushToken: string | null;
    pushEnvironment: PushEnvironment;
    isPushTokenDisabled: boolean;
  } | null;
}

export type AttemptResult = Pick<
  AlertRow,
  'deviceId' | 'dedupeKey' | 'attemptCount' | 'wasPushed' | 'sentAt' | 'nextAttemptAt'
>;

function toLoggedAlert(row: Pick<AlertRow, keyof typeof alertColumns>): LoggedAlert {
  return {
    ...row,
    category: CATEGORY_BY_KIND[row.kind],
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}

/** Skips each alert whose device already has its key. Resolves to the number of new rows. */
export async function insertAlerts(
  database: Database,
  alerts: AddressedAlert[],
  createdAt: Date,
): Promise<number> {
  // A common device order keeps overlapping inserts from deadlocking.
  const rows = sortBy(alerts, ['deviceId']).map(({ deviceId, isSilent, content }) => ({
    deviceId,
    isSilent,
    priority: getDeliveryPriority(content.kind),
    ...content,
  }));
  const { rowCount } = await database.execute(sql`
    insert into alert_log (device_id, dedupe_key, kind, title, body, player_ids, link, is_silent,
      priority, expires_at, created_at, next_attempt_at)
    select alert.*, ${createdAt}, case when not "isSilent" then ${createdAt}::timestamptz end
    from json_to_recordset(${JSON.stringify(rows)}) as alert("deviceId" uuid, "dedupeKey" text,
      kind text, title text, body text, "playerIds" integer[], link text, "isSilent" boolean,
      priority smallint, "expiresAt" timestamptz)
    on conflict do nothing`);
  return rowCount ?? 0;
}

/** Newest first. */
export async function listDeviceAlerts(
  database: Database,
  deviceId: string,
  limit: number,
): Promise<LoggedAlert[]> {
  const rows = await database
    .select(alertColumns)
    .from(alertLog)
    .where(eq(alertLog.deviceId, deviceId))
    .orderBy(desc(alertLog.sequenceNumber))
    .limit(limit);
  return rows.map(toLoggedAlert);
}

/** Leases due alerts, the most urgent first. They become due again at `leaseEndsAt`. */
export async function claimDueAlerts(
  database: Database,
  { now, leaseEndsAt, limit }: { now: Date; leaseEndsAt: Date; limit: number },
): Promise<ClaimedAlert[]> {
  const dueRows = database
    .select({ ctid: sql`ctid` })
    .from(alertLog)
    .where(lte(alertLog.nextAttemptAt, now))
    .orderBy(alertLog.priority, alertLog.nextAttemptAt)
    .limit(limit)
    .for('no key update', { skipLocked: true });
  // Named after its table, so that the table's column objects select from it.
  const claimedRows = database.$with('alert_log').as(
    database
      .update(alertLog)
      .set({ nextAttemptAt: leaseEndsAt, attemptCount: sql`${alertLog.attemptCount} + 1` })
      .where(sql`ctid = any(array${dueRows})`)
      .returning(),
  );
  const rows = await database
    .with(claimedRows)
    .select({
      alert: alertColumns,
      deviceId: alertLog.deviceId,
      attemptCount: alertLog.attemptCount,
      device: {
        platform: devices.platform,
        pushToken: devices.pushToken,
        pushEnvironment: devices.pushEnvironment,
        isPushTokenDisabled: devices.isPushTokenDisabled,
      },
    })
    .from(alertLog)
    .leftJoin(devices, eq(devices.id, alertLog.deviceId))
    .orderBy(alertLog.priority, alertLog.sequenceNumber);
  return rows.map(row => ({ ...row, alert: toLoggedAlert(row.alert) }));
}

/** Ignores the result of an attempt whose lease another worker has taken over. */
export async function saveAttemptResults(
  database: Database,
  results: AttemptResult[],
): Promise<void> {
  await database.execute(sql`
    update alert_log
    set was_pushed = "wasPushed", sent_at = "sentAt", next_attempt_at = "nextAttemptAt"
    from json_to_recordset(${JSON.stringify(results)}) as result("deviceId" uuid, "dedupeKey" text,
      "attemptCount" integer, "wasPushed" boolean, "sentAt" timestamptz, "nextAttemptAt" timestamptz)
    where device_id = "deviceId" and dedupe_key = "dedupeKey" and attempt_count = "attemptCount"`);
}

export async function findOldestPendingAlertTime(database: Database): Promise<Date | null> {
  const [row] = await database
    .select({ createdAt: min(alertLog.createdAt) })
    .from(alertLog)
    .where(isNotNull(alertLog.nextAttemptAt));
  return row?.createdAt ?? null;
}

export async function deleteAlertsCreatedBefore(database: Database, cutoff: Date): Promise<void> {
  await database.delete(alertLog).where(lt(alertLog.createdAt, cutoff));
}
