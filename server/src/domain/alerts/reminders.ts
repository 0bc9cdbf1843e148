import { uniq } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import type { IsoInstant, SeasonSnapshot } from '../season.js';
import { formatCount } from '../wording.js';

const LEAD_TIME_MS_BY_KIND = {
  waiverDeadline: 24 * HOUR_MS,
  lineupCheck: 90 * MINUTE_MS,
  teamNews: 60 * MINUTE_MS,
};
const MIN_TIME_LEFT_IN_HOURS_MS = 2 * HOUR_MS;

/** An alert that the clock raises, ahead of a waiver deadline, a lineup deadline or a kickoff. */
export interface Reminder {
  kind: keyof typeof LEAD_TIME_MS_BY_KIND;
  gameweek: number;
  dueAt: Date;
  deadlineAt: IsoInstant;
}

function createReminder(
  kind: Reminder['kind'],
  gameweek: number,
  deadlineAt: IsoInstant,
): Reminder {
  const dueAt = new Date(Date.parse(deadlineAt) - LEAD_TIME_MS_BY_KIND[kind]);
  return { kind, gameweek, dueAt, deadlineAt };
}

/** One for each gameweek whose waivers have not run, earliest first. */
export function listWaiverReminders({ status, gameweeks }: SeasonSnapshot): Reminder[] {
  const firstGameweek = (status.nextGameweek ?? Infinity) + (status.waiverPhase === 'open' ? 0 : 1);
  return [...gameweeks.values()]
    .filter(gameweek => gameweek.id >= firstGameweek)
    .map(gameweek => createReminder('waiverDeadline', gameweek.id, gameweek.waiversAt));
}

function listLineupChecks({ status, gameweeks }: SeasonSnapshot): Reminder[] {
  const gameweek = gameweeks.get(status.nextGameweek ?? 0);
  return gameweek ? [createReminder('lineupCheck', gameweek.id, gameweek.deadlineAt)] : [];
}

function listKickoffReminders({ status, fixtures }: SeasonSnapshot): Reminder[] {
  const gameweek = status.currentGameweek ?? 0;
  const kickoffs = fixtures
    .filter(fixture => fixture.gameweek === gameweek && fixture.state === 'scheduled')
    .flatMap(fixture => fixture.kickoffAt ?? []);
  return uniq(kickoffs).map(kickoffAt => createReminder('teamNews', gameweek, kickoffAt));
}

export function listDueReminders(season: SeasonSnapshot, now: Date): Reminder[] {
  return [
    ...listLineupChecks(season),
    ...listKickoffReminders(season),
    ...listWaiverReminders(season),
  ].filter(({ dueAt, deadlineAt }) => dueAt <= now && now < new Date(deadlineAt));
}

/** "24 hours" or "90 minutes". A reminder that an outage has delayed states what is really left. */
export function formatTimeLeft({ deadlineAt }: Reminder, now: Date): string {
  const timeLeftMs = Date.parse(deadlineAt) - now.getTime();
  return timeLeftMs >= MIN_TIME_LEFT_IN_HOURS_MS
    ? formatCount(Math.round(timeLeftMs / HOUR_MS), 'hour')
    : formatCount(Math.ceil(timeLeftMs / MINUTE_MS), 'minute');
}
