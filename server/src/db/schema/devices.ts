import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Platform, PushEnvironment } from '../../domain/devices/device.js';
import { sessions } from './accounts.js';
import { profiles } from './profiles.js';

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    secretHash: text().notNull().unique('devices_secret_hash_unique'),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id),
    /** Attaches the device to the session's account. */
    sessionId: uuid().references(() => sessions.id),
    platform: text().$type<Platform>().notNull(),
    pushToken: text().unique('devices_push_token_unique'),
    pushEnvironment: text().$type<PushEnvironment>().notNull().default('production'),
    /** Set when the gateway refuses the token; cleared when the device registers it again. */
    isPushTokenDisabled: boolean().notNull().default(false),
    timeZone: text().notNull().default('UTC'),
    activeEntryId: integer(),
    /** The last registration. The app registers at every launch. */
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('devices_profile_index').on(table.profileId),
    index('devices_session_index').on(table.sessionId),
  ],
);

/** The authenticated WebSockets of all processes. A row left by a crash costs only a wasted NOTIFY. */
export const deviceSockets = pgTable(
  'device_sockets',
  {
    deviceId: uuid().notNull(),
    socketId: uuid().notNull(),
    /** PostgreSQL's time, not the injected clock's: the heartbeat that renews it is a real timer. */
    seenAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.deviceId, table.socketId] })],
);
