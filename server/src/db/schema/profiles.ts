import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { AlertPrefs } from '../../domain/devices/prefs.js';
import type { LeagueScoring } from '../../domain/league.js';

/** The user's choices. A profile belongs to one signed-out device, or to an account and its devices. */
export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  prefs: jsonb().$type<AlertPrefs>().notNull(),
});

export const teamLinks = pgTable(
  'team_links',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    season: integer().notNull(),
    entryId: integer().notNull(),
    id: uuid().notNull().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    teamName: text().notNull(),
    leagueId: integer().notNull(),
    leagueName: text().notNull(),
    scoring: text().$type<LeagueScoring>().notNull(),
    addedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.profileId, table.season, table.entryId] }),
    index('team_links_league_index').on(table.season, table.leagueId),
  ],
);

export const watchItems = pgTable(
  'watch_items',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    season: integer().notNull(),
    leagueId: integer().notNull(),
    playerId: integer().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.profileId, table.season, table.leagueId, table.playerId] }),
    index('watch_items_league_index').on(table.season, table.leagueId),
  ],
);
