import { memoize } from 'es-toolkit';
import type { QuietHours } from '../devices/prefs.js';

const getTimeFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' }),
  // Time zone names are case-insensitive.
  { getCacheKey: timeZone => timeZone.toLowerCase() },
);

export function getMinuteOfDay(instant: Date, timeZone: string): number {
  const [hour, minute] = getTimeFormat(timeZone).format(instant).split(':');
  return Number(hour) * 60 + Number(minute);
}

export function isInQuietHours(
  { startMinute, endMinute }: QuietHours,
  minuteOfDay: number,
): boolean {
  const isAfterStart = minuteOfDay >= startMinute;
  const isBeforeEnd = minuteOfDay < endMinute;
  const spansMidnight = startMinute > endMinute;
  return spansMidnight ? isAfterStart || isBeforeEnd : isAfterStart && isBeforeEnd;
}
