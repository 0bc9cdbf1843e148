const DELAY_THRESHOLD_MS = 5 * 60_000;

export interface Freshness {
  /**
   * Only `current` data may be presented as live. `revalidating` is a cached copy whose request is
   * still in flight; `stale` is a cached copy whose request failed.
   */
  status: 'current' | 'revalidating' | 'offline' | 'stale' | 'delayed';
  updatedAt: string;
}

/** The outcome of the recent requests for one resource. */
export interface FetchHealth {
  failingSince: number | null;
  isDelayed: boolean;
}

/** `updatedAt` is the server's last feed read, so an old value means that the feed is down. */
export function getHealthAfterResponse(updatedAt: string, now: number): FetchHealth {
  return { failingSince: null, isDelayed: now - Date.parse(updatedAt) >= DELAY_THRESHOLD_MS };
}

export function getHealthAfterFailure(previous: FetchHealth | undefined, now: number): FetchHealth {
  const failingSince = previous?.failingSince ?? now;
  const wasDelayed = previous?.isDelayed ?? false;
  return { failingSince, isDelayed: wasDelayed || now - failingSince >= DELAY_THRESHOLD_MS };
}

interface FreshnessSignals {
  isOnline: boolean;
  isDelayed: boolean;
  isFailing: boolean;
  isCachedCopy: boolean;
}

export function getFreshnessStatus(signals: FreshnessSignals): Freshness['status'] {
  if (!signals.isOnline) {
    return 'offline';
  }
  if (signals.isDelayed) {
    return 'delayed';
  }
  if (signals.isFailing) {
    return 'stale';
  }
  return signals.isCachedCopy ? 'revalidating' : 'current';
}
