import { sortBy, uniqBy } from 'es-toolkit';
import type { Transaction } from '../league.js';

export const CLAIM_RESULTS = ['success', 'lost', 'invalid'] as const;
export const INVALID_REASONS = [
  'alreadyWon',
  'outPlayerAlreadyDropped',
  'playerUnavailable',
] as const;

interface ClaimResolution {
  result: (typeof CLAIM_RESULTS)[number];
  beatenBy: number | null;
  invalidReason: (typeof INVALID_REASONS)[number] | null;
}

export interface WaiverClaim extends ClaimResolution {
  id: number;
  entryId: number;
  inPlayerId: number;
  outPlayerId: number;
  priority: number;
}

export interface ContestedPick {
  playerId: number;
  winner: WaiverClaim;
  /** One claim per rival manager, beaten managers first. */
  rivals: WaiverClaim[];
}

function resolveClaim(claim: Transaction, winnerEntryId: number | undefined): ClaimResolution {
  if (claim.outcome === 'accepted') {
    return { result: 'success', beatenBy: null, invalidReason: null };
  }
  // The incoming player was still free at this claim's turn, so a later winner beat nobody.
  if (claim.outcome === 'outPlayerUnavailable') {
    return { result: 'invalid', beatenBy: null, invalidReason: 'outPlayerAlreadyDropped' };
  }
  if (claim.outcome === 'denied' || winnerEntryId === undefined) {
    return { result: 'invalid', beatenBy: null, invalidReason: 'playerUnavailable' };
  }
  if (winnerEntryId === claim.entryId) {
    return { result: 'invalid', beatenBy: null, invalidReason: 'alreadyWon' };
  }
  return { result: 'lost', beatenBy: winnerEntryId, invalidReason: null };
}

/** Returns the waiver claims for `gameweek` in processing order. */
export function resolveClaims(
  transactions: readonly Transaction[],
  gameweek: number,
): WaiverClaim[] {
  const claims = transactions.filter(
    transaction => transaction.kind === 'waiver' && transaction.gameweek === gameweek,
  );
  const winnerByPlayerId = new Map(
    claims
      .filter(claim => claim.outcome === 'accepted')
      .map(claim => [claim.inPlayerId, claim.entryId]),
  );
  return sortBy(claims, ['processingIndex']).map(claim => ({
    id: claim.id,
    entryId: claim.entryId,
    inPlayerId: claim.inPlayerId,
    outPlayerId: claim.outPlayerId,
    priority: claim.priority ?? 1,
    ...resolveClaim(claim, winnerByPlayerId.get(claim.inPlayerId)),
  }));
}

function findRivalClaims(winner: WaiverClaim, claims: WaiverClaim[]): WaiverClaim[] {
  const rivalClaims = claims.filter(
    claim => claim.inPlayerId === winner.inPlayerId && claim.entryId !== winner.entryId,
  );
  const lostClaimsFirst = sortBy(rivalClaims, [claim => claim.result !== 'lost']);
  return uniqBy(lostClaimsFirst, claim => claim.entryId);
}

/** Returns the won players whom another manager also claimed, the most claimed first. */
export function findContestedPicks(claims: WaiverClaim[]): ContestedPick[] {
  return claims
    .filter(claim => claim.result === 'success')
    .map(winner => ({
      playerId: winner.inPlayerId,
      winner,
      rivals: findRivalClaims(winner, claims),
    }))
    .filter(pick => pick.rivals.length > 0)
    .sort((first, second) => second.rivals.length - first.rivals.length);
}
