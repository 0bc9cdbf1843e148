import { MINUTE_MS } from '../durations.js';

/**
 * How long a response that is older than the stored state is discarded. The feed's CDN caches for
 * 5 minutes, so a regression that outlasts this is real, such as a restarted match.
 */
export const OLDER_RESPONSE_TIMEOUT_MS = 15 * MINUTE_MS;

export type Cadence = ReturnType<typeof computeCadence>;

/** Every upstream interval is a multiple of the live poll interval. */
export function computeCadence(livePollMs: number) {
  return {
    livePollMs,
    idleLivePollMs: 6 * livePollMs,
    catalogRefreshMs: 12 * livePollMs,
    scheduleRefreshMs: 60 * livePollMs,
    backfillMs: 30 * livePollMs,
    leagueMaxAgeMs: 12 * livePollMs,
    incompleteLeagueMaxAgeMs: 3 * livePollMs,
    watchedLeagueRefreshMs: 6 * livePollMs,
    followedSquadRefreshMs: 180 * livePollMs,
    pruneMs: 360 * livePollMs,
    maxBackoffMs: 3 * livePollMs,
    maxRetryAfterMs: 30 * livePollMs,
  };
}
