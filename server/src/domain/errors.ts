export const ERROR_CODES = [
  'invalidRequest',
  'deviceUnauthorized',
  'sessionExpired',
  'codeNotValid',
  'routeNotFound',
  'teamNotFound',
  'leagueNotFound',
  'playerNotFound',
  'gameweekNotFound',
  'seasonEnded',
  'reviewNotReady',
  'teamLimitReached',
  'watchlistLimitReached',
  'payloadTooLarge',
  'rateLimited',
  'internalError',
  'feedUnavailable',
  'mailUnavailable',
  'databaseUnavailable',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected failure. The API returns its `code` and `message` to the caller. */
export class ApplicationError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
