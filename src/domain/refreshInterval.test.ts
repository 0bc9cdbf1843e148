import { getMatchupRefreshInterval, getWaiverRefreshInterval } from './refreshInterval';

const NOW = Date.parse('2027-01-09T14:59:15Z');

describe('getMatchupRefreshInterval', () => {
  it('is 30 seconds while a fixture is live', () => {
    expect(getMatchupRefreshInterval({ hasLiveFixture: true, nextKickoffAt: null }, NOW)).toBe(
      30_000,
    );
  });

  it.each([
    ['is idle when no fixture remains', null, 120_000],
    ['is idle long before a kickoff', '2027-01-09T17:30:00Z', 120_000],
    ['ends at an imminent kickoff', '2027-01-09T15:00:00Z', 45_000],
    ['is 30 seconds while a kickoff is overdue', '2027-01-09T14:45:00Z', 30_000],
  ])('%s', (_behaviour, nextKickoffAt, expected) => {
    expect(getMatchupRefreshInterval({ hasLiveFixture: false, nextKickoffAt }, NOW)).toBe(expected);
  });
});

describe('getWaiverRefreshInterval', () => {
  it.each([
    ['open', '2027-01-09T15:00:00Z', 45_000],
    ['processing', '2027-01-09T14:00:00Z', 30_000],
    ['processed', '2027-01-09T14:00:00Z', 120_000],
  ] as const)('for a round that is %s with deadline %s is %d ms', (state, waiversAt, expected) => {
    expect(getWaiverRefreshInterval({ state, waiversAt }, NOW)).toBe(expected);
  });
});
