import { describe, expect, it } from 'vitest';
import type { LeagueWithGameweeks } from '../../../src/domain/league.js';
import { getExpectedLineup } from '../../../src/domain/matchup/expectedLineup.js';
import {
  buildLeagueSnapshot,
  buildOwnership,
  buildTrade,
  buildTransaction,
} from '../../support/leagueBuilders.js';
import { buildSquad, buildSubstitution, getPlayerIdAtSlot } from '../../support/lineupBuilders.js';
import { buildPlayer, buildSeasonSnapshot } from '../../support/seasonBuilders.js';

const DEFENDER = getPlayerIdAtSlot(2);
const MIDFIELDER = getPlayerIdAtSlot(6);
const BENCH_MIDFIELDER = getPlayerIdAtSlot(14);
const NEW_MIDFIELDER = 901;
const OTHER_NEW_MIDFIELDER = 902;
const NEW_DEFENDER = 903;

const { lineup: lastLineup, members } = buildSquad({ officialSubs: [buildSubstitution(6, 13)] });
const { players } = buildSeasonSnapshot({
  players: [
    ...members.map(({ player }) => ({ ...player, draftRank: 200 - player.id })),
    buildPlayer({ id: NEW_MIDFIELDER, position: 'MID' }),
    buildPlayer({ id: OTHER_NEW_MIDFIELDER, position: 'MID' }),
    buildPlayer({ id: NEW_DEFENDER, position: 'DEF' }),
  ],
});

function listExpectedIds(overrides: Partial<LeagueWithGameweeks>, { hasLastLineup = true } = {}) {
  return getExpectedLineup({
    entryId: 1,
    gameweek: 2,
    lastLineup: hasLastLineup ? lastLineup : undefined,
    league: buildLeagueSnapshot(overrides),
    players,
  }).playerIds;
}

function replacePlayers(inPlayerIdByOutPlayerId: Record<number, number>): number[] {
  return lastLineup.playerIds.map(playerId => inPlayerIdByOutPlayerId[playerId] ?? playerId);
}

describe('getExpectedLineup', () => {
  it('starts a player who was auto-subbed out last gameweek', () => {
    expect(listExpectedIds({}).slice(0, 11)).toContain(MIDFIELDER);
  });

  it("puts each waiver gain in the dropped player's slot", () => {
    const transactions = [
      buildTransaction({ outPlayerId: BENCH_MIDFIELDER, inPlayerId: NEW_MIDFIELDER }),
      buildTransaction({ outPlayerId: MIDFIELDER, inPlayerId: OTHER_NEW_MIDFIELDER }),
    ];

    expect(listExpectedIds({ transactions })).toEqual(
      replacePlayers({ [BENCH_MIDFIELDER]: NEW_MIDFIELDER, [MIDFIELDER]: OTHER_NEW_MIDFIELDER }),
    );
  });

  it('applies a free-agent signing after the waivers', () => {
    const transactions = [
      buildTransaction({
        kind: 'freeAgent',
        processingIndex: null,
        outPlayerId: NEW_MIDFIELDER,
        inPlayerId: OTHER_NEW_MIDFIELDER,
      }),
      buildTransaction({ outPlayerId: MIDFIELDER, inPlayerId: NEW_MIDFIELDER }),
    ];

    expect(listExpectedIds({ transactions })).toEqual(
      replacePlayers({ [MIDFIELDER]: OTHER_NEW_MIDFIELDER }),
    );
  });

  it.each([
    ['a denied claim', { outcome: 'inPlayerUnavailable' as const }],
    ['a move that preceded the last lineup', { gameweek: 1 }],
    ["another manager's move", { entryId: 2 }],
  ])('ignores %s', (_description, overrides) => {
    const move = { outPlayerId: MIDFIELDER, inPlayerId: NEW_MIDFIELDER, ...overrides };

    expect(listExpectedIds({ transactions: [buildTransaction(move)] })).toEqual(
      lastLineup.playerIds,
    );
  });

  it('applies a trade that the manager offered', () => {
    const items = [{ outPlayerId: MIDFIELDER, inPlayerId: NEW_MIDFIELDER }];
    const trades = [buildTrade({ offeringEntryId: 1, receivingEntryId: 2, items })];

    expect(listExpectedIds({ trades })).toEqual(replacePlayers({ [MIDFIELDER]: NEW_MIDFIELDER }));
  });

  it('applies a trade that the manager received', () => {
    const items = [{ outPlayerId: NEW_MIDFIELDER, inPlayerId: MIDFIELDER }];
    const trades = [buildTrade({ offeringEntryId: 2, receivingEntryId: 1, items })];

    expect(listExpectedIds({ trades })).toEqual(replacePlayers({ [MIDFIELDER]: NEW_MIDFIELDER }));
  });

  it('pairs arrivals with departures by position when transactions are unavailable', () => {
    const ownedIds = replacePlayers({ [DEFENDER]: NEW_DEFENDER, [MIDFIELDER]: NEW_MIDFIELDER });
    const ownership = buildOwnership({ 1: ownedIds.toReversed() });

    expect(listExpectedIds({ transactions: null, ownership })).toEqual(ownedIds);
  });

  it('benches the worst draft rank of each position when there is no earlier lineup', () => {
    const ownership = buildOwnership({ 1: lastLineup.playerIds });

    const bench = listExpectedIds({ ownership }, { hasLastLineup: false }).slice(11);

    expect(bench).toEqual([1, 2, 6, 10].map(slot => getPlayerIdAtSlot(slot)));
  });

  it('is empty before the draft', () => {
    expect(listExpectedIds({}, { hasLastLineup: false })).toEqual([]);
  });
});
