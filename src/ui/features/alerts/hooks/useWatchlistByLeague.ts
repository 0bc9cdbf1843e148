import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { TeamLink } from '@data/stores/teamLinksStore';
import type { WatchItem } from '@data/stores/watchlistStore';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useTeamLinks } from '@ui/shared/hooks/useTeamLinks';

/** One entry per league, with the team that represents it. The active team comes first. */
export function useWatchlistByLeague(): { team: TeamLink; items: WatchItem[] }[] {
  const { stores, profile } = useDataLayer();
  const items = useStore(stores.watchlist, state => state.items);
  const teams = [useActiveTeam(), ...useTeamLinks()].filter(team => !team.isExpired);

  // Owners and injury flags change on the server without any edit by the user.
  useFocusEffect(useCallback(() => void profile.synchronize(), [profile]));

  return teams
    .filter((team, index) => teams.findIndex(other => other.leagueId === team.leagueId) === index)
    .map(team => ({ team, items: items.filter(item => item.leagueId === team.leagueId) }));
}
