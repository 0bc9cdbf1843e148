import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { serverMessageSchema } from '../contracts/socket.js';

/** About ten matchups. A client that is further behind reconnects and gets the current state. */
const MAX_BUFFERED_BYTES = 256 * 1024;

export const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  internalError: 1011,
  serviceRestart: 1012,
} as const;

export type ServerMessage = z.output<typeof serverMessageSchema>;

export interface Connection {
  id: string;
  /** The key of the per-address limits: an IPv4 address or an IPv6 subnet. */
  clientAddress: string;
  socket: WebSocket;
}

export function sendJson({ socket }: Connection, json: string | Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
    return;
  }
  socket.send(json, { binary: false });
}

export function sendMessage(connection: Connection, message: ServerMessage): void {
  sendJson(connection, JSON.stringify(message));
}
