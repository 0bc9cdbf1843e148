import { SECOND_MS } from '@ui/shared/format/dates';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

interface CountdownPart {
  unit: 'days' | 'hours' | 'minutes' | 'seconds';
  count: number;
}

/** Days, hours and minutes; on the last day, hours, minutes and seconds. */
export function splitCountdown(remainingMs: number): CountdownPart[] {
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  const parts: CountdownPart[] = [
    { unit: 'days', count: Math.floor(seconds / DAY_SECONDS) },
    { unit: 'hours', count: Math.floor((seconds % DAY_SECONDS) / HOUR_SECONDS) },
    { unit: 'minutes', count: Math.floor((seconds % HOUR_SECONDS) / MINUTE_SECONDS) },
    { unit: 'seconds', count: seconds % MINUTE_SECONDS },
  ];
  return seconds >= DAY_SECONDS ? parts.slice(0, -1) : parts.slice(1);
}
