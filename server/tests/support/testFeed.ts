import { onTestFinished } from 'vitest';
import { createSimulatedClock } from '../../dev/simulatedClock.js';
import { startSimulatedFeed, type SimulationOptions } from '../../dev/simulator/simulatedFeed.js';

/** Starts the simulated feed without a server. It stops when the current test ends. */
export async function startTestFeed(options: SimulationOptions = {}) {
  const clock = createSimulatedClock();
  const feed = await startSimulatedFeed({ clock, ...options });
  onTestFinished(feed.stop);
  return { feed, clock };
}
