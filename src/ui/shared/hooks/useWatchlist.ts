import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import type { ListedPlayer, PlayerDetail } from '@data/api/types';
import type { LeagueKey } from '@data/stores/teamLinksStore';
import { isSameWatchItem } from '@data/stores/watchlistStore';
import { useDataLayer } from './useDataLayer';

export function useWatchlist({ leagueId, season }: LeagueKey) {
  const { stores, profile } = useDataLayer();
  const items = useStore(stores.watchlist, state => state.items);

  const watchedPlayerIds = useMemo(
    () => new Set(items.filter(item => item.leagueId === leagueId).map(item => item.playerId)),
    [items, leagueId],
  );

  const toggleWatch = useCallback(
    (player: ListedPlayer | PlayerDetail) => {
      const key = { leagueId, playerId: player.id };
      if (stores.watchlist.getState().items.some(item => isSameWatchItem(item, key))) {
        profile.removeWatchItem(key);
        return;
      }
      const owner = 'owner' in player ? player.owner : null;
      const ownerTeamName = owner?.teamName ?? null;
      profile.addWatchItem({ ...key, player, ownerTeamName, isLocked: player.isLocked }, season);
    },
    [leagueId, profile, season, stores],
  );

  return { watchedPlayerIds, toggleWatch };
}
