import { createSimulatedClock } from '../../dev/simulatedClock.js';
import type { Phase } from '../../dev/simulator/phases.js';
import { startSimulatedFeed, type SimulationOptions } from '../../dev/simulator/simulatedFeed.js';
import { startServerHarness, type HarnessOptions } from './serverHarness.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on the simulated feed, with the clock frozen on a Saturday afternoon. */
export async function startTestServer(options: SimulationOptions & HarnessOptions = {}) {
  const clock = createSimulatedClock();
  const feed = await startSimulatedFeed({ clock, ...options });
  const harness = await startServerHarness(feed, clock, options);

  return Object.assign(harness, {
    /** Runs every job at the start of each phase, up to the next `phase`. */
    advanceTo: (phase: Phase) => harness.runJobsAt(feed.listTimesUntil(phase)),
  });
}
