import type { z } from 'zod';
import type { WatchedPlayer } from '../../services/devices/watchlistService.js';
import type { watchItemSchema } from '../contracts/watchlist.js';
import { presentPlayerSummary } from './playerSummary.js';

export function presentWatchItem(watchedPlayer: WatchedPlayer): z.output<typeof watchItemSchema> {
  const { item, player, season, leagueSnapshot } = watchedPlayer;
  const { league, ownership } = leagueSnapshot;
  const ownerEntryId = ownership.ownerByPlayerId.get(player.id) ?? null;
  return {
    leagueId: item.leagueId,
    playerId: item.playerId,
    player: presentPlayerSummary(season, player, false),
    lastOwnerEntryId: ownerEntryId,
    ownerTeamName: league.entries.find(entry => entry.entryId === ownerEntryId)?.teamName ?? null,
    isLocked: ownership.lockedPlayerIds.has(player.id),
    createdAt: item.createdAt,
  };
}
