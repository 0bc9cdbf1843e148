import { createOutageError, isConnectionFailure } from '../db/connectionErrors.js';
import { ApplicationError } from '../domain/errors.js';

/** Returns the expected failure that a service's `error` stands for, or undefined if there is none. */
export function findExpectedError(error: unknown): ApplicationError | undefined {
  if (error instanceof ApplicationError) {
    return error;
  }
  return isConnectionFailure(error) ? createOutageError(error) : undefined;
}
