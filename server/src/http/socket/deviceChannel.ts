import { LRUCache } from 'lru-cache';
import type { SocketPresence } from '../../services/delivery/socketPresence.js';
import type { DeviceMessage } from '../../services/delivery/socketRelay.js';
import { CLOSE_CODES, sendJson, type Connection } from './connection.js';
import { createMultiMap } from './multiMap.js';

const MAX_SOCKETS_PER_DEVICE = 3;
const MAX_REMEMBERED_MESSAGES = 50_000;

export type DeviceChannel = ReturnType<typeof createDeviceChannel>;

/** Routes device messages to the authenticated sockets of this process. */
export function createDeviceChannel(presence: SocketPresence) {
  const deviceIdByConnection = new Map<Connection, string>();
  const connectionsByDeviceId = createMultiMap<string, Connection>();
  const sentMessageKeys = new LRUCache<string, true>({ max: MAX_REMEMBERED_MESSAGES });

  function listSockets() {
    return [...deviceIdByConnection].map(([{ id }, deviceId]) => ({ deviceId, socketId: id }));
  }

  /** The oldest go first: after a network change they are the ones that are already dead. */
  function closeExcessSockets(deviceId: string) {
    const connections = [...connectionsByDeviceId.get(deviceId)];
    for (const { socket } of connections.slice(0, -MAX_SOCKETS_PER_DEVICE)) {
      socket.close(CLOSE_CODES.policyViolation, 'socketLimitReached');
    }
  }

  function sendOnce(connection: Connection, { id, message }: DeviceMessage) {
    if (id !== undefined) {
      const messageKey = `${connection.id}:${id}`;
      if (sentMessageKeys.has(messageKey)) {
        return;
      }
      sentMessageKeys.set(messageKey, true);
    }
    sendJson(connection, JSON.stringify(message));
  }

  async function removeConnection(connection: Connection) {
    const deviceId = deviceIdByConnection.get(connection);
    if (deviceId === undefined) {
      return;
    }
    deviceIdByConnection.delete(connection);
    connectionsByDeviceId.delete(deviceId, connection);
    await presence.markClosed([{ deviceId, socketId: connection.id }]);
  }

  return {
    removeConnection,

    async addConnection(connection: Connection, deviceId: string) {
      await removeConnection(connection);
      deviceIdByConnection.set(connection, deviceId);
      connectionsByDeviceId.add(deviceId, connection);
      closeExcessSockets(deviceId);
      await presence.markOpen([{ deviceId, socketId: connection.id }]);
    },

    sendMessages(messages: DeviceMessage[]) {
      for (const message of messages) {
        for (const connection of connectionsByDeviceId.get(message.deviceId)) {
          sendOnce(connection, message);
        }
      }
    },

    /** For when messages may have been lost: on reconnecting, the app reads its inbox and profile. */
    requestReconnects() {
      for (const { socket } of deviceIdByConnection.keys()) {
        socket.close(CLOSE_CODES.serviceRestart);
      }
    },

    renewPresence: () => presence.markOpen(listSockets()),

    async removeAllConnections() {
      const sockets = listSockets();
      deviceIdByConnection.clear();
      if (sockets.length > 0) {
        await presence.markClosed(sockets);
      }
    },
  };
}
