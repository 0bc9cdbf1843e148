import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import { buildConnectionConfig, type Database } from './database.js';

const POSTGRES_CHANNEL = 'draftside';
const CONNECTED_EVENT = Symbol('connected');
const RECONNECT_DELAY_MS = 1_000;

/** A typed message stream between processes. PostgreSQL limits a serialised message to 8,000 bytes. */
export interface Topic<Payload> {
  name: string;
  /** Inside a transaction, the message is sent on commit. */
  publish(database: Database, payload: Payload): Promise<void>;
}

export function defineTopic<Payload>(name: string): Topic<Payload> {
  return {
    name,
    async publish(database, payload) {
      await database.execute(
        sql`select pg_notify(${POSTGRES_CHANNEL}, ${JSON.stringify({ name, payload })})`,
      );
    },
  };
}

export type NotificationListener = ReturnType<typeof createNotificationListener>;

export function createNotificationListener(databaseUrl: string, logger: Logger) {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;

  async function runHandler(handler: () => void | Promise<void>) {
    try {
      await handler();
    } catch (error) {
      logger.error({ err: error }, 'Notification handler failed');
    }
  }

  function logConnectionError(error: unknown) {
    logger.warn({ err: error }, 'LISTEN connection failed');
  }

  function scheduleReconnect() {
    reconnectTimer = setTimeout(() => void connect().catch(logConnectionError), RECONNECT_DELAY_MS);
  }

  async function connect() {
    client = new pg.Client(buildConnectionConfig(databaseUrl));
    client.on('error', logConnectionError);
    client.once('end', scheduleReconnect);
    client.on('notification', notification => {
      const { name, payload } = JSON.parse(notification.payload ?? '') as {
        name: string;
        payload: unknown;
      };
      emitter.emit(name, payload);
    });
    await client.connect();
    await client.query(`listen ${POSTGRES_CHANNEL}`);
    emitter.emit(CONNECTED_EVENT);
  }

  return {
    start: connect,

    subscribe<Payload>(topic: Topic<Payload>, handler: (payload: Payload) => void | Promise<void>) {
      emitter.on(topic.name, (payload: Payload) => void runHandler(() => handler(payload)));
    },

    /** Messages published while the connection was down are lost, so caches must revalidate here. */
    onConnect(handler: () => void | Promise<void>) {
      emitter.on(CONNECTED_EVENT, () => void runHandler(handler));
    },

    async stop() {
      clearTimeout(reconnectTimer);
      await client?.off('end', scheduleReconnect).end();
    },
  };
}
