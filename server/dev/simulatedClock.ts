export type SimulatedClock = ReturnType<typeof createSimulatedClock>;

/** The rate is simulated time per unit of real time. It starts at 0, so the clock is frozen. */
export function createSimulatedClock() {
  let anchor = { simulatedTime: Date.now(), realTime: Date.now() };
  let rate = 0;

  function getTime(): number {
    return anchor.simulatedTime + Math.round((Date.now() - anchor.realTime) * rate);
  }

  function setTime(simulatedTime: number) {
    anchor = { simulatedTime, realTime: Date.now() };
  }

  function setRate(newRate: number) {
    setTime(getTime());
    rate = newRate;
  }

  return {
    now: () => new Date(getTime()),
    getTime,
    setTime,
    advanceBy: (durationMs: number) => setTime(getTime() + durationMs),
    getRate: () => rate,
    setRate,
  };
}
