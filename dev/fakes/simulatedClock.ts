import { z } from 'zod';

const POLL_INTERVAL_MS = 1000;

const controlsStateSchema = z.object({ now: z.coerce.date(), clockRate: z.number() });

/** Follows the dev server's simulated time. Until its first answer, the time is the device's. */
export function createSimulatedClock(controlsUrl: string) {
  let reading = { simulatedTime: Date.now(), deviceTime: Date.now(), clockRate: 1 };

  async function synchronize(): Promise<void> {
    try {
      const response = await fetch(`${controlsUrl}/state`);
      const { now, clockRate } = controlsStateSchema.parse(await response.json());
      reading = { simulatedTime: now.getTime(), deviceTime: Date.now(), clockRate };
    } catch {
      // The dev server is restarting or the device is offline: time runs on from the last reading.
    }
  }

  function getCurrentTime(): number {
    return Math.round(
      reading.simulatedTime + (Date.now() - reading.deviceTime) * reading.clockRate,
    );
  }

  setInterval(() => void synchronize(), POLL_INTERVAL_MS);

  return { getCurrentTime, synchronize };
}
