import type { IsoInstant } from './season.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getElapsedMs(since: IsoInstant, now: Date): number {
  return now.getTime() - Date.parse(since);
}
