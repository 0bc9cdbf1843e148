import { useState } from 'react';
import { useStore } from 'zustand';
import { getTeamId, isSameTeam, type TeamLink } from '@data/stores/teamLinksStore';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useTeamLinks } from '@ui/shared/hooks/useTeamLinks';

/** The teams of a sign-in that exceeded the limit. The connected ones start selected. */
export function useTeamChoice() {
  const { stores, profile } = useDataLayer();
  const teamLinks = useTeamLinks();
  const overflowTeams = useStore(stores.session, state => state.overflowTeamLinks);
  const [selectionById, setSelectionById] = useState<Partial<Record<string, boolean>>>({});

  const connectedTeams = teamLinks.filter(
    link => !overflowTeams.some(team => isSameTeam(team, link)),
  );
  const options = [...connectedTeams, ...overflowTeams].map(team => ({
    team,
    isSelected: selectionById[getTeamId(team)] ?? connectedTeams.includes(team),
  }));
  const selectedTeams = options.filter(option => option.isSelected).map(option => option.team);

  return {
    options,
    selectedCount: selectedTeams.length,
    setSelected: (team: TeamLink, isSelected: boolean) =>
      setSelectionById({ ...selectionById, [getTeamId(team)]: isSelected }),
    saveChoice: () => profile.resolveTeamOverflow(selectedTeams),
  };
}
