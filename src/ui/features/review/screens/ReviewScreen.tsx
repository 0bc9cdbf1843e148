import { useTranslation } from 'react-i18next';
import { Button } from '@ui/shared/components/controls/Button';
import { GlyphButton } from '@ui/shared/components/controls/GlyphButton';
import { ResourceView } from '@ui/shared/components/feedback/ResourceView';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/components/feedback/Skeleton';
import { LeagueScores } from '@ui/shared/components/football/LeagueScores';
import { LeagueTable } from '@ui/shared/components/football/LeagueTable';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import { isOutdated } from '@ui/shared/format/freshness';
import { clearFlag } from '@ui/shared/format/players';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { useOpenPlayer } from '@ui/shared/navigation/useOpenPlayer';
import { useOpenTeamMatchup } from '@ui/shared/navigation/useOpenTeamMatchup';
import { AutoSubsCard } from '../components/AutoSubsCard';
import { ResultCard } from '../components/ResultCard';
import { SummaryTiles } from '../components/SummaryTiles';
import { TopScorerCard } from '../components/TopScorerCard';
import { useShareReview } from '../hooks/useShareReview';

export function ReviewScreen({ route }: StackRouteProps<'Review'>) {
  const { t } = useTranslation('review');
  const { queries } = useDataLayer();
  const { entryId, gameweek } = route.params;
  const activeTeam = useActiveTeam();
  const resource = useResource(queries.getReview({ entryId, season: activeTeam.season }, gameweek));
  const openPlayer = useOpenPlayer();
  const openTeamMatchup = useOpenTeamMatchup(gameweek);
  const shareReview = useShareReview();

  return (
    <ScreenFrame>
      <StackHeader
        title={t('title', { gameweek })}
        trailing={
          resource.status === 'ready' && (
            <GlyphButton
              glyph="export-variant"
              aria-label={t('shareShort')}
              onPress={() => shareReview(resource.data)}
            />
          )
        }
      />
      <ScrollBody resource={resource}>
        <ResourceView resource={resource} skeleton={<ReviewSkeleton />}>
          {(review, freshness) => (
            <>
              <ResultCard
                review={review}
                isOwnTeam={entryId === activeTeam.entryId}
                isStale={isOutdated(freshness.status)}
              />
              <TopScorerCard player={clearFlag(review.topScorer)} onSelectPlayer={openPlayer} />
              <SummaryTiles review={review} />
              <AutoSubsCard autoSubs={review.autoSubs} onSelectPlayer={openPlayer} />
              {review.scoring === 'h2h' ? (
                <LeagueScores
                  title={t('aroundLeague')}
                  matches={review.otherMatches}
                  onSelectTeam={openTeamMatchup}
                />
              ) : (
                <LeagueTable
                  title={t('aroundLeague')}
                  scoring={review.scoring}
                  standings={review.standings}
                  highlightedEntryId={entryId}
                  onSelectTeam={openTeamMatchup}
                />
              )}
              <Button label={t('share')} onPress={() => shareReview(review)} />
            </>
          )}
        </ResourceView>
      </ScrollBody>
    </ScreenFrame>
  );
}

function ReviewSkeleton() {
  return (
    <>
      <SkeletonBlock height={146} radius="hero" />
      <SkeletonRows rowCount={1} />
      <SkeletonBlock height={104} radius="card" />
      <SkeletonRows rowCount={4} />
    </>
  );
}
