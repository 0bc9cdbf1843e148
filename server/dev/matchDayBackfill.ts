import { invariant, range } from 'es-toolkit';
import { feedEvents } from '../src/db/schema/seasons.js';
import { MINUTE_MS } from '../src/domain/durations.js';
import type { Server } from '../src/server.js';
import type { SimulatedClock } from './simulatedClock.js';
import type { Gameweek } from './simulator/football/calendar.js';

const POLL_INTERVAL_MS = 8 * MINUTE_MS;

function listPollTimes({ rolledOverAt, fixtures }: Gameweek, endTime: number): number[] {
  return range(rolledOverAt, endTime, POLL_INTERVAL_MS).filter(time =>
    fixtures.some(
      ({ kickoffAt, finalWhistleAt }) =>
        kickoffAt - POLL_INTERVAL_MS < time && time < finalWhistleAt + POLL_INTERVAL_MS,
    ),
  );
}

/**
 * Polls the matches played before the clock's time, so that timelines open with a history. The
 * events of those polls are deleted, because they must raise no alerts.
 */
export async function backfillMatchDay(server: Server, gameweek: Gameweek, clock: SimulatedClock) {
  const pollJob = server.jobs.find(job => job.name === 'pollGame');
  invariant(pollJob, 'The server has no job named pollGame');

  const endTime = clock.getTime();
  for (const time of [...listPollTimes(gameweek, endTime), endTime]) {
    clock.setTime(time);
    await pollJob.runOnce(new AbortController().signal);
  }
  await server.infrastructure.database.delete(feedEvents);
}
