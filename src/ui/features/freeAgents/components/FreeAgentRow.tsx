import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ListedPlayer } from '@data/api/types';
import { WatchToggle } from '@ui/shared/components/football/WatchToggle';
import { RowFrame } from '@ui/shared/components/layout/RowFrame';
import { SPACING } from '@ui/shared/theme/tokens';
import { describeFreeAgent } from '../format/freeAgent';
import { useRowGestures } from '../hooks/useRowGestures';
import { FreeAgentSummary, type FreeAgentSummaryProps } from './FreeAgentSummary';

interface FreeAgentRowProps extends FreeAgentSummaryProps {
  isSelected: boolean;
  isWatched: boolean;
  onPress: (playerId: number) => void;
  onToggleSelection: (playerId: number) => void;
  onToggleWatch: (player: ListedPlayer) => void;
}

export const FreeAgentRow = memo(function FreeAgentRow({
  player,
  sort,
  isSelected,
  isWatched,
  onPress,
  onToggleSelection,
  onToggleWatch,
}: FreeAgentRowProps) {
  const { t } = useTranslation('freeAgents');
  const { longPress, pressHandlers } = useRowGestures(player.id, onPress, onToggleSelection);
  const selectionLabel = t(isSelected ? 'selection.remove' : 'selection.add');

  return (
    <View>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false}>
          <RowFrame
            aria-label={describeFreeAgent(player, sort)}
            accessibilityState={{ selected: isSelected }}
            accessibilityActions={[{ name: 'compare', label: selectionLabel }]}
            onAccessibilityAction={() => onToggleSelection(player.id)}
            isHighlighted={isSelected}
            style={styles.row}
            {...pressHandlers}
          >
            <FreeAgentSummary player={player} sort={sort} />
          </RowFrame>
        </View>
      </GestureDetector>
      <View style={styles.watchToggle}>
        <WatchToggle
          name={player.name}
          isWatched={isWatched}
          onPress={() => onToggleWatch(player)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: SPACING.sm, paddingRight: SPACING.xs },
  watchToggle: { position: 'absolute', top: SPACING.sm, right: 0 },
});
