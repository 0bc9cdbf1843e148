import DataLoader from 'dataloader';
import type { Logger } from 'pino';
import type { Database } from '../../db/database.js';
import { filterConnectedDeviceIds } from '../../db/deviceSocketRepository.js';
import { defineTopic } from '../../db/notifications.js';
import type { SendOutcome } from '../../push/pushSender.js';

/** Leaves room for the topic's envelope within PostgreSQL's 8,000 bytes. */
const MAX_NOTIFICATION_BYTES = 7_800;

export interface DeviceMessage {
  deviceId: string;
  /** A server message of the WebSocket contract. */
  message: { type: 'alert' | 'liveCard' | 'profileChanged'; [field: string]: unknown };
  /** A socket receives at most one message with this id, however often it is published. */
  id?: string;
}

export const deviceMessagesTopic = defineTopic<DeviceMessage[]>('deviceMessages');

function* splitByByteLength(messages: DeviceMessage[]): Generator<DeviceMessage[]> {
  let chunk: DeviceMessage[] = [];
  let chunkBytes = 0;
  for (const message of messages) {
    const messageBytes = Buffer.byteLength(JSON.stringify(message)) + ','.length;
    if (chunkBytes + messageBytes > MAX_NOTIFICATION_BYTES) {
      yield chunk;
      chunk = [];
      chunkBytes = 0;
    }
    chunk.push(message);
    chunkBytes += messageBytes;
  }
  yield chunk;
}

/**
 * Sends each message to its device's sockets in every process; a device with no socket is skipped.
 * Inside a transaction, the messages are sent on commit.
 */
export async function publishDeviceMessages(
  database: Database,
  messages: readonly DeviceMessage[],
): Promise<void> {
  const connectedDeviceIds = await filterConnectedDeviceIds(
    database,
    messages.map(message => message.deviceId),
  );
  if (connectedDeviceIds.size === 0) {
    return;
  }
  const deliverableMessages = messages.filter(({ deviceId }) => connectedDeviceIds.has(deviceId));
  for (const chunk of splitByByteLength(deliverableMessages)) {
    await deviceMessagesTopic.publish(database, chunk);
  }
}

/** Coalesces the messages of one tick into one call of `publishDeviceMessages`. */
export function createSocketRelay(database: Database, logger: Logger) {
  async function publishBatch(messages: readonly DeviceMessage[]): Promise<SendOutcome[]> {
    try {
      await publishDeviceMessages(database, messages);
      return messages.map(() => 'relayed');
    } catch (error) {
      logger.warn({ err: error }, 'Socket messages could not be published');
      return messages.map(() => 'retryable');
    }
  }

  const loader = new DataLoader(publishBatch, { cache: false });
  return { relayMessage: (message: DeviceMessage) => loader.load(message) };
}
