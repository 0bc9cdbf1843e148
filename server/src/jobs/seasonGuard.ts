import { ApplicationError } from '../domain/errors.js';
import type { Job } from './job.js';

/** For a job that reads the stored season: it has nothing to do until the first poll stores one. */
export function skipWithoutSeason(runOnce: Job['runOnce']): Job['runOnce'] {
  return async signal => {
    try {
      await runOnce(signal);
    } catch (error) {
      if (!(error instanceof ApplicationError && error.code === 'feedUnavailable')) {
        throw error;
      }
    }
  };
}
