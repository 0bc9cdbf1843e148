import { sumBy, takeWhile } from 'es-toolkit';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations.js';
import { ApplicationError } from '../errors.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_INTERVAL_SECONDS = 60;

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_SENDS_PER_HOUR = 5;
const MAX_FAILURES_PER_DAY = 20;
const MAX_CONSECUTIVE_FAILURES = 100;

export interface SentCode {
  /** The device that asked for the code, which alone can use it. */
  deviceId: string | null;
  failureCount: number;
  isConsumed: boolean;
  sentAt: Date;
}

/** Reduces a typed or pasted code to its digits. */
export function normalizeCode(code: string): string {
  return code.normalize('NFKC').replace(/\D/g, '');
}

function isSentWithin(code: SentCode, durationMs: number, now: Date): boolean {
  return now.getTime() - code.sentAt.getTime() < durationMs;
}

function countFailures(codes: SentCode[]): number {
  return sumBy(codes, code => code.failureCount);
}

/** `codes` are those of one address, newest first. A new code resets neither failure count. */
export function assertAttemptAllowed(codes: SentCode[], now: Date): void {
  const dayFailureCount = countFailures(codes.filter(code => isSentWithin(code, DAY_MS, now)));
  const consecutiveFailureCount = countFailures(takeWhile(codes, code => !code.isConsumed));
  if (
    dayFailureCount >= MAX_FAILURES_PER_DAY ||
    consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES
  ) {
    throw new ApplicationError(
      'rateLimited',
      `The address has reached ${MAX_FAILURES_PER_DAY} wrong codes in a day, or ${MAX_CONSECUTIVE_FAILURES} in a row`,
    );
  }
}

/** `codes` are those of one address, newest first. */
export function assertSendAllowed(codes: SentCode[], now: Date): void {
  assertAttemptAllowed(codes, now);
  if (codes.some(code => isSentWithin(code, RESEND_INTERVAL_SECONDS * 1000, now))) {
    throw new ApplicationError(
      'rateLimited',
      `A code was sent to the address less than ${RESEND_INTERVAL_SECONDS} seconds ago`,
    );
  }
  if (codes.filter(code => isSentWithin(code, HOUR_MS, now)).length >= MAX_SENDS_PER_HOUR) {
    throw new ApplicationError(
      'rateLimited',
      `The address has reached ${MAX_SENDS_PER_HOUR} codes in an hour`,
    );
  }
}

export function isCodeUsable(code: SentCode, deviceId: string | null, now: Date): boolean {
  return (
    !code.isConsumed &&
    code.failureCount < MAX_ATTEMPTS_PER_CODE &&
    isSentWithin(code, CODE_LIFETIME_MINUTES * MINUTE_MS, now) &&
    (code.deviceId === null || code.deviceId === deviceId)
  );
}
