/** An ISO 8601 string or epoch milliseconds. Every formatter uses the device's time zone. */
type Instant = string | number;

export const SECOND_MS = 1000;

const LOCALE = 'en-GB';
const WEEKDAY_RANGE_MS = 6 * 24 * 60 * 60 * SECOND_MS;

/** "16:24" */
export function formatClockTime(instant: Instant): string {
  return new Date(instant).toLocaleTimeString(LOCALE, { hour: '2-digit', minute: '2-digit' });
}

/** "Sun" */
function formatWeekday(instant: Instant): string {
  return new Date(instant).toLocaleDateString(LOCALE, { weekday: 'short' });
}

/** "10 Jan" */
function formatDayOfMonth(instant: Instant): string {
  return new Date(instant).toLocaleDateString(LOCALE, { day: 'numeric', month: 'short' });
}

/** "Sun 10 Jan" */
export function formatDate(instant: Instant): string {
  return `${formatWeekday(instant)} ${formatDayOfMonth(instant)}`;
}

/** "Sun 14:00" */
export function formatWeekdayTime(instant: Instant): string {
  return `${formatWeekday(instant)} ${formatClockTime(instant)}`;
}

/** "Sun 10 Jan, 14:00" */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatClockTime(instant)}`;
}

/** The shortest format that is unambiguous at `currentTime`. */
export function formatNearbyTime(instant: Instant, currentTime: number): string {
  const date = new Date(instant);
  if (date.toDateString() === new Date(currentTime).toDateString()) {
    return formatClockTime(instant);
  }
  const isWithinWeek = Math.abs(currentTime - date.getTime()) < WEEKDAY_RANGE_MS;
  return isWithinWeek ? formatWeekdayTime(instant) : formatDateTime(instant);
}
