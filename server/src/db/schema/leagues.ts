import {
  bigint,
  foreignKey,
  integer,
  json,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import type {
  League,
  LeagueMatch,
  OfficialStanding,
  Substitution,
  Trade,
  Transaction,
} from '../../domain/league.js';

/** Shared by all leagues, so that one that is pruned and loaded again repeats no version. */
export const leagueVersions = pgSequence('league_versions');

export const leagues = pgTable(
  'leagues',
  {
    season: integer().notNull(),
    leagueId: integer().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    readAt: timestamp({ withTimezone: true }).notNull(),
    readPhaseKey: text().notNull(),
    readSeasonVersion: integer().notNull().default(0),
    standingsGameweek: integer(),
    settledGameweek: integer(),
    processedWaiverGameweek: integer(),
    summary: json().$type<Omit<League, 'matches' | 'standings'>>().notNull(),
    squads: json().$type<[entryId: number, playerIds: number[]][]>().notNull(),
    lockedPlayerIds: integer().array().notNull(),
    standings: json().$type<OfficialStanding[]>().notNull(),
    /** Keyed, like the transactions, so that a query can select one gameweek's. */
    matchesByGameweek: jsonb().$type<Record<number, LeagueMatch[]>>().notNull(),
    transactions: jsonb().$type<Record<number, Transaction[]>>(),
    trades: json().$type<readonly Trade[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.season, table.leagueId] })],
);

export const lineups = pgTable(
  'lineups',
  {
    season: integer().notNull(),
    leagueId: integer().notNull(),
    gameweek: integer().notNull(),
    entryId: integer().notNull(),
    playerIds: integer().array().notNull(),
    officialSubs: json().$type<Substitution[]>(),
  },
  table => [
    primaryKey({ columns: [table.season, table.leagueId, table.gameweek, table.entryId] }),
    foreignKey({
      columns: [table.season, table.leagueId],
      foreignColumns: [leagues.season, leagues.leagueId],
    }).onDelete('cascade'),
  ],
);

/** Progress of the job that brings each followed league up to the game's phase. */
export const leagueSyncs = pgTable(
  'league_syncs',
  {
    season: integer().notNull(),
    leagueId: integer().notNull(),
    completedPhaseKey: text(),
    failedAt: timestamp({ withTimezone: true }),
  },
  table => [primaryKey({ columns: [table.season, table.leagueId] })],
);
