import { useStore } from 'zustand';
import type { TeamLink } from '@data/stores/teamLinksStore';
import { useDataLayer } from './useDataLayer';

export function useTeamLinks(): TeamLink[] {
  return useStore(useDataLayer().stores.teamLinks, state => state.teamLinks);
}
