import type { Database } from '../../db/database.js';
import {
  deleteDeviceSockets,
  upsertDeviceSockets,
  type DeviceSocket,
} from '../../db/deviceSocketRepository.js';

export type SocketPresence = ReturnType<typeof createSocketPresence>;

/** Tells the other processes which devices hold a socket in this one. */
export function createSocketPresence(database: Database) {
  return {
    markOpen: (sockets: DeviceSocket[]) => upsertDeviceSockets(database, sockets),
    markClosed: (sockets: DeviceSocket[]) => deleteDeviceSockets(database, sockets),
  };
}
