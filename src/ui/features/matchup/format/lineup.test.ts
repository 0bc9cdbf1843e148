import type { PlayerFixture } from '@data/api/types';
import { initializeI18n } from '@ui/shared/i18n/initializeI18n';
import { buildPlayerFixture, buildStatLine } from '../../../../../dev/inMemoryApi/fixtures/matchup';
import { formatFixtureStatus } from './lineup';

beforeAll(initializeI18n);

it.each<[string, Partial<PlayerFixture>]>([
  ['Sun 14:00', { state: 'scheduled', kickoffAt: '2027-01-10T14:00:00.000Z' }],
  ['To play', { state: 'scheduled', kickoffAt: null }],
  ["Playing\u00A0· 67'", { state: 'live', breakdown: [buildStatLine({ value: 67 })] }],
  ['Left out so far', { state: 'live', breakdown: [] }],
  ["Done\u00A0· 90'", { state: 'finished' }],
  ["Didn't play", { state: 'finished', breakdown: [] }],
])('describes a fixture as "%s"', (expectedText, overrides) => {
  expect(formatFixtureStatus(buildPlayerFixture(overrides), true)).toBe(expectedText);
});
