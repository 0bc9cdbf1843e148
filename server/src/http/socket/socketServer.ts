import { randomUUID } from 'node:crypto';
import type http from 'node:http';
import { Gauge, type Registry } from 'prom-client';
import { WebSocketServer, type WebSocket } from 'ws';
import { readCredentials } from '../credentials.js';
import { CLOSE_CODES } from './connection.js';
import { handleConnection, type ConnectionDependencies } from './connectionHandler.js';

const SOCKET_PATH = '/ws/updates';
const MAX_MESSAGE_BYTES = 1_024;
const HEARTBEAT_INTERVAL_MS = 30_000;

export function attachSocketServer(
  httpServer: http.Server,
  metrics: Registry,
  dependencies: ConnectionDependencies,
) {
  const { logger, limits, deviceChannel } = dependencies;
  const socketsAwaitingPong = new WeakSet<WebSocket>();
  let heartbeatTimer: NodeJS.Timeout | undefined;

  const socketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient({ req: request }, respond) {
      limits
        .admitUpgrade(request)
        .then(refusal => respond(!refusal, refusal?.status, refusal?.message))
        .catch(() => respond(false, 400));
    },
  });

  function acceptSocket(socket: WebSocket, request: http.IncomingMessage) {
    const connection = {
      id: randomUUID(),
      clientAddress: limits.getClientAddress(request),
      socket,
    };
    socket.on('pong', () => socketsAwaitingPong.delete(socket));
    handleConnection(connection, readCredentials(request).deviceSecret, dependencies);
  }

  function logPresenceError(error: unknown) {
    logger.warn({ err: error }, 'Socket presence could not be stored');
  }

  function sendHeartbeats() {
    for (const socket of socketServer.clients) {
      if (socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
    deviceChannel.renewPresence().catch(logPresenceError);
  }

  httpServer.on('upgrade', (request, stream, head) =>
    socketServer.handleUpgrade(request, stream, head, acceptSocket),
  );
  httpServer.once('listening', () => {
    heartbeatTimer = setInterval(sendHeartbeats, HEARTBEAT_INTERVAL_MS);
  });
  new Gauge({
    name: 'draftside_open_sockets',
    help: 'WebSockets open in this process',
    registers: [metrics],
    collect() {
      this.set(socketServer.clients.size);
    },
  });

  return {
    async stop() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      // The close frame is written at once. Waiting for the reply would let one client delay shutdown.
      for (const socket of socketServer.clients) {
        socket.close(CLOSE_CODES.goingAway);
        socket.terminate();
      }
      await deviceChannel.removeAllConnections().catch(logPresenceError);
    },
  };
}
