import { lt, sql } from 'drizzle-orm';
import type { Database } from './database.js';
import { deviceSockets } from './schema/devices.js';

export interface DeviceSocket {
  deviceId: string;
  socketId: string;
}

function toRecordSet(sockets: DeviceSocket[]) {
  return sql`json_to_recordset(${JSON.stringify(sockets)}) as socket("deviceId" uuid, "socketId" uuid)`;
}

export async function upsertDeviceSockets(
  database: Database,
  sockets: DeviceSocket[],
): Promise<void> {
  await database.execute(sql`
    insert into device_sockets (device_id, socket_id, seen_at)
    select "deviceId", "socketId", now()
    from ${toRecordSet(sockets)}
    on conflict (device_id, socket_id) do update set seen_at = excluded.seen_at`);
}

export async function deleteDeviceSockets(
  database: Database,
  sockets: DeviceSocket[],
): Promise<void> {
  await database.execute(sql`
    delete from device_sockets using ${toRecordSet(sockets)}
    where device_id = "deviceId" and socket_id = "socketId"`);
}

export async function deleteStaleDeviceSockets(database: Database): Promise<void> {
  await database
    .delete(deviceSockets)
    .where(lt(deviceSockets.seenAt, sql`now() - interval '1 hour'`));
}

/** The subset of `deviceIds` that holds a socket in any process. */
export async function filterConnectedDeviceIds(
  database: Database,
  deviceIds: string[],
): Promise<Set<string>> {
  const rows = await database
    .select({ deviceId: deviceSockets.deviceId })
    .from(deviceSockets)
    .where(sql`${deviceSockets.deviceId} = any(${sql.param(deviceIds)})`);
  return new Set(rows.map(row => row.deviceId));
}
