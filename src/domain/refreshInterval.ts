export const IN_PLAY_INTERVAL_MS = 30_000;
export const IDLE_INTERVAL_MS = 2 * 60_000;

interface FixtureSchedule {
  hasLiveFixture: boolean;
  nextKickoffAt: string | null;
}

interface WaiverSchedule {
  state: 'notDrafted' | 'open' | 'processing' | 'processed';
  waiversAt: string;
}

/** Refreshes at `eventAt`, then at the live rate, because the feed reports an event late. */
function getIntervalAroundEvent(eventAt: string, now: number): number {
  const remainingMs = Date.parse(eventAt) - now;
  return remainingMs > 0 ? Math.min(remainingMs, IDLE_INTERVAL_MS) : IN_PLAY_INTERVAL_MS;
}

export function getMatchupRefreshInterval(schedule: FixtureSchedule, now: number): number {
  if (schedule.hasLiveFixture) {
    return IN_PLAY_INTERVAL_MS;
  }
  return schedule.nextKickoffAt === null
    ? IDLE_INTERVAL_MS
    : getIntervalAroundEvent(schedule.nextKickoffAt, now);
}

export function getWaiverRefreshInterval(
  { state, waiversAt }: WaiverSchedule,
  now: number,
): number {
  const isAwaitingResults = state === 'open' || state === 'processing';
  return isAwaitingResults ? getIntervalAroundEvent(waiversAt, now) : IDLE_INTERVAL_MS;
}
