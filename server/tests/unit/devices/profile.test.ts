import { describe, expect, it } from 'vitest';
import {
  findActiveLink,
  mergeProfileItems,
  type ProfileItems,
  type TeamLink,
  type WatchItem,
} from '../../../src/domain/devices/profile.js';

const SEASON = 2026;
const CREATED_AT = '2026-09-01T12:00:00.000Z';

/** Each team is in a league of its own, whose id equals the entry id. */
function buildLink(entryId: number, season = SEASON): TeamLink {
  return {
    id: `${season}:${entryId}`,
    season,
    entryId,
    teamName: `Team ${entryId}`,
    leagueId: entryId,
    leagueName: `League ${entryId}`,
    scoring: 'h2h',
    addedAt: CREATED_AT,
  };
}

function buildWatchItem(item: Pick<WatchItem, 'leagueId' | 'playerId'>): WatchItem {
  return { season: SEASON, createdAt: CREATED_AT, ...item };
}

function buildProfile(entryIds: number[], watchItems: WatchItem[] = []): ProfileItems {
  return { teamLinks: entryIds.map(entryId => buildLink(entryId)), watchItems };
}

function listEntryIds({ teamLinks }: ProfileItems): number[] {
  return teamLinks.map(link => link.entryId);
}

describe('mergeProfileItems', () => {
  it("lists the account's teams first and a shared team once", () => {
    const { merged } = mergeProfileItems(buildProfile([3, 1]), buildProfile([1, 2]));

    expect(listEntryIds(merged)).toEqual([3, 1, 2]);
  });

  it("returns the device's teams past the fifth as overflow", () => {
    const { merged, overflow } = mergeProfileItems(
      buildProfile([1, 2, 3, 4]),
      buildProfile([5, 6, 7]),
    );

    expect(listEntryIds(merged)).toEqual([1, 2, 3, 4, 5]);
    expect(listEntryIds(overflow)).toEqual([6, 7]);
  });

  it('replaces a link from an earlier season instead of overflowing', () => {
    const teamLinks = [1, 2, 3, 4, 5].map(entryId => buildLink(entryId, SEASON - 1));

    const { merged, overflow } = mergeProfileItems(
      { teamLinks, watchItems: [] },
      buildProfile([6]),
    );

    expect(listEntryIds(merged)).toEqual([1, 2, 3, 4, 6]);
    expect(listEntryIds(overflow)).toEqual([]);
  });

  it('keeps a player that both profiles watch once', () => {
    const sharedItem = buildWatchItem({ leagueId: 1, playerId: 10 });
    const deviceItem = buildWatchItem({ leagueId: 1, playerId: 11 });

    const { merged } = mergeProfileItems(
      buildProfile([1], [sharedItem]),
      buildProfile([1], [sharedItem, deviceItem]),
    );

    expect(merged.watchItems).toEqual([sharedItem, deviceItem]);
  });

  it('moves the watch items of an overflowing team to the overflow', () => {
    const item = buildWatchItem({ leagueId: 6, playerId: 10 });

    const { merged, overflow } = mergeProfileItems(
      buildProfile([1, 2, 3, 4, 5]),
      buildProfile([6], [item]),
    );

    expect(merged.watchItems).toEqual([]);
    expect(overflow.watchItems).toEqual([item]);
  });
});

describe('findActiveLink', () => {
  it("returns the device's choice", () => {
    expect(findActiveLink([buildLink(1), buildLink(2)], SEASON, 1)?.entryId).toBe(1);
  });

  it('returns the newest link when the chosen team is no longer linked', () => {
    expect(findActiveLink([buildLink(1), buildLink(2)], SEASON, 9)?.entryId).toBe(2);
  });

  it('never returns a link from an earlier season', () => {
    expect(findActiveLink([buildLink(1, SEASON - 1)], SEASON, 1)).toBeUndefined();
  });
});
