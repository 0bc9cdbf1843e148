import { describe, expect, it } from 'vitest';
import { computeCadence } from '../../../src/domain/ingestion/cadence.js';
import {
  getGamePhase,
  getLeagueFreshness,
  getPhaseKey,
  type StoredLeague,
} from '../../../src/domain/ingestion/leagueFreshness.js';
import type { SeasonSnapshot } from '../../../src/domain/season.js';
import { buildLeagueSnapshot } from '../../support/leagueBuilders.js';
import { buildSeasonSnapshot } from '../../support/seasonBuilders.js';

const CADENCE = computeCadence(10_000);
const BEFORE_WAIVERS = buildSeasonSnapshot();
const AFTER_WAIVERS = {
  ...buildSeasonSnapshot({ status: { waiverPhase: 'processed' } }),
  version: 2,
};

function buildLeagueReadIn(season: SeasonSnapshot): StoredLeague {
  return {
    snapshot: buildLeagueSnapshot(getGamePhase(season)),
    readAt: new Date(0).toISOString(),
    readPhaseKey: getPhaseKey(season),
    readSeasonVersion: season.version,
  };
}

function getFreshness(stored: StoredLeague, season: SeasonSnapshot, ageMs = 0) {
  return getLeagueFreshness(stored, season, CADENCE, new Date(ageMs));
}

describe('a stored league', () => {
  it('expires at its maximum age', () => {
    const stored = buildLeagueReadIn(BEFORE_WAIVERS);

    expect(getFreshness(stored, BEFORE_WAIVERS, CADENCE.leagueMaxAgeMs - 1)).toBe('fresh');
    expect(getFreshness(stored, BEFORE_WAIVERS, CADENCE.leagueMaxAgeMs)).toBe('expired');
  });

  it("is outdated as soon as the game's phase changes", () => {
    expect(getFreshness(buildLeagueReadIn(BEFORE_WAIVERS), AFTER_WAIVERS)).toBe('outdated');
  });

  it('is fresh to a process that has not seen the new phase yet', () => {
    expect(getFreshness(buildLeagueReadIn(AFTER_WAIVERS), BEFORE_WAIVERS)).toBe('fresh');
  });

  it('is outdated again soon if its responses lagged the phase', () => {
    const { snapshot } = buildLeagueReadIn(BEFORE_WAIVERS);
    const stored = { ...buildLeagueReadIn(AFTER_WAIVERS), snapshot };

    expect(getFreshness(stored, AFTER_WAIVERS)).toBe('fresh');
    expect(getFreshness(stored, AFTER_WAIVERS, CADENCE.incompleteLeagueMaxAgeMs)).toBe('outdated');
  });
});
