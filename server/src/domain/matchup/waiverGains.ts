import type { LeagueWithGameweeks } from '../league.js';

/** The entry id that won each player in the waivers for `gameweek`, by player id. */
export function indexWaiverGains(
  transactions: LeagueWithGameweeks['transactions'],
  gameweek: number,
): ReadonlyMap<number, number> {
  const acceptedClaims = (transactions ?? []).filter(
    claim => claim.gameweek === gameweek && claim.kind === 'waiver' && claim.outcome === 'accepted',
  );
  return new Map(acceptedClaims.map(claim => [claim.inPlayerId, claim.entryId]));
}
