import { DAY_MS, HOUR_MS } from '../../../src/domain/durations.js';
import { createRandom, type Random } from '../random.js';
import type { Gameweek } from './calendar.js';
import type { Player } from './players.js';

export const STATUS_CODES = ['a', 'd', 'i', 's', 'u', 'n'] as const;

export interface Availability {
  status: (typeof STATUS_CODES)[number];
  /** The percentage chance of playing; null for a player who was never flagged. */
  chance: number | null;
  news: string;
}

/** Applies from `reportedAt` until the player's next report. */
export interface AvailabilityReport extends Availability {
  reportedAt: number;
}

const WEEKLY_ABSENCE_PROBABILITY = 0.05;
const INJURIES = ['Ankle', 'Back', 'Calf', 'Foot', 'Groin', 'Hamstring', 'Knee', 'Thigh'];
const INITIAL_REPORT: AvailabilityReport = { status: 'a', chance: null, news: '', reportedAt: 0 };
const RECOVERED: Availability = { status: 'a', chance: 100, news: '' };

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

function generateSuspension(reportedAt: number): AvailabilityReport[] {
  const returnAt = reportedAt + 7 * DAY_MS;
  return [
    { status: 's', chance: 0, news: `Suspended until ${dateFormat.format(returnAt)}`, reportedAt },
    { ...RECOVERED, reportedAt: returnAt },
  ];
}

function generateDoubt(injury: string, chance: number, reportedAt: number): AvailabilityReport[] {
  return [
    { status: 'd', chance, news: `${injury} - ${chance}% chance of playing`, reportedAt },
    { ...RECOVERED, reportedAt: reportedAt + 6 * DAY_MS },
  ];
}

function generateAbsence(random: Random, reportedAt: number): AvailabilityReport[] {
  if (random.drawBoolean(0.1)) {
    return generateSuspension(reportedAt);
  }
  const injury = `${random.pickItem(INJURIES)} injury`;
  if (random.drawBoolean(0.55)) {
    return generateDoubt(injury, random.pickItem([25, 50, 75, 75]), reportedAt);
  }
  const returnAt = reportedAt + random.drawInteger(1, 6) * 7 * DAY_MS;
  const outlook = random.drawBoolean(0.7)
    ? `Expected back ${dateFormat.format(returnAt)}`
    : 'Unknown return date';
  return [
    { status: 'i', chance: 0, news: `${injury} - ${outlook}`, reportedAt },
    ...generateDoubt(injury, 75, returnAt),
  ];
}

/** Returns the player's reports for the season, oldest first. News breaks between match days. */
export function generateAvailabilityReports(
  seed: number,
  player: Player,
  gameweeks: Gameweek[],
): AvailabilityReport[] {
  const random = createRandom(seed, 'availability', player.id);
  const reports: AvailabilityReport[] = [];
  for (const { deadlineAt } of gameweeks) {
    const reportedAt = deadlineAt - random.drawInteger(18, 70) * HOUR_MS;
    const isAvailable = findReport(reports, reportedAt).status === 'a';
    if (isAvailable && random.drawBoolean(WEEKLY_ABSENCE_PROBABILITY)) {
      reports.push(...generateAbsence(random, reportedAt));
    }
  }
  return reports;
}

/** Of the reports made by `time`, the last in the array wins, so an appended one overrides the rest. */
export function findReport(reports: AvailabilityReport[], time: number): AvailabilityReport {
  return reports.findLast(report => report.reportedAt <= time) ?? INITIAL_REPORT;
}

export function getPlayingProbability({ chance }: Availability): number {
  return (chance ?? 100) / 100;
}
