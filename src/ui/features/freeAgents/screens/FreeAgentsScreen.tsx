import { useState } from 'react';
import { ResourceFallback } from '@ui/shared/components/feedback/ResourceView';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/components/feedback/Skeleton';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';
import { TOUCH_TARGET_SIZE } from '@ui/shared/theme/tokens';
import { CompareTray } from '../components/CompareTray';
import { FreeAgentList } from '../components/FreeAgentList';
import { FreeAgentsToolbar, type FreeAgentFilter } from '../components/FreeAgentsToolbar';
import { useSelectionMode } from '../hooks/useSelectionMode';

const NO_FILTER: FreeAgentFilter = { position: null, searchText: null };

export function FreeAgentsScreen() {
  const { queries } = useDataLayer();
  const team = useActiveTeam();
  const resource = useResource(queries.listPlayers(team));
  const freeAgents = resource.status === 'ready' ? resource.data.players : [];
  const selection = useSelectionMode(team.leagueId, freeAgents);
  const [filter, setFilter] = useState(NO_FILTER);

  return (
    <ScreenFrame>
      <FreeAgentsToolbar filter={filter} selection={selection} onChangeFilter={setFilter} />
      {resource.status === 'ready' ? (
        <FreeAgentList
          key={team.leagueId}
          resource={resource}
          filter={filter}
          selection={selection}
          onClearFilter={() => setFilter(NO_FILTER)}
        />
      ) : (
        <ScrollBody resource={resource}>
          <ResourceFallback resource={resource} skeleton={<FreeAgentsSkeleton />} />
        </ScrollBody>
      )}
      {selection.isActive && (
        <CompareTray
          selectedPlayer={selection.selectedPlayer}
          onCancel={selection.cancelSelection}
        />
      )}
    </ScreenFrame>
  );
}

function FreeAgentsSkeleton() {
  return (
    <>
      <SkeletonBlock height={TOUCH_TARGET_SIZE} radius="control" />
      <SkeletonRows rowCount={10} />
    </>
  );
}
