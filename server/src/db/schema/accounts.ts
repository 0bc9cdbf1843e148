import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { profiles } from './profiles.js';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  profileId: uuid()
    .notNull()
    .unique('accounts_profile_id_unique')
    .references(() => profiles.id),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('sessions_account_index').on(table.accountId)],
);

/** One row per email sent. Rows outlive their codes, because the rate limits count them. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    emailHash: text().notNull(),
    codeHash: text().notNull(),
    deviceId: uuid(),
    failureCount: integer().notNull().default(0),
    isConsumed: boolean().notNull().default(false),
    sentAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('sign_in_codes_email_index').on(table.emailHash)],
);
