import { describe, expect, it } from 'vitest';
import { mapCatalog } from '../../../src/feed/mappers/catalog.js';
import { bootstrapSchema } from '../../../src/feed/schemas/bootstrap.js';
import { buildBootstrapBody, buildFeedElement } from '../../support/feedBodyBuilders.js';

function mapBody(overrides: Record<string, unknown> = {}) {
  return mapCatalog(bootstrapSchema.parse(buildBootstrapBody(overrides)));
}

describe('mapCatalog', () => {
  it("names the season by the year of gameweek 1's deadline", () => {
    expect(mapBody().season).toBe(2026);
  });

  it.each([
    ['a', 'available'],
    ['d', 'doubtful'],
    ['i', 'injured'],
    ['s', 'suspended'],
    ['u', 'unavailable'],
    ['n', 'unavailable'],
  ])('maps player status %s to %s', (status, expectedStatus) => {
    const { players } = mapBody({ elements: [buildFeedElement({ status })] });

    expect(players[0]?.status).toBe(expectedStatus);
  });

  it('parses form from a string', () => {
    const { players } = mapBody({ elements: [buildFeedElement({ form: '5.3' })] });

    expect(players[0]?.form).toBe(5.3);
  });

  it('accepts an unused field that is null and a field that is new', () => {
    const { players } = mapBody({ elements: [buildFeedElement({ bps: null, scout_rating: 4 })] });

    expect(players).toHaveLength(1);
  });

  it('omits an element that has no playing position', () => {
    const { players } = mapBody({ elements: [buildFeedElement({ element_type: 5 })] });

    expect(players).toEqual([]);
  });

  it('reads the scoring rules per position', () => {
    const scoring = { clean_sheets_GKP: 4, clean_sheets_DEF: 4, clean_sheets_MID: 1 };

    const { rules } = mapBody({ settings: { scoring } });

    expect(rules.cleanSheetPoints).toEqual({ GK: 4, DEF: 4, MID: 1, FWD: 0 });
  });
});
