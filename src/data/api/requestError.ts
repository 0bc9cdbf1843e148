import type { ErrorCode } from './types';

/** A failed API request. `status` is null when no usable response arrived. */
export class RequestError extends Error {
  constructor(
    message: string,
    readonly status: number | null = null,
    readonly code: ErrorCode | null = null,
  ) {
    super(message);
  }

  /** False for a 4xx: the server rejected the request itself. */
  get isRetryable(): boolean {
    return this.status === null || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}
