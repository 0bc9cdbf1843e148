import { isNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import type { FeedEvent } from '../../domain/feedEvents.js';
import type { RequestPriority } from '../../domain/ingestion/requestAllowance.js';
import type { Catalog, PollState } from '../../domain/ingestion/storedSeason.js';
import type { Fixture, GameStatus, PlayerGameweek } from '../../domain/season.js';

// Documents that are only ever read whole are json, which PostgreSQL does not have to convert.

export const seasons = pgTable('seasons', {
  season: integer().primaryKey(),
  /** Continues from one season to the next, so the current season has the highest. */
  version: integer().notNull(),
  updatedAt: timestamp({ withTimezone: true }).notNull(),
  status: json().$type<GameStatus>().notNull(),
  pollState: json().$type<PollState>().notNull(),
  catalog: json().$type<Catalog>().notNull(),
  catalogVersion: integer().notNull(),
  schedule: json().$type<Fixture[]>().notNull(),
  scheduleVersion: integer().notNull(),
});

export const gameweekStats = pgTable(
  'gameweek_stats',
  {
    season: integer().notNull(),
    gameweek: integer().notNull(),
    /** The season version of the last change. */
    version: integer().notNull(),
    isSettled: boolean().notNull(),
    fixtures: json().$type<readonly Fixture[]>().notNull(),
    playerStats: json().$type<PlayerGameweek[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.season, table.gameweek] })],
);

export const liveObservations = pgTable(
  'live_observations',
  {
    season: integer().notNull(),
    gameweek: integer().notNull(),
    version: integer().notNull(),
    observedAt: timestamp({ withTimezone: true }).notNull(),
    fixtures: json().$type<Fixture[]>().notNull(),
    changedPlayerStats: json().$type<PlayerGameweek[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.season, table.gameweek, table.version] })],
);

/** The outbox between ingestion and alert fan-out. */
export const feedEvents = pgTable(
  'feed_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    season: integer().notNull(),
    seasonVersion: integer().notNull(),
    observedAt: timestamp({ withTimezone: true }).notNull(),
    event: jsonb().$type<FeedEvent>().notNull(),
    resumeAfterLeagueId: integer().notNull().default(0),
    processedAt: timestamp({ withTimezone: true }),
  },
  table => [index('feed_events_pending_index').on(table.id).where(isNull(table.processedAt))],
);

/** The upstream requests that all processes were permitted in the last second. */
export const feedRequestGrants = pgTable('feed_request_grants', {
  grantedAt: timestamp({ withTimezone: true }).notNull(),
  priority: text().$type<RequestPriority>().notNull(),
  requestCount: integer().notNull(),
});
