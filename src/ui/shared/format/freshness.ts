import type { Freshness } from '@domain/freshness';

/** True for the statuses that show a notice and turn a hero card grey. */
export function isOutdated(status: Freshness['status']) {
  return status === 'offline' || status === 'stale' || status === 'delayed';
}
