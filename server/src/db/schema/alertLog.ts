import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import type { AlertKind } from '../../domain/alerts/alert.js';
import { MAX_DEDUPE_KEY_LENGTH } from '../../domain/alerts/delivery.js';

/** Each device's inbox, and the outbox of the sender. */
export const alertLog = pgTable(
  'alert_log',
  {
    /** No foreign key: its check would lock one device row per alert. Rows are pruned by age. */
    deviceId: uuid().notNull(),
    dedupeKey: varchar({ length: MAX_DEDUPE_KEY_LENGTH }).notNull(),
    id: uuid().notNull().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    kind: text().$type<AlertKind>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    playerIds: integer().array().notNull(),
    isAboutOpponent: boolean().notNull().default(false),
    link: text().notNull(),
    isSilent: boolean().notNull(),
    wasPushed: boolean().notNull().default(false),
    priority: smallint().notNull(),
    attemptCount: integer().notNull().default(0),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    /** The end of the lease during a send, then the retry time. Null when nothing is left to send. */
    nextAttemptAt: timestamp({ withTimezone: true }),
    sentAt: timestamp({ withTimezone: true }),
  },
  table => [
    primaryKey({ columns: [table.deviceId, table.dedupeKey] }),
    index('alert_log_pending_index')
      .on(table.priority, table.nextAttemptAt)
      .where(isNotNull(table.nextAttemptAt)),
    index('alert_log_age_index').using('brin', table.createdAt),
  ],
);
