import { HOUR_MS } from '../domain/durations.js';
import type { Job } from './job.js';
import { skipWithoutSeason } from './seasonGuard.js';

/** A run with no change to send reads only memory. */
const UPDATE_INTERVAL_MS = 2_000;

interface Dependencies {
  updateCards: Job['runOnce'];
  pruneCards: Job['runOnce'];
}

export function createLiveCardJobs({ updateCards, pruneCards }: Dependencies): Job[] {
  return [
    {
      name: 'updateLiveCards',
      intervalMs: UPDATE_INTERVAL_MS,
      isExclusive: true,
      runOnce: skipWithoutSeason(updateCards),
    },
    { name: 'pruneLiveCards', intervalMs: HOUR_MS, isExclusive: true, runOnce: pruneCards },
  ];
}
