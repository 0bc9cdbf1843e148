import { getFreshnessStatus, getHealthAfterFailure, getHealthAfterResponse } from './freshness';

const MINUTE_MS = 60_000;
const FEED_READ_AT = '2027-01-09T16:00:00.000Z';
const START_TIME = Date.parse(FEED_READ_AT);

describe('getHealthAfterResponse', () => {
  it.each([
    { feedAgeMs: 5 * MINUTE_MS - 1, isDelayed: false },
    { feedAgeMs: 5 * MINUTE_MS, isDelayed: true },
  ])(
    'sets isDelayed to $isDelayed for a feed read $feedAgeMs ms ago',
    ({ feedAgeMs, isDelayed }) => {
      expect(getHealthAfterResponse(FEED_READ_AT, START_TIME + feedAgeMs).isDelayed).toBe(
        isDelayed,
      );
    },
  );
});

describe('getHealthAfterFailure', () => {
  it('is not delayed at the first failure', () => {
    expect(getHealthAfterFailure(undefined, START_TIME).isDelayed).toBe(false);
  });

  it('is delayed 5 minutes after the first of consecutive failures', () => {
    const first = getHealthAfterFailure(undefined, START_TIME);
    const second = getHealthAfterFailure(first, START_TIME + 4 * MINUTE_MS);

    const third = getHealthAfterFailure(second, START_TIME + 5 * MINUTE_MS);

    expect([second.isDelayed, third.isDelayed]).toEqual([false, true]);
  });

  it('stays delayed when the server fails during a feed outage', () => {
    const duringOutage = getHealthAfterResponse(FEED_READ_AT, START_TIME + 6 * MINUTE_MS);

    expect(getHealthAfterFailure(duringOutage, START_TIME + 7 * MINUTE_MS).isDelayed).toBe(true);
  });
});

describe('getFreshnessStatus', () => {
  const healthySignals = {
    isOnline: true,
    isDelayed: false,
    isFailing: false,
    isCachedCopy: false,
  };

  it.each([
    ['current', {}],
    ['revalidating', { isCachedCopy: true }],
    ['stale', { isCachedCopy: true, isFailing: true }],
    ['delayed', { isFailing: true, isDelayed: true }],
    ['offline', { isDelayed: true, isOnline: false }],
  ])('returns %s for %j', (expected, signals) => {
    expect(getFreshnessStatus({ ...healthySignals, ...signals })).toBe(expected);
  });
});
