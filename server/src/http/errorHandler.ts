import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { Clock } from '../domain/clock.js';
import { ApplicationError, type ErrorCode } from '../domain/errors.js';
import { findExpectedError } from '../services/expectedErrors.js';

export const MAX_BODY_BYTES = 16 * 1024;

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalidRequest: 400,
  deviceUnauthorized: 401,
  sessionExpired: 401,
  codeNotValid: 401,
  routeNotFound: 404,
  teamNotFound: 404,
  leagueNotFound: 404,
  playerNotFound: 404,
  gameweekNotFound: 404,
  reviewNotReady: 409,
  teamLimitReached: 409,
  watchlistLimitReached: 409,
  seasonEnded: 410,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  feedUnavailable: 503,
  mailUnavailable: 503,
  databaseUnavailable: 503,
};

function toApplicationError(error: unknown): ApplicationError {
  const expectedError = findExpectedError(error);
  if (expectedError) {
    return expectedError;
  }
  // Express and its body parser set `status` on the errors that a malformed request causes.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 413) {
    return new ApplicationError('payloadTooLarge', `Request body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  if (status === 400 || status === 415) {
    return new ApplicationError('invalidRequest', 'Request URL or JSON body is malformed');
  }
  return new ApplicationError('internalError', 'Internal server error');
}

export function createErrorHandler(clock: Clock, logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { code, message } = toApplicationError(error);
    const status = STATUS_BY_CODE[code];
    if (status >= 500) {
      logger.error({ err: error }, 'Request failed');
    }
    response.status(status).json({ updatedAt: clock.now().toISOString(), code, message });
  };
}
