import { describe, expect, it } from 'vitest';
import { indexWaiverGains } from '../../../src/domain/matchup/waiverGains.js';
import { buildTransaction } from '../../support/leagueBuilders.js';

describe('indexWaiverGains', () => {
  it("holds only the gameweek's successful claims", () => {
    const transactions = [
      buildTransaction({ gameweek: 2, inPlayerId: 901, entryId: 7 }),
      buildTransaction({ gameweek: 2, inPlayerId: 901, outcome: 'inPlayerUnavailable' }),
      buildTransaction({ gameweek: 2, inPlayerId: 902, kind: 'freeAgent' }),
      buildTransaction({ gameweek: 1, inPlayerId: 903 }),
    ];

    expect(indexWaiverGains(transactions, 2)).toEqual(new Map([[901, 7]]));
  });

  it('is empty when the transactions are unavailable', () => {
    expect(indexWaiverGains(null, 2).size).toBe(0);
  });
});
