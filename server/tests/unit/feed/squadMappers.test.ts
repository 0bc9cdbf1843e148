import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  mapOwnership,
  mapPicks,
  mapTrades,
  mapTransactions,
} from '../../../src/feed/mappers/squads.js';
import { picksSchema } from '../../../src/feed/schemas/squads.js';

const SQUAD = range(1, 16);

function buildPicks(playerIds: number[]) {
  return playerIds.map((element, index) => ({ element, position: index + 1 }));
}

describe('mapPicks', () => {
  it('orders the players by slot', () => {
    const { playerIds } = mapPicks({ picks: buildPicks(SQUAD).reverse(), subs: [] });

    expect(playerIds).toEqual(SQUAD);
  });

  it('reverses the official subs', () => {
    const picks = buildPicks(SQUAD.with(2, 13).with(12, 3));

    const lineup = mapPicks({ picks, subs: [{ element_out: 3, element_in: 13 }] });

    expect(lineup).toEqual({
      playerIds: SQUAD,
      officialSubs: [{ outPlayerId: 3, inPlayerId: 13 }],
    });
  });

  it('does not reverse a sub that the picks do not include yet', () => {
    const lineup = mapPicks({
      picks: buildPicks(SQUAD),
      subs: [{ element_out: 3, element_in: 13 }],
    });

    expect(lineup.playerIds).toEqual(SQUAD);
  });
});

describe('picksSchema', () => {
  it('rejects an incomplete squad', () => {
    const result = picksSchema.safeParse({ picks: buildPicks([1, 2]), subs: [] });

    expect(result.success).toBe(false);
  });
});

describe('mapOwnership', () => {
  it('separates owned, locked and free players', () => {
    const ownership = mapOwnership({
      element_status: [
        { element: 1, owner: 10, status: 'o' },
        { element: 2, owner: null, status: 'l' },
        { element: 3, owner: null, status: 'a' },
      ],
    });

    expect(ownership).toEqual({
      ownerByPlayerId: new Map([[1, 10]]),
      lockedPlayerIds: new Set([2]),
    });
  });
});

describe('mapTransactions', () => {
  const claim = {
    id: 1,
    event: 2,
    entry: 10,
    element_in: 3,
    element_out: 4,
    kind: 'w',
    index: 1,
    priority: 1,
    added: '2026-08-27T12:00:00.000Z',
  };

  it.each([
    ['a', 'accepted'],
    ['di', 'inPlayerUnavailable'],
    ['do', 'outPlayerUnavailable'],
    ['dx', 'denied'],
  ])('maps result %s to %s', (result, expectedOutcome) => {
    const [transaction] = mapTransactions({ transactions: [{ ...claim, result }] });

    expect(transaction?.outcome).toBe(expectedOutcome);
  });
});

describe('mapTrades', () => {
  const trade = {
    event: 4,
    offered_entry: 10,
    received_entry: 20,
    response_time: null,
    tradeitem_set: [{ element_in: 3, element_out: 4 }],
  };

  it('keeps processed trades only', () => {
    const trades = mapTrades({
      trades: [
        { ...trade, id: 1, state: 'p' },
        { ...trade, id: 2, state: 'a' },
      ],
    });

    expect(trades).toMatchObject([{ id: 1, items: [{ inPlayerId: 3, outPlayerId: 4 }] }]);
  });
});
