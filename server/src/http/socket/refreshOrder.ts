import { partition, sortBy } from 'es-toolkit';
import type { SeasonSnapshot } from '../../domain/season.js';

/** What a subscription was last sent. Empty until its first refresh. */
export interface SentMatchup {
  leagueId?: number;
  gameweek?: number;
  players?: { id: number; points: number }[];
}

/** New points go before a new match clock. A league's teams are adjacent, to share its view. */
export function sortByUrgency<Item extends SentMatchup>(
  items: Item[],
  gameweekStats: SeasonSnapshot['gameweekStats'],
): Item[] {
  function hasNewPoints({ gameweek = 0, players = [] }: SentMatchup): boolean {
    const playerStats = gameweekStats.get(gameweek)?.playerStats;
    return players.some(({ id, points }) => points !== (playerStats?.get(id)?.points ?? 0));
  }

  const itemsByLeague = sortBy(items, [({ leagueId = 0 }) => leagueId]);
  return partition(itemsByLeague, hasNewPoints).flat();
}
