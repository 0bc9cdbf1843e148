/** A smaller difference can come from network latency and the Date header's whole seconds. */
const SKEW_TOLERANCE_MS = 15_000;

/** The device's time, corrected by its difference from the server's. */
export function createServerClock() {
  let offsetMs = 0;

  return {
    getCurrentTime: () => Date.now() + offsetMs,

    recordServerTime: (serverTime: number) => {
      const measuredOffsetMs = serverTime - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > SKEW_TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
      }
    },
  };
}
