import path from 'node:path';
import { startReplayFeed } from '../../dev/replay/replayFeed.js';
import { createSimulatedClock } from '../../dev/simulatedClock.js';
import { startServerHarness, type HarnessOptions } from './serverHarness.js';

export const RECORDINGS_DIRECTORY = path.resolve(import.meta.dirname, '../../../../shared/feed');

export type ReplayServer = Awaited<ReturnType<typeof startReplayServer>>;

/** Starts the real server on an overlay of recordings, named relative to `RECORDINGS_DIRECTORY`. */
export async function startReplayServer(recordingNames: string[], options: HarnessOptions = {}) {
  const clock = createSimulatedClock();
  const directories = recordingNames.map(name => path.resolve(RECORDINGS_DIRECTORY, name));
  const feed = await startReplayFeed(directories, clock);
  const harness = await startServerHarness(feed, clock, options);

  return Object.assign(harness, {
    /** Runs every job on the next snapshot. Resolves to false if there is none. */
    stepSnapshot: async () => {
      const times = feed.listUpcomingSnapshotTimes().slice(0, 1);
      await harness.runJobsAt(times);
      return times.length > 0;
    },
    /** Runs every job on each snapshot up to and including the ISO `instant`. */
    replayUntil: (instant: string) =>
      harness.runJobsAt(
        feed.listUpcomingSnapshotTimes().filter(time => time <= Date.parse(instant)),
      ),
  });
}
