import { useState } from 'react';
import type { Matchup } from '@data/api/types';
import { ResourceView } from '@ui/shared/components/feedback/ResourceView';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/components/feedback/Skeleton';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import type { Resource } from '@ui/shared/hooks/useResource';
import { TOUCH_TARGET_SIZE } from '@ui/shared/theme/tokens';
import { MatchupContent, type MatchupSection } from './MatchupContent';
import { SeasonPlaceholder } from './SeasonMessages';

function hasLineup({ seasonPhase, team }: Matchup): boolean {
  return seasonPhase === 'inSeason' || team.players.length > 0;
}

export function MatchupBody({ resource }: { resource: Resource<Matchup> }) {
  // Held here, so that the section stays selected while another gameweek loads.
  const [section, setSection] = useState<MatchupSection>('lineups');

  if (resource.status === 'ready' && hasLineup(resource.data)) {
    return (
      <MatchupContent
        key={resource.data.gameweek}
        resource={resource}
        section={section}
        onChangeSection={setSection}
      />
    );
  }

  return (
    <ScrollBody resource={resource}>
      <ResourceView resource={resource} skeleton={<MatchupSkeleton />}>
        {matchup => <SeasonPlaceholder matchup={matchup} />}
      </ResourceView>
    </ScrollBody>
  );
}

function MatchupSkeleton() {
  return (
    <>
      <SkeletonBlock height={168} radius="hero" />
      <SkeletonBlock height={TOUCH_TARGET_SIZE} radius="control" />
      <SkeletonRows rowCount={8} />
    </>
  );
}
