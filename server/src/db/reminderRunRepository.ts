import { lte, sql } from 'drizzle-orm';
import type { Reminder } from '../domain/alerts/reminders.js';
import type { Database } from './database.js';
import { reminderRuns } from './schema/reminders.js';

type ReminderRun = Pick<typeof reminderRuns.$inferSelect, 'leagueId' | 'inputHash'>;

/**
 * The followed leagues that `reminder` has not been raised for since their data, their team links
 * or `sharedInput` last changed.
 */
export async function listPendingReminderRuns(
  database: Database,
  season: number,
  { kind, deadlineAt }: Reminder,
  sharedInput: string,
): Promise<ReminderRun[]> {
  const { rows } = await database.execute<ReminderRun>(sql`
    with inputs as (
      select league_id, concat_ws(':', leagues.version, last_link, md5(${sharedInput})) as input_hash
      from (select league_id, max(sequence_number) as last_link
        from team_links where season = ${season} group by league_id) as links
      join leagues using (league_id)
      where leagues.season = ${season})
    select league_id as "leagueId", input_hash as "inputHash" from inputs
    except
    select league_id, input_hash from reminder_runs where deadline_at = ${deadlineAt} and kind = ${kind}
    order by "leagueId"`);
  return rows;
}

export async function saveReminderRuns(
  database: Database,
  { kind, deadlineAt }: Reminder,
  runs: readonly ReminderRun[],
): Promise<void> {
  await database
    .insert(reminderRuns)
    .values(runs.map(run => ({ ...run, kind, deadlineAt: new Date(deadlineAt) })))
    .onConflictDoUpdate({
      target: [reminderRuns.deadlineAt, reminderRuns.kind, reminderRuns.leagueId],
      set: { inputHash: sql`excluded.input_hash` },
    });
}

export async function deleteExpiredReminderRuns(database: Database, now: Date): Promise<void> {
  await database.delete(reminderRuns).where(lte(reminderRuns.deadlineAt, now));
}
