import type { AvailabilityChangedEvent } from '../feedEvents.js';
import type { Player } from '../season.js';
import { OLDER_RESPONSE_TIMEOUT_MS } from './cadence.js';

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

function getLatestNewsTime(players: readonly Player[]): number {
  return Math.max(
    0,
    ...players.map(({ newsAddedAt }) => (newsAddedAt ? Date.parse(newsAddedAt) : 0)),
  );
}

/** A response that lacks recent stored news comes from a cache, and would report a false recovery. */
export function lacksRecentNews(
  players: readonly Player[],
  storedPlayers: readonly Player[],
  now: Date,
): boolean {
  const storedNewsTime = getLatestNewsTime(storedPlayers);
  const isRecent = now.getTime() - storedNewsTime < OLDER_RESPONSE_TIMEOUT_MS;
  return isRecent && getLatestNewsTime(players) < storedNewsTime;
}
