import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PlayerDetail } from '@data/api/types';
import { Button } from '@ui/shared/components/controls/Button';
import { ResourceView } from '@ui/shared/components/feedback/ResourceView';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/components/feedback/Skeleton';
import { WatchToggle } from '@ui/shared/components/football/WatchToggle';
import { Inline } from '@ui/shared/components/layout/Inline';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody, useBottomPadding } from '@ui/shared/components/layout/ScrollBody';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';
import { useWatchlist } from '@ui/shared/hooks/useWatchlist';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { GUTTER, SPACING } from '@ui/shared/theme/tokens';
import { AvailabilityNotice } from '../components/AvailabilityNotice';
import { GameweekBreakdown } from '../components/GameweekBreakdown';
import { KeyFiguresCard } from '../components/KeyFiguresCard';
import { PlayerIdentity } from '../components/PlayerIdentity';
import { RecentPointsChart } from '../components/RecentPointsChart';
import { ScheduleCard } from '../components/ScheduleCard';

export function PlayerScreen({ route, navigation }: StackRouteProps<'PlayerDetail'>) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const { queries } = useDataLayer();
  const team = useActiveTeam();
  const resource = useResource(queries.getPlayer(team, route.params.playerId));
  const { watchedPlayerIds, toggleWatch } = useWatchlist(team);

  function openPicker({ id, name, position }: PlayerDetail) {
    navigation.navigate('PlayerPicker', { keptPlayer: { id, name, position }, side: 'right' });
  }

  return (
    <ScreenFrame>
      <StackHeader
        trailing={
          resource.status === 'ready' && (
            <WatchToggle
              name={resource.data.name}
              isWatched={watchedPlayerIds.has(resource.data.id)}
              onPress={() => toggleWatch(resource.data)}
            />
          )
        }
      />
      <ScrollBody resource={resource} contentContainerStyle={styles.content}>
        <ResourceView resource={resource} skeleton={<PlayerSkeleton />}>
          {(player, freshness) => (
            <PlayerSections player={player} isCurrent={freshness.status === 'current'} />
          )}
        </ResourceView>
      </ScrollBody>
      {resource.status === 'ready' && (
        <View style={[styles.footer, { paddingBottom }]}>
          <Button label={t('compare')} onPress={() => openPicker(resource.data)} />
        </View>
      )}
    </ScreenFrame>
  );
}

function PlayerSections({ player, isCurrent }: { player: PlayerDetail; isCurrent: boolean }) {
  const latestGameweek = player.history.at(-1);

  return (
    <>
      <PlayerIdentity player={player} />
      <AvailabilityNotice player={player} />
      <KeyFiguresCard player={player} />
      {latestGameweek && <GameweekBreakdown played={latestGameweek} isCurrent={isCurrent} />}
      <RecentPointsChart history={player.history} />
      <ScheduleCard upcoming={player.upcoming} />
    </>
  );
}

function PlayerSkeleton() {
  const styles = useStyles();

  return (
    <>
      <Inline gap="lg">
        <SkeletonBlock width={72} height={72} radius="card" />
        <View style={styles.skeletonLines}>
          <SkeletonBlock width="75%" height={24} />
          <SkeletonBlock width="55%" height={14} />
          <SkeletonBlock width="35%" height={20} radius="pill" />
        </View>
      </Inline>
      <SkeletonBlock height={132} radius="card" />
      <SkeletonBlock height={150} radius="card" />
      <SkeletonRows rowCount={3} />
    </>
  );
}

const useStyles = defineStyles(palette => ({
  content: { paddingBottom: GUTTER },
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  skeletonLines: { flex: 1, gap: SPACING.sm },
}));
