import { boolean, json, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { CardState, DeviceCard } from '../../domain/liveCard/cardPushes.js';
import { devices } from './devices.js';

export const liveCardSettings = pgTable('live_card_settings', {
  deviceId: uuid()
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  pushToStartToken: text().unique('live_card_settings_token_unique'),
  areActivitiesEnabled: boolean().notNull(),
  areFrequentPushesEnabled: boolean().notNull(),
});

/** One row per device and fixture window. While it exists, no start is pushed for the window. */
export const liveCards = pgTable(
  'live_cards',
  {
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    windowId: text().notNull(),
    state: text().$type<CardState>().notNull(),
    updateToken: text(),
    lastPush: json().$type<DeviceCard['lastPush']>(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.deviceId, table.windowId] })],
);
