import { useTranslation } from 'react-i18next';
import type { ForecastSample, Matchup } from '@data/api/types';
import { MessageView } from '@ui/shared/components/feedback/MessageView';
import { ResourceView } from '@ui/shared/components/feedback/ResourceView';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/components/feedback/Skeleton';
import { ListCard } from '@ui/shared/components/layout/Card';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';
import { ForecastChart } from './ForecastChart';
import { PendingPointsCard } from './PendingPointsCard';
import { PointsChangeRow } from './PointsChangeRow';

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
  const { team, opponent, season, gameweek } = matchup;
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
          {items.length === 0 ? (
            <MessageView
              glyph="timeline-clock-outline"
              title={t('timeline.emptyTitle')}
              message={t('timeline.emptyMessage')}
            />
          ) : (
            <ListCard>
              {items.map(item => {
                const side = item.entryId === opponent?.entryId ? opponent : team;
                return (
                  <PointsChangeRow
                    key={item.id}
                    teamName={side.teamName}
                    tone={side === team ? 'primary' : 'opponent'}
                    onSelectPlayer={onSelectPlayer}
                    {...item}
                  />
                );
              })}
            </ListCard>
          )}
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
