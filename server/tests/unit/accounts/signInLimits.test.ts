import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  assertAttemptAllowed,
  assertSendAllowed,
  normalizeCode,
  type SentCode,
} from '../../../src/domain/accounts/signInLimits.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/durations.js';

const NOW = new Date('2027-01-09T12:00:00Z');

function buildCodes({
  count = 1,
  intervalMs = HOUR_MS,
  failureCount = 0,
  isConsumed = false,
}): SentCode[] {
  return range(1, count + 1).map(index => ({
    deviceId: null,
    failureCount,
    isConsumed,
    sentAt: new Date(NOW.getTime() - index * intervalMs),
  }));
}

describe('normalizeCode', () => {
  it.each([' 012345\n', '012 345', '012-345', '012–345', '０１２３４５'])(
    'reads %j as 012345',
    code => {
      expect(normalizeCode(code)).toBe('012345');
    },
  );
});

describe('assertSendAllowed', () => {
  it('allows the fifth code in an hour', () => {
    const codes = buildCodes({ count: 4, intervalMs: MINUTE_MS });

    expect(() => assertSendAllowed(codes, NOW)).not.toThrow();
  });

  it('refuses the sixth code in an hour', () => {
    const codes = buildCodes({ count: 5, intervalMs: MINUTE_MS });

    expect(() => assertSendAllowed(codes, NOW)).toThrow('5 codes in an hour');
  });
});

describe('assertAttemptAllowed', () => {
  it('refuses after 20 failures in a day, across codes', () => {
    const codes = buildCodes({ count: 4, intervalMs: HOUR_MS, failureCount: 5 });

    expect(() => assertAttemptAllowed(codes, NOW)).toThrow('20 wrong codes in a day');
  });

  it('allows 20 failures that are spread over more than a day', () => {
    const codes = buildCodes({ count: 4, intervalMs: 7 * HOUR_MS, failureCount: 5 });

    expect(() => assertAttemptAllowed(codes, NOW)).not.toThrow();
  });

  it('refuses after 100 consecutive failures', () => {
    const codes = buildCodes({ count: 20, intervalMs: DAY_MS, failureCount: 5 });

    expect(() => assertAttemptAllowed(codes, NOW)).toThrow('100 in a row');
  });

  it('restarts the consecutive count at a successful sign-in', () => {
    const codes = [
      ...buildCodes({ isConsumed: true }),
      ...buildCodes({ count: 20, intervalMs: DAY_MS, failureCount: 5 }),
    ];

    expect(() => assertAttemptAllowed(codes, NOW)).not.toThrow();
  });
});
