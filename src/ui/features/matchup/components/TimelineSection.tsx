import { useTranslation } from 'react-i18next';
import type { ForecastSample, Matchup } from '@data/api/types';
import { ResourceView } from '@ui/shared/components/feedback/ResourceView';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/components/feedback/Skeleton';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';
import { ForecastChart } from './ForecastChart';
import { PendingPointsCard } from './PendingPointsCard';
import { PointsChangeList } from './PointsChangeList';

/** Ends the chart on the figure that the score card shows; empty unless the matchup is in progress. */
function getCurrentSamples({
  state,
  updatedAt,
  winChance,
  team: { projectedScore },
}: Matchup): ForecastSample[] {
  if (state !== 'live' || projectedScore === null) {
    return [];
  }
  return [{ seenAt: updatedAt, winPercent: winChance?.win ?? null, projectedScore }];
}

interface TimelineSectionProps {
  matchup: Matchup;
  isCurrent: boolean;
  isOwnTeam: boolean;
  onSelectPlayer: (playerId: number) => void;
}

export function TimelineSection({
  matchup,
  isCurrent,
  isOwnTeam,
  onSelectPlayer,
}: TimelineSectionProps) {
  const { t } = useTranslation('matchup');
  const { queries } = useDataLayer();
  const { team, season, gameweek } = matchup;
  const timeline = useResource(queries.getTimeline({ entryId: team.entryId, season }, gameweek));
  const chanceTitle = isOwnTeam
    ? t('timeline.ownChance')
    : t('timeline.teamChance', { teamName: team.teamName });

  return (
    <ResourceView resource={timeline} hasFreshnessNotice={false} skeleton={<TimelineSkeleton />}>
      {({ items, forecastSamples }) => (
        <>
          <ForecastChart
            samples={[...forecastSamples, ...getCurrentSamples(matchup)]}
            chanceTitle={chanceTitle}
            isLive={isCurrent && matchup.state === 'live'}
          />
          <PendingPointsCard matchup={matchup} onSelectPlayer={onSelectPlayer} />
          <PointsChangeList items={items} matchup={matchup} onSelectPlayer={onSelectPlayer} />
        </>
      )}
    </ResourceView>
  );
}

function TimelineSkeleton() {
  return (
    <>
      <SkeletonBlock height={150} radius="card" />
      <SkeletonRows rowCount={6} />
    </>
  );
}
