import { describe, expect, it } from 'vitest';
import { mayBeNewSeason } from '../../../src/domain/ingestion/rollover.js';
import { buildReport } from '../../support/pollBuilders.js';
import { buildSeasonSnapshot } from '../../support/seasonBuilders.js';

const NOW = new Date('2027-08-22T12:00:00Z');

describe('mayBeNewSeason', () => {
  it.each([
    [38, null, true],
    [38, 1, true],
    [5, 6, false],
    [null, 1, false],
  ])('from gameweek %s to %s is %s', (storedGameweek, currentGameweek, expected) => {
    const snapshot = buildSeasonSnapshot({ status: { currentGameweek: storedGameweek } });
    const stored = { snapshot, updatedAt: NOW.toISOString() };

    expect(mayBeNewSeason(buildReport({ currentGameweek }), stored, NOW)).toBe(expected);
  });

  it('is true for the same gameweek a year after the last poll', () => {
    const stored = { snapshot: buildSeasonSnapshot(), updatedAt: '2026-08-22T12:00:00.000Z' };

    expect(mayBeNewSeason(buildReport(), stored, NOW)).toBe(true);
  });
});
