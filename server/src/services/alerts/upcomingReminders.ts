import { listDeviceFollowers } from '../../db/fanOutRepository.js';
import { addressAlerts, type Follower } from '../../domain/alerts/addressing.js';
import { CATEGORY_BY_KIND } from '../../domain/alerts/alert.js';
import {
  formatTimeLeft,
  listWaiverReminders,
  type Reminder,
} from '../../domain/alerts/reminders.js';
import { buildWaiverDeadlineAlert } from '../../domain/alerts/waiverAlerts.js';
import { playsGameweek } from '../../domain/ingestion/lineups.js';
import type { SeasonReader } from '../game/gameReader.js';
import type { AlertContext } from './fanOut.js';

/** Deadlines further ahead still move when fixtures are rescheduled. */
const UPCOMING_REMINDER_COUNT = 3;

export type UpcomingReminder = ReturnType<typeof previewReminder>[number];

/** The push that `reminder` will be at its due time under today's settings, if any. */
function previewReminder(season: number, reminder: Reminder, followers: Follower[]) {
  const { gameweek, dueAt } = reminder;
  const candidates = followers.map(follower => ({
    follower,
    alert: buildWaiverDeadlineAlert(gameweek, follower.entryId, formatTimeLeft(reminder, dueAt)),
  }));
  return addressAlerts(candidates, { season, occurredAtMs: dueAt.getTime() }, dueAt)
    .filter(alert => !alert.isSilent)
    .map(({ content: { kind, dedupeKey, title, body, link } }) => ({
      dedupeKey,
      category: CATEGORY_BY_KIND[kind],
      title,
      body,
      link,
      dueAt: dueAt.toISOString(),
    }));
}

/** The waiver reminders that the device will be sent, for the app to schedule under the same keys. */
export async function listUpcomingReminders(
  { database, clock, fanOutReader }: AlertContext,
  seasonReader: SeasonReader,
  deviceId: string,
): Promise<UpcomingReminder[]> {
  const { snapshot } = await seasonReader.getSeason();
  const followers = await listDeviceFollowers(database, snapshot.season, deviceId);
  const leagues = await fanOutReader.listLeagueGameweeks(
    followers.map(follower => follower.leagueId),
    snapshot.status.nextGameweek ?? 0,
  );
  const listPlayingFollowers = ({ gameweek }: Reminder) =>
    followers.filter(({ leagueId }) =>
      leagues.some(({ league }) => league.id === leagueId && playsGameweek(league, gameweek)),
    );

  return listWaiverReminders(snapshot)
    .filter(reminder => reminder.dueAt > clock.now())
    .slice(0, UPCOMING_REMINDER_COUNT)
    .flatMap(reminder =>
      previewReminder(snapshot.season, reminder, listPlayingFollowers(reminder)),
    );
}
