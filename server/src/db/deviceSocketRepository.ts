import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from './database.js';
import { deviceSockets } from './schema/devices.js';

export interface DeviceSocket {
  deviceId: string;
  socketId: string;
}

export async function upsertDeviceSockets(
  database: Database,
  sockets: DeviceSocket[],
  seenAt: Date,
): Promise<void> {
  await database.execute(sql`
    insert into device_sockets (device_id, socket_id, seen_at)
    select "deviceId", "socketId", ${seenAt}
    from json_to_recordset(${JSON.stringify(sockets)}) as socket("deviceId" uuid, "socketId" uuid)
    on conflict (device_id, socket_id) do update set seen_at = excluded.seen_at`);
}

export async function deleteDeviceSocket(database: Database, socket: DeviceSocket): Promise<void> {
  await database
    .delete(deviceSockets)
    .where(
      and(eq(deviceSockets.deviceId, socket.deviceId), eq(deviceSockets.socketId, socket.socketId)),
    );
}

export async function deleteDeviceSocketsSeenBefore(database: Database, cutoff: Date) {
  await database.delete(deviceSockets).where(lt(deviceSockets.seenAt, cutoff));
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
