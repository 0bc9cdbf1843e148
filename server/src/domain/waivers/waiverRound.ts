import { sortBy } from 'es-toolkit';
import type { LeagueWithGameweeks, Trade, Transaction } from '../league.js';
import type { GameweekProgress } from '../scoring/gameweekProgress.js';
import type { GameStatus, Gameweek } from '../season.js';
import {
  findContestedPicks,
  resolveClaims,
  type ContestedPick,
  type WaiverClaim,
} from './claims.js';
import { computeWaiverImpacts, type ManagerImpact } from './impact.js';
import { getRoundState, type RoundState } from './roundState.js';

interface ImpactSummary {
  impactGameweek: number | null;
  isImpactFinal: boolean;
  impacts: ManagerImpact[];
}

export interface WaiverRound extends ImpactSummary {
  gameweek: Gameweek;
  state: RoundState;
  isFreeAgencyOpen: boolean;
  claims: WaiverClaim[];
  contestedPicks: ContestedPick[];
  signings: Transaction[];
  trades: Trade[];
}

function summarizeImpact(
  transactions: readonly Transaction[],
  progress: GameweekProgress,
): ImpactSummary {
  if (!progress.hasStarted) {
    return { impactGameweek: null, isImpactFinal: false, impacts: [] };
  }
  return {
    impactGameweek: progress.gameweek,
    isImpactFinal: progress.fixtures.every(fixture => fixture.state === 'finished'),
    impacts: computeWaiverImpacts(transactions, progress),
  };
}

/** A league's moves for `gameweek`, with the impact of the previous gameweek's moves. */
export function buildWaiverRound(
  status: GameStatus,
  leagueSnapshot: LeagueWithGameweeks,
  gameweek: Gameweek,
  previousProgress: GameweekProgress,
): WaiverRound {
  const transactions = leagueSnapshot.transactions ?? [];
  const state = getRoundState(status, leagueSnapshot, gameweek.id);
  const claims = state === 'processed' ? resolveClaims(transactions, gameweek.id) : [];
  const signings = transactions.filter(
    move =>
      move.gameweek === gameweek.id && move.kind === 'freeAgent' && move.outcome === 'accepted',
  );
  return {
    gameweek,
    state,
    isFreeAgencyOpen: state === 'processed' && gameweek.id === status.nextGameweek,
    claims,
    contestedPicks: findContestedPicks(claims),
    signings: sortBy(signings, ['submittedAt']),
    trades: leagueSnapshot.trades.filter(trade => trade.gameweek === gameweek.id),
    ...summarizeImpact(transactions, previousProgress),
  };
}
