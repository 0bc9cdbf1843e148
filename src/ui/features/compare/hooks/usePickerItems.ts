import type { ListedPlayer, PlayerList } from '@data/api/types';
import { filterByName } from '@domain/playerSearch';
import { getSegmentEdges, type SegmentEdges } from '@ui/shared/components/layout/CardSegment';
import { hasForecast, sortByMetric } from '@ui/shared/format/playerMetrics';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource, type Resource } from '@ui/shared/hooks/useResource';
import type { StackRoutes } from '@ui/shared/navigation/routes';

type KeptPlayer = StackRoutes['PlayerPicker']['keptPlayer'];
type Source = 'squad' | 'freeAgents';

export type PickerItem =
  | { type: 'heading'; key: Source; resource: Resource<PlayerList> }
  | { type: 'player'; key: string; player: ListedPlayer; edges: SegmentEdges };

/** Players in the position of `keptPlayer`; with a search, matches from every position. */
function listCandidates(players: ListedPlayer[], keptPlayer: KeptPlayer, searchText: string) {
  const others = players.filter(player => player.id !== keptPlayer.id);
  const candidates =
    searchText.trim() === ''
      ? others.filter(player => player.position === keptPlayer.position)
      : filterByName(others, searchText);
  return sortByMetric(candidates, candidates.some(hasForecast) ? 'projected' : 'points');
}

export function usePickerItems(keptPlayer: KeptPlayer, searchText: string) {
  const { queries } = useDataLayer();
  const team = useActiveTeam();
  const squad = useResource(queries.getSquad(team));
  const freeAgents = useResource(queries.listPlayers(team));

  function buildSection(source: Source, resource: Resource<PlayerList>): PickerItem[] {
    const heading: PickerItem = { type: 'heading', key: source, resource };
    if (resource.status !== 'ready') {
      return [heading];
    }
    const candidates = listCandidates(resource.data.players, keptPlayer, searchText);
    const rows = candidates.map((player, index): PickerItem => ({
      type: 'player',
      key: `${source}-${player.id}`,
      player,
      edges: getSegmentEdges(index, candidates.length),
    }));
    return rows.length > 0 ? [heading, ...rows] : [];
  }

  return {
    items: [...buildSection('squad', squad), ...buildSection('freeAgents', freeAgents)],
    freshness: freeAgents.status === 'ready' ? freeAgents.freshness : null,
  };
}
