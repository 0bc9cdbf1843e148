import type { WaiversProcessedEvent } from '../feedEvents.js';
import type { GameStatus } from '../season.js';

/** The game's status as the feed gives it. */
export interface GameReport extends Omit<GameStatus, 'waiverPhase'> {
  isProcessingWaivers: boolean;
  isProcessingDeadline: boolean;
  /** Means that the waivers of `nextGameweek` are processed, except just after a deadline. */
  isWaiverFlagSet: boolean;
}

interface ResolvedStatus {
  status: GameStatus;
  isWaiverFlagStale: boolean;
}

/** The flag stays set for some minutes after the gameweek advances, and is stale until it clears. */
function hasStaleWaiverFlag(report: GameReport, previous?: ResolvedStatus): boolean {
  if (!report.isWaiverFlagSet || report.isProcessingWaivers || report.isCurrentGameweekFinished) {
    return false;
  }
  if (!previous) {
    return report.isProcessingDeadline;
  }
  return (
    previous.isWaiverFlagStale ||
    previous.status.currentGameweek !== report.currentGameweek ||
    (report.isProcessingDeadline && previous.status.waiverPhase !== 'processed')
  );
}

function getWaiverPhase(report: GameReport, isFlagStale: boolean): GameStatus['waiverPhase'] {
  if (report.isProcessingWaivers) {
    return 'processing';
  }
  return report.isWaiverFlagSet && !isFlagStale ? 'processed' : 'open';
}

export function resolveGameStatus(report: GameReport, previous?: ResolvedStatus): ResolvedStatus {
  const { currentGameweek, isCurrentGameweekFinished, nextGameweek } = report;
  const isWaiverFlagStale = hasStaleWaiverFlag(report, previous);
  const waiverPhase = getWaiverPhase(report, isWaiverFlagStale);
  return {
    status: { currentGameweek, isCurrentGameweekFinished, nextGameweek, waiverPhase },
    isWaiverFlagStale,
  };
}

export function isOlderStatus(status: GameStatus, stored: GameStatus): boolean {
  if (status.currentGameweek !== stored.currentGameweek) {
    return (status.currentGameweek ?? 0) < (stored.currentGameweek ?? 0);
  }
  return (
    (stored.isCurrentGameweekFinished && !status.isCurrentGameweekFinished) ||
    (stored.waiverPhase === 'processed' && status.waiverPhase !== 'processed')
  );
}

export function detectWaiversProcessed(
  previous: GameStatus,
  { waiverPhase, nextGameweek }: GameStatus,
): WaiversProcessedEvent[] {
  const wasProcessed =
    previous.waiverPhase === 'processed' && previous.nextGameweek === nextGameweek;
  if (waiverPhase !== 'processed' || nextGameweek === null || wasProcessed) {
    return [];
  }
  return [{ type: 'waiversProcessed', gameweek: nextGameweek }];
}
