import { getPrefs } from '../../db/profileRepository.js';
import { listTeamLinks } from '../../db/teamLinkRepository.js';
import { CATEGORY_BY_KIND } from '../../domain/alerts/alert.js';
import { playsGameweek } from '../../domain/alerts/detector.js';
import {
  formatTimeLeft,
  listWaiverReminders,
  type Reminder,
} from '../../domain/alerts/reminders.js';
import { formatDedupeKey } from '../../domain/alerts/teamAlert.js';
import { buildWaiverDeadlineAlert } from '../../domain/alerts/waiverAlerts.js';
import type { Device } from '../../domain/devices/device.js';
import type { SeasonReader } from '../game/gameReader.js';
import type { AlertContext } from './fanOut.js';

/** Deadlines further ahead still move when fixtures are rescheduled. */
const UPCOMING_REMINDER_COUNT = 3;

export type UpcomingReminder = ReturnType<typeof buildUpcomingReminder>;

function buildUpcomingReminder(season: number, reminder: Reminder, entryId: number) {
  const { gameweek, dueAt } = reminder;
  const alert = buildWaiverDeadlineAlert(gameweek, entryId, formatTimeLeft(reminder, dueAt));
  return {
    dedupeKey: formatDedupeKey(season, alert),
    category: CATEGORY_BY_KIND[alert.kind],
    title: alert.title,
    body: alert.body,
    link: alert.link,
    dueAt: dueAt.toISOString(),
  };
}

/** The waiver reminders that the device will be sent, for the app to schedule under the same keys. */
export async function listUpcomingReminders(
  { database, clock, fanOutReader }: AlertContext,
  seasonReader: SeasonReader,
  { profileId }: Device,
): Promise<UpcomingReminder[]> {
  const prefs = await getPrefs(database, profileId);
  const storedLinks = await listTeamLinks(database, profileId);
  if (!prefs.waivers || storedLinks.length === 0) {
    return [];
  }
  const { snapshot } = await seasonReader.getSeason();
  const links = storedLinks.filter(
    link => link.season === snapshot.season && !prefs.mutedEntryIds.includes(link.entryId),
  );
  const leagues = await fanOutReader.listLeagueGameweeks(
    links.map(link => link.leagueId),
    snapshot.status.nextGameweek ?? 0,
  );
  const findPlayingLink = (gameweek: number) =>
    links.find(link =>
      leagues.some(({ league }) => league.id === link.leagueId && playsGameweek(league, gameweek)),
    );

  return listWaiverReminders(snapshot)
    .filter(reminder => reminder.dueAt > clock.now())
    .slice(0, UPCOMING_REMINDER_COUNT)
    .flatMap(reminder => {
      const link = findPlayingLink(reminder.gameweek);
      return link ? buildUpcomingReminder(snapshot.season, reminder, link.entryId) : [];
    });
}
