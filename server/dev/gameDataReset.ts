import { getTableName } from 'drizzle-orm';
import type pg from 'pg';
import { signInCodes } from '../src/db/schema/accounts.js';
import { alertLog } from '../src/db/schema/alertLog.js';
import { leagues, leagueSyncs, lineups } from '../src/db/schema/leagues.js';
import { liveCards } from '../src/db/schema/liveCards.js';
import { reminderRuns } from '../src/db/schema/reminders.js';
import {
  feedEvents,
  feedRequestGrants,
  gameweekStats,
  liveObservations,
  seasons,
} from '../src/db/schema/seasons.js';
import { deviceSockets } from '../src/db/schema/devices.js';
import { teamIndex, teamIndexCursors } from '../src/db/schema/teamIndex.js';

/** Listed explicitly, so that a DATABASE_URL meant for another project loses none of its tables. */
const GAME_TABLES = [
  alertLog,
  deviceSockets,
  feedEvents,
  feedRequestGrants,
  gameweekStats,
  leagues,
  leagueSyncs,
  lineups,
  liveCards,
  liveObservations,
  reminderRuns,
  seasons,
  signInCodes,
  teamIndex,
  teamIndexCursors,
];

/**
 * Empties the tables that depend on the feed or the clock. Each dev start rewinds the clock or changes
 * the feed, so stored scores would make the feed look stale and logged alerts would suppress new ones.
 */
export async function resetGameData(pool: pg.Pool): Promise<void> {
  await pool.query(`truncate ${GAME_TABLES.map(getTableName).join(', ')}`);
}
