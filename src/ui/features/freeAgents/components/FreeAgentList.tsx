import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListedPlayer, PlayerList, PlayerSort } from '@data/api/types';
import { filterByName } from '@domain/playerSearch';
import { SegmentedControl } from '@ui/shared/components/controls/SegmentedControl';
import { FreshnessNotice } from '@ui/shared/components/feedback/FreshnessNotice';
import { MessageView } from '@ui/shared/components/feedback/MessageView';
import { CardSegment, getSegmentEdges } from '@ui/shared/components/layout/CardSegment';
import { ListBody } from '@ui/shared/components/layout/ListBody';
import { sortByMetric } from '@ui/shared/format/playerMetrics';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import type { Resource } from '@ui/shared/hooks/useResource';
import { useWatchlist } from '@ui/shared/hooks/useWatchlist';
import { useOpenPlayer } from '@ui/shared/navigation/useOpenPlayer';
import { SPACING } from '@ui/shared/theme/tokens';
import type { SelectionMode } from '../hooks/useSelectionMode';
import { FreeAgentRow } from './FreeAgentRow';
import type { FreeAgentFilter } from './FreeAgentsToolbar';

const SORTS: PlayerSort[] = ['form', 'minutes', 'points', 'projected'];
const TRAY_CLEARANCE = 60;

/** Nobody has form before the season's first match. */
function getInitialSort(players: ListedPlayer[]): PlayerSort {
  return players.some(player => player.form > 0) ? 'form' : 'projected';
}

interface FreeAgentListProps {
  resource: Extract<Resource<PlayerList>, { status: 'ready' }>;
  filter: FreeAgentFilter;
  selection: SelectionMode;
  onClearFilter: () => void;
}

/** Filters and sorts on the device, so that both need no request and work offline. */
export function FreeAgentList({ resource, filter, selection, onClearFilter }: FreeAgentListProps) {
  const { t } = useTranslation(['freeAgents', 'player']);
  const { watchedPlayerIds, toggleWatch } = useWatchlist(useActiveTeam());
  const openPlayer = useOpenPlayer();
  const listRef = useRef<FlashListRef<ListedPlayer>>(null);
  const { players } = resource.data;
  const [sort, setSort] = useState(() => getInitialSort(players));
  const { position, searchText } = filter;
  const emptyState = players.length === 0 ? 'noPlayers' : 'noMatches';

  const visiblePlayers = useMemo(() => {
    const candidates = players.filter(player => position === null || player.position === position);
    return sortByMetric(filterByName(candidates, searchText ?? ''), sort);
  }, [players, position, searchText, sort]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [position, searchText]);

  function renderPlayer({ item: player, index }: ListRenderItemInfo<ListedPlayer>) {
    return (
      <CardSegment {...getSegmentEdges(index, visiblePlayers.length)}>
        <FreeAgentRow
          player={player}
          sort={sort}
          isSelected={player.id === selection.selectedPlayer?.id}
          isWatched={watchedPlayerIds.has(player.id)}
          onPress={selection.isActive ? selection.toggleSelection : openPlayer}
          onToggleSelection={selection.toggleSelection}
          onToggleWatch={toggleWatch}
        />
      </CardSegment>
    );
  }

  return (
    <ListBody
      ref={listRef}
      resource={resource}
      data={visiblePlayers}
      keyExtractor={player => String(player.id)}
      renderItem={renderPlayer}
      ListHeaderComponent={
        <View style={styles.header}>
          <FreshnessNotice freshness={resource.freshness} />
          <SegmentedControl
            aria-label={t('sortOrder')}
            options={SORTS.map(value => ({ value, label: t(`player:metrics.${value}`) }))}
            value={sort}
            onChange={setSort}
          />
        </View>
      }
      ListEmptyComponent={
        <MessageView
          glyph="account-search-outline"
          title={t(`${emptyState}.title`)}
          message={t(`${emptyState}.message`)}
          action={{
            label: t(`${emptyState}.action`),
            onPress: emptyState === 'noPlayers' ? resource.refresh : onClearFilter,
          }}
        />
      }
      ListFooterComponent={<View style={selection.isActive && styles.trayClearance} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  trayClearance: { height: TRAY_CLEARANCE },
});
