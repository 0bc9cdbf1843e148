import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isCompareComplete } from '@domain/compareSelection';
import { MessageView } from '@ui/shared/components/feedback/MessageView';
import { ResourceView } from '@ui/shared/components/feedback/ResourceView';
import { Inline } from '@ui/shared/components/layout/Inline';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import { isOutdated } from '@ui/shared/format/freshness';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useCompareSelection } from '@ui/shared/hooks/useCompareSelection';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { CompareSkeleton } from '../components/CompareSkeleton';
import { MetricBars } from '../components/MetricBars';
import { PlayerColumn } from '../components/PlayerColumn';
import { PointsChartCard } from '../components/PointsChartCard';
import { OPPOSITE_SIDES, SIDE_TONES, SIDES, type PlayerPair, type Side } from '../format/sides';

export function CompareScreen({ navigation }: StackRouteProps<'Compare'>) {
  const { t } = useTranslation('compare');
  const { playerIds } = useCompareSelection(useActiveTeam().leagueId);

  return (
    <ScreenFrame>
      <StackHeader title={t('title')} />
      {isCompareComplete(playerIds) ? (
        <CompareBody leftPlayerId={playerIds[0]} rightPlayerId={playerIds[1]} />
      ) : (
        <MessageView
          glyph="scale-balance"
          title={t('incomplete.title')}
          message={t('incomplete.message')}
          action={{
            label: t('incomplete.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'FreeAgents' }),
          }}
        />
      )}
    </ScreenFrame>
  );
}

interface CompareBodyProps {
  leftPlayerId: number;
  rightPlayerId: number;
}

function CompareBody({ leftPlayerId, rightPlayerId }: CompareBodyProps) {
  const { queries } = useDataLayer();
  const team = useActiveTeam();
  const leftResource = useResource(queries.getPlayer(team, leftPlayerId));
  const rightResource = useResource(queries.getPlayer(team, rightPlayerId));
  const bothResources = {
    isRefreshing: leftResource.isRefreshing || rightResource.isRefreshing,
    refresh: () => {
      leftResource.refresh();
      rightResource.refresh();
    },
  };

  return (
    <ScrollBody resource={bothResources}>
      <ResourceView resource={{ ...leftResource, ...bothResources }} skeleton={<CompareSkeleton />}>
        {(left, freshness) => (
          <ResourceView
            resource={{ ...rightResource, ...bothResources }}
            skeleton={<CompareSkeleton />}
            hasFreshnessNotice={!isOutdated(freshness.status)}
          >
            {right => <CompareSections players={{ left, right }} />}
          </ResourceView>
        )}
      </ResourceView>
    </ScrollBody>
  );
}

function CompareSections({ players }: { players: PlayerPair }) {
  const navigation = useNavigation();

  function openPicker(side: Side) {
    const { id, name, position } = players[OPPOSITE_SIDES[side]];
    navigation.navigate('PlayerPicker', { keptPlayer: { id, name, position }, side });
  }

  return (
    <>
      <Inline style={styles.columns}>
        {SIDES.map(side => (
          <PlayerColumn
            key={side}
            player={players[side]}
            tone={SIDE_TONES[side]}
            onSwap={() => openPicker(side)}
          />
        ))}
      </Inline>
      <PointsChartCard players={players} />
      <MetricBars players={players} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'stretch' },
});
