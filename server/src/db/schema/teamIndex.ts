import {
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import type { LeagueScoring } from '../../domain/league.js';

/** Byte order lets one B-tree serve both a LIKE prefix and the ordering of its matches. */
const searchKey = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const teamIndex = pgTable(
  'team_index',
  {
    season: integer().notNull(),
    entryId: integer().notNull(),
    teamName: text().notNull(),
    managerName: text().notNull(),
    leagueId: integer().notNull(),
    leagueName: text().notNull(),
    scoring: text().$type<LeagueScoring>().notNull(),
    teamKey: searchKey().notNull(),
    leagueKey: searchKey().notNull(),
  },
  table => [
    primaryKey({ columns: [table.season, table.entryId] }),
    index('team_index_league_index').on(table.season, table.leagueId),
    index('team_index_prefix_index').on(table.season, table.teamKey),
    index('team_index_trigram_index').using(
      'gin',
      table.teamKey.op('gin_trgm_ops'),
      table.leagueKey.op('gin_trgm_ops'),
    ),
  ],
);

export const teamIndexCursors = pgTable('team_index_cursors', {
  season: integer().primaryKey(),
  nextLeagueId: integer().notNull(),
  failureCount: integer().notNull(),
  passCompletedAt: timestamp({ withTimezone: true }),
});
