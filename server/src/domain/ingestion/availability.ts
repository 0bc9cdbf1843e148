import type { AvailabilityChangedEvent } from '../feedEvents.js';
import type { Player } from '../season.js';

const FULL_CHANCE = 100;

function hasAvailabilityChanged(previous: Player, player: Player): boolean {
  return (
    previous.status !== player.status ||
    (previous.chanceOfPlaying ?? FULL_CHANCE) !== (player.chanceOfPlaying ?? FULL_CHANCE)
  );
}

/** A player's first appearance and a change of wording alone raise nothing. */
export function detectAvailabilityChanges(
  previousPlayers: ReadonlyMap<number, Player>,
  players: readonly Player[],
): AvailabilityChangedEvent[] {
  const changes = players.flatMap(player => {
    const previous = previousPlayers.get(player.id);
    if (!previous || !hasAvailabilityChanged(previous, player)) {
      return [];
    }
    return {
      playerId: player.id,
      previousStatus: previous.status,
      previousChanceOfPlaying: previous.chanceOfPlaying,
      status: player.status,
      chanceOfPlaying: player.chanceOfPlaying,
      news: player.news,
    };
  });
  return changes.length > 0 ? [{ type: 'availabilityChanged', changes }] : [];
}
