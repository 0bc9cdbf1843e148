import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { uniq } from 'es-toolkit';
import { startFeedServer } from '../feed/feedServer.js';
import type { SimulatedClock } from '../simulatedClock.js';
import {
  estimateRecordingTime,
  getRecordedResponse,
  listPublicEntries,
} from './recordedResponses.js';
import { readRecording } from './recording.js';
import { rewindSchedule } from './scheduleRewind.js';

export type ReplayFeed = Awaited<ReturnType<typeof startReplayFeed>>;

/**
 * Sets `clock` to the start of the recordings and serves each response as it was at the clock's
 * time. Where `directories` overlap, the later one wins.
 */
export async function startReplayFeed(directories: string[], clock: SimulatedClock) {
  const temporaryDirectory = path.join(tmpdir(), `draftside-replay-${randomUUID()}`);
  const layers = directories.flatMap(directory => readRecording(directory, temporaryDirectory));
  const snapshotTimes = uniq(layers.map(layer => layer.time))
    .filter(Number.isFinite)
    .sort((first, second) => first - second);

  function getResponse(requestPath: string, time: number) {
    const response = getRecordedResponse(
      layers.filter(layer => layer.time <= time),
      requestPath,
    );
    const isSchedule = requestPath === '/classic/fixtures/' && response.status === 200;
    return isSchedule && snapshotTimes.length > 0 ? rewindSchedule(response, time) : response;
  }

  clock.setTime(snapshotTimes[0] ?? estimateRecordingTime(layers));
  const server = await startFeedServer(getResponse, clock);

  return {
    ...server,
    snapshotTimes,
    listUpcomingSnapshotTimes: () => snapshotTimes.filter(time => time > clock.getTime()),
    listTeams: () =>
      listPublicEntries(layers).map(({ id, name }) => ({ entryId: id, teamName: name })),
    stop: async () => {
      await server.stop();
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
