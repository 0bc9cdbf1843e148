import { attempt } from 'es-toolkit';
import type { Logger } from 'pino';
import type { Clock } from '../../domain/clock.js';
import { ApplicationError } from '../../domain/errors.js';
import type { DeviceService } from '../../services/devices/deviceService.js';
import { clientMessageSchema } from '../contracts/socket.js';
import { CLOSE_CODES, sendMessage, type Connection } from './connection.js';
import type { DeviceChannel } from './deviceChannel.js';
import type { MatchupChannel } from './matchupChannel.js';
import type { SocketLimits } from './socketLimits.js';

export interface ConnectionDependencies {
  clock: Clock;
  logger: Logger;
  deviceService: DeviceService;
  deviceChannel: DeviceChannel;
  matchupChannel: MatchupChannel;
  limits: SocketLimits;
}

function parseClientMessage(data: Buffer) {
  const [, json] = attempt((): unknown => JSON.parse(data.toString()));
  const result = clientMessageSchema.safeParse(json);
  if (!result.success) {
    throw new ApplicationError('invalidRequest', 'The message is not a ClientMessage in JSON');
  }
  return result.data;
}

/** Serves one socket. An expected failure closes it with status 1008 and the error code as reason. */
export function handleConnection(
  connection: Connection,
  headerSecret: string | undefined,
  { clock, logger, deviceService, deviceChannel, matchupChannel, limits }: ConnectionDependencies,
): void {
  const { socket } = connection;
  let lastTask = Promise.resolve();

  function closeWithError(error: unknown) {
    if (error instanceof ApplicationError) {
      socket.close(CLOSE_CODES.policyViolation, error.code);
      return;
    }
    logger.error({ err: error }, 'Socket task failed');
    socket.close(CLOSE_CODES.internalError, 'internalError');
  }

  /** Tasks run in order, so the cleanup follows an authentication that was still in progress. */
  function enqueueTask(task: () => Promise<void>) {
    lastTask = lastTask.then(task).catch(closeWithError);
  }

  async function authenticateSocket(deviceSecret: string) {
    const device = await deviceService.identifyDevice(deviceSecret);
    await deviceChannel.addConnection(connection, device.id);
    sendMessage(connection, { type: 'authenticated' });
  }

  async function replaceSubscription(entryId: number | null, season: number | undefined) {
    if (entryId === null) {
      matchupChannel.removeConnection(connection);
      return;
    }
    await limits.countSubscription(connection);
    await matchupChannel.addConnection(connection, entryId, season);
  }

  async function handleMessage(data: Buffer) {
    await limits.countMessage(connection);
    const message = parseClientMessage(data);
    switch (message.type) {
      case 'authenticate':
        await authenticateSocket(message.deviceSecret);
        break;
      case 'subscribe':
        await replaceSubscription(message.entryId, message.season);
        break;
      case 'ping':
        sendMessage(connection, { type: 'pong', sentAt: clock.now().toISOString() });
        break;
    }
  }

  async function releaseConnection() {
    matchupChannel.removeConnection(connection);
    await deviceChannel.removeConnection(connection);
  }

  if (headerSecret !== undefined) {
    enqueueTask(() => authenticateSocket(headerSecret));
  }
  socket.on('message', (data: Buffer) => {
    if (socket.readyState === socket.OPEN) {
      enqueueTask(() => handleMessage(data));
    }
  });
  socket.on('error', error => logger.debug({ err: error }, 'Socket failed'));
  socket.once('close', () => enqueueTask(releaseConnection));
}
