import { desc, eq, isNotNull, lt, min, sql } from 'drizzle-orm';
import { memoize, sortBy } from 'es-toolkit';
import { CATEGORY_BY_KIND } from '../domain/alerts/alert.js';
import {
  getDeliveryPriority,
  type AddressedAlert,
  type LoggedAlert,
} from '../domain/alerts/delivery.js';
import type { Platform, PushEnvironment } from '../domain/devices/device.js';
import type { IsoInstant } from '../domain/season.js';
import type { Database } from './database.js';
import { alertLog } from './schema/alertLog.js';

type AlertRow = typeof alertLog.$inferSelect;

export interface ClaimedAlert {
  alert: LoggedAlert;
  deviceId: string;
  /** Includes the attempt that this claim starts. */
  attemptCount: number;
  /** Null if the device has been deleted. */
  device: {
    platform: Platform;
    /** Null if the device has none or it is disabled. */
    pushToken: string | null;
    pushEnvironment: PushEnvironment;
  } | null;
}

export interface AttemptResult extends Pick<
  AlertRow,
  'deviceId' | 'dedupeKey' | 'attemptCount' | 'wasPushed'
> {
  sentAt: IsoInstant | null;
  nextAttemptAt: IsoInstant | null;
}

interface StoredAlert extends Omit<LoggedAlert, 'category' | 'createdAt' | 'expiresAt'> {
  createdAt: Date | string;
  expiresAt: Date | string;
}

type ClaimedRow = Omit<ClaimedAlert, 'alert'> & { alert: StoredAlert };

function toIsoInstant(time: Date | string): IsoInstant {
  return new Date(time).toISOString();
}

function toLoggedAlert(row: StoredAlert, formatTime: typeof toIsoInstant): LoggedAlert {
  return {
    id: row.id,
    kind: row.kind,
    category: CATEGORY_BY_KIND[row.kind],
    dedupeKey: row.dedupeKey,
    title: row.title,
    body: row.body,
    playerIds: row.playerIds,
    isAboutOpponent: row.isAboutOpponent,
    link: row.link,
    isSilent: row.isSilent,
    wasPushed: row.wasPushed,
    createdAt: formatTime(row.createdAt),
    expiresAt: formatTime(row.expiresAt),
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
      is_about_opponent, priority, expires_at, created_at, next_attempt_at)
    select alert.*, ${createdAt}, case when not "isSilent" then ${createdAt}::timestamptz end
    from json_to_recordset(${JSON.stringify(rows)}) as alert("deviceId" uuid, "dedupeKey" text,
      kind text, title text, body text, "playerIds" integer[], link text, "isSilent" boolean,
      "isAboutOpponent" boolean, priority smallint, "expiresAt" timestamptz)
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
    .select()
    .from(alertLog)
    .where(eq(alertLog.deviceId, deviceId))
    .orderBy(desc(alertLog.sequenceNumber))
    .limit(limit);
  return rows.map(row => toLoggedAlert(row, toIsoInstant));
}

/** Leases due alerts, the most urgent first. They become due again at `leaseEndsAt`. */
export async function claimDueAlerts(
  database: Database,
  { now, leaseEndsAt, limit }: { now: Date; leaseEndsAt: Date; limit: number },
): Promise<ClaimedAlert[]> {
  // Plain SQL and JSON columns: Drizzle's row mapping costs more than the rest of a delivery.
  const { rows } = await database.execute<ClaimedRow>(sql`
    with claimed as (
      update alert_log
      set next_attempt_at = ${leaseEndsAt}, attempt_count = attempt_count + 1
      where ctid = any(array(
        select ctid from alert_log
        where next_attempt_at <= ${now}
        order by priority, next_attempt_at
        limit ${limit}
        for no key update skip locked))
      returning *)
    select device_id as "deviceId", attempt_count as "attemptCount",
      json_build_object('id', id, 'kind', kind, 'dedupeKey', dedupe_key, 'title', title,
        'body', body, 'playerIds', player_ids, 'link', link, 'isSilent', is_silent,
        'isAboutOpponent', is_about_opponent, 'wasPushed', was_pushed,
        'createdAt', created_at, 'expiresAt', expires_at) as alert,
      (select json_build_object('platform', platform, 'pushEnvironment', push_environment,
          'pushToken', case when not is_push_token_disabled then push_token end)
        from devices where devices.id = device_id) as device
    from claimed
    order by priority, sequence_number`);
  const formatTime = memoize(toIsoInstant);
  return rows.map(({ deviceId, attemptCount, device, alert }) => ({
    deviceId,
    attemptCount,
    device,
    alert: toLoggedAlert(alert, formatTime),
  }));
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
