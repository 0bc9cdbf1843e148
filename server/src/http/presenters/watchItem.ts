import type { z } from 'zod';
import { indexWaiverGains } from '../../domain/matchup/waiverGains.js';
import type { WatchedPlayer } from '../../services/devices/watchlistService.js';
import type { watchItemSchema } from '../contracts/watchlist.js';
import { presentPlayerSummary } from './playerSummary.js';

export function presentWatchItem(watchedPlayer: WatchedPlayer): z.output<typeof watchItemSchema> {
  const { item, player, season, leagueSnapshot } = watchedPlayer;
  const { league, ownership, transactions, processedWaiverGameweek } = leagueSnapshot;
  const ownerEntryId = ownership.ownerByPlayerId.get(player.id) ?? null;
  const waiverGains = indexWaiverGains(transactions, processedWaiverGameweek ?? 0);
  return {
    leagueId: item.leagueId,
    playerId: item.playerId,
    player: presentPlayerSummary(season, player, waiverGains.get(player.id) === ownerEntryId),
    lastOwnerEntryId: ownerEntryId,
    ownerTeamName: league.entries.find(entry => entry.entryId === ownerEntryId)?.teamName ?? null,
    isLocked: ownership.lockedPlayerIds.has(player.id),
    createdAt: item.createdAt,
  };
}
