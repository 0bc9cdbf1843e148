import { groupBy, sortBy, sumBy } from 'es-toolkit';
import type { Substitution, Transaction } from '../league.js';
import { isAbsent } from '../scoring/autoSubs.js';
import type { GameweekProgress } from '../scoring/gameweekProgress.js';
import { sortByExecutionOrder } from './executionOrder.js';

interface ScoredMove extends Substitution {
  inPoints: number;
  outPoints: number;
  /** The dropped player's fixtures are over and he had no minutes. */
  isOutPlayerAbsent: boolean;
}

export interface ManagerImpact {
  entryId: number;
  /** Points added minus points dropped; null if a dropped player did not play. */
  impact: number | null;
  moves: ScoredMove[];
}

/** A player added and dropped again before the deadline changed nothing, so his two moves merge. */
function mergeChainedMoves(transactions: Transaction[]): Substitution[] {
  const outPlayerIdByInPlayerId = new Map<number, number>();
  for (const { inPlayerId, outPlayerId } of sortByExecutionOrder(transactions)) {
    const originalPlayerId = outPlayerIdByInPlayerId.get(outPlayerId) ?? outPlayerId;
    outPlayerIdByInPlayerId.delete(outPlayerId);
    outPlayerIdByInPlayerId.set(inPlayerId, originalPlayerId);
  }
  return [...outPlayerIdByInPlayerId]
    .map(([inPlayerId, outPlayerId]) => ({ inPlayerId, outPlayerId }))
    .filter(move => move.inPlayerId !== move.outPlayerId);
}

function scoreMove(move: Substitution, progress: GameweekProgress): ScoredMove {
  const outPlayer = progress.getPlayerProgress(move.outPlayerId);
  return {
    inPoints: progress.getPlayerProgress(move.inPlayerId).points,
    outPoints: outPlayer.points,
    isOutPlayerAbsent: isAbsent(outPlayer),
    ...move,
  };
}

/** Scores each manager's waiver and free-agent moves for `progress.gameweek`, best first. */
export function computeWaiverImpacts(
  transactions: readonly Transaction[],
  progress: GameweekProgress,
): ManagerImpact[] {
  const accepted = transactions.filter(
    ({ gameweek, outcome }) => gameweek === progress.gameweek && outcome === 'accepted',
  );
  const impacts = Object.entries(groupBy(accepted, transaction => transaction.entryId)).map(
    ([entryId, entryTransactions]) => {
      const moves = mergeChainedMoves(entryTransactions).map(move => scoreMove(move, progress));
      const isComparable = moves.every(move => !move.isOutPlayerAbsent);
      const impact = isComparable ? sumBy(moves, move => move.inPoints - move.outPoints) : null;
      return { entryId: Number(entryId), impact, moves };
    },
  );
  return sortBy(
    impacts.filter(({ moves }) => moves.length > 0),
    [({ impact }) => (impact === null ? Infinity : -impact)],
  );
}
