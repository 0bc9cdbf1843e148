import type { GameReport } from '../../domain/ingestion/gameStatus.js';
import type { FeedGame } from '../schemas/game.js';

export function mapGameReport(game: FeedGame): GameReport {
  return {
    currentGameweek: game.current_event,
    isCurrentGameweekFinished: game.current_event_finished ?? false,
    nextGameweek: game.next_event,
    isProcessingWaivers: game.processing_status === 'w',
    isProcessingDeadline: game.processing_status === 'r',
    isWaiverFlagSet: game.waivers_processed ?? false,
  };
}
