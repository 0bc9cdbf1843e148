import { describe, expect, it } from 'vitest';
import { getRetryDelayMs } from '../../../src/domain/alerts/delivery.js';

describe('getRetryDelayMs', () => {
  it('doubles with each attempt', () => {
    expect([1, 2, 3].map(getRetryDelayMs)).toEqual([2_000, 4_000, 8_000]);
  });

  it('never exceeds a minute', () => {
    expect(getRetryDelayMs(2_000)).toBe(60_000);
  });
});
