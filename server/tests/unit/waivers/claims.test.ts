import { describe, expect, it } from 'vitest';
import type { Transaction } from '../../../src/domain/league.js';
import { findContestedPicks, resolveClaims } from '../../../src/domain/waivers/claims.js';
import { buildTransaction } from '../../support/leagueBuilders.js';

const GAMEWEEK = 2;

/** Resolves claims on one player, given in processing order. */
function resolveRound(...claims: Partial<Transaction>[]) {
  const transactions = claims.map((claim, index) =>
    buildTransaction({ id: index + 1, gameweek: GAMEWEEK, processingIndex: index + 1, ...claim }),
  );
  return resolveClaims(transactions, GAMEWEEK);
}

describe('resolveClaims', () => {
  it('names the manager who won the player in a lost claim', () => {
    const [, claim] = resolveRound({ entryId: 1 }, { entryId: 2, outcome: 'inPlayerUnavailable' });

    expect(claim).toMatchObject({ result: 'lost', beatenBy: 1 });
  });

  it("marks a manager's repeated claim on a player he won as invalid", () => {
    const [, claim] = resolveRound({ entryId: 1 }, { entryId: 1, outcome: 'inPlayerUnavailable' });

    expect(claim).toMatchObject({ result: 'invalid', beatenBy: null, invalidReason: 'alreadyWon' });
  });

  it('does not count a later winner as beating a claim whose outgoing player had left', () => {
    const [claim] = resolveRound({ entryId: 1, outcome: 'outPlayerUnavailable' }, { entryId: 2 });

    expect(claim).toMatchObject({
      result: 'invalid',
      beatenBy: null,
      invalidReason: 'outPlayerAlreadyDropped',
    });
  });

  it('marks a denied claim on a player whom nobody won as invalid', () => {
    const [claim] = resolveRound({ outcome: 'inPlayerUnavailable' });

    expect(claim).toMatchObject({ result: 'invalid', invalidReason: 'playerUnavailable' });
  });

  it('orders claims by processing index', () => {
    const claims = resolveRound({ id: 7, processingIndex: 2 }, { id: 8, processingIndex: 1 });

    expect(claims.map(claim => claim.id)).toEqual([8, 7]);
  });

  it('omits free-agent signings', () => {
    expect(resolveRound({ kind: 'freeAgent' })).toEqual([]);
  });

  it('omits the claims of other gameweeks', () => {
    expect(resolveRound({ gameweek: GAMEWEEK + 1 })).toEqual([]);
  });
});

describe('findContestedPicks', () => {
  it('groups the winner with the beaten manager', () => {
    const claims = resolveRound({ entryId: 1 }, { entryId: 2, outcome: 'inPlayerUnavailable' });

    expect(findContestedPicks(claims)).toMatchObject([
      { winner: { entryId: 1 }, rivals: [{ entryId: 2, beatenBy: 1 }] },
    ]);
  });

  it("ignores one manager's repeated claims", () => {
    const claims = resolveRound({ entryId: 1 }, { entryId: 1, outcome: 'inPlayerUnavailable' });

    expect(findContestedPicks(claims)).toEqual([]);
  });

  it('ignores a player whom nobody won', () => {
    const claims = resolveRound(
      { entryId: 1, outcome: 'outPlayerUnavailable' },
      { entryId: 2, outcome: 'outPlayerUnavailable' },
    );

    expect(findContestedPicks(claims)).toEqual([]);
  });

  it('lists a rival with an invalid and a lost claim once, as beaten', () => {
    const claims = resolveRound(
      { entryId: 2, outcome: 'outPlayerUnavailable' },
      { entryId: 1 },
      { entryId: 2, outcome: 'inPlayerUnavailable' },
    );

    expect(findContestedPicks(claims)[0]?.rivals).toMatchObject([{ entryId: 2, result: 'lost' }]);
  });

  it('lists a rival whose only claim was invalid with its reason', () => {
    const claims = resolveRound({ entryId: 2, outcome: 'outPlayerUnavailable' }, { entryId: 1 });

    expect(findContestedPicks(claims)[0]?.rivals).toMatchObject([
      { entryId: 2, invalidReason: 'outPlayerAlreadyDropped' },
    ]);
  });
});
