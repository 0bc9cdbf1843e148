import { DAY_MS, getElapsedMs } from '../durations.js';
import type { IsoInstant } from '../season.js';
import type { PollResponses } from './poll.js';
import type { StoredSeason } from './storedSeason.js';

const MAX_UNOBSERVED_MS = 14 * DAY_MS;

/** True if the feed can have reissued its ids since the last successful poll at `updatedAt`. */
export function isLongOutage(updatedAt: IsoInstant, now: Date): boolean {
  return getElapsedMs(updatedAt, now) > MAX_UNOBSERVED_MS;
}

/**
 * True after a long outage, or when the gameweek does anything but advance by one. Only the
 * catalog identifies the season, so it must be read before the poll is stored.
 */
export function mayBeNewSeason(
  report: PollResponses['report'],
  { snapshot, updatedAt }: Pick<StoredSeason, 'snapshot' | 'updatedAt'>,
  now: Date,
): boolean {
  const { currentGameweek } = report === 'failed' ? snapshot.status : report;
  const advance = (currentGameweek ?? 0) - (snapshot.status.currentGameweek ?? 0);
  return advance < 0 || advance > 1 || isLongOutage(updatedAt, now);
}
