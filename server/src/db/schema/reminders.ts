import { integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import type { Reminder } from '../../domain/alerts/reminders.js';

/** The leagues that a due reminder has been raised for. Rows are deleted after its deadline. */
export const reminderRuns = pgTable(
  'reminder_runs',
  {
    deadlineAt: timestamp({ withTimezone: true }).notNull(),
    kind: text().$type<Reminder['kind']>().notNull(),
    leagueId: integer().notNull(),
    /** A digest of the inputs. The reminder is raised for the league again when it differs. */
    inputHash: text().notNull(),
  },
  table => [primaryKey({ columns: [table.deadlineAt, table.kind, table.leagueId] })],
);
