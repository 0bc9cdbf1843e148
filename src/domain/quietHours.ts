const MINUTES_PER_DAY = 24 * 60;
const STEP_MINUTES = 30;

/** Minutes after midnight in the device's time zone. */
interface QuietPeriod {
  startMinute: number;
  endMinute: number;
}

export type QuietBoundary = keyof QuietPeriod;

/** Moves one boundary by a step, across midnight if needed. The period never becomes empty. */
export function shiftQuietBoundary(
  period: QuietPeriod,
  boundary: QuietBoundary,
  direction: 1 | -1,
): QuietPeriod {
  const minute = (period[boundary] + direction * STEP_MINUTES + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const shifted = { ...period, [boundary]: minute };
  return shifted.startMinute === shifted.endMinute
    ? shiftQuietBoundary(shifted, boundary, direction)
    : shifted;
}
