import { useStore } from 'zustand';
import { selectActiveTeam, type TeamLink } from '@data/stores/teamLinksStore';
import { useDataLayer } from './useDataLayer';

/** For screens that the navigator registers only while a team is connected. */
export function useActiveTeam(): TeamLink {
  const team = useStore(useDataLayer().stores.teamLinks, selectActiveTeam);
  if (!team) {
    throw new Error('useActiveTeam was called while no team is connected');
  }
  return team;
}
