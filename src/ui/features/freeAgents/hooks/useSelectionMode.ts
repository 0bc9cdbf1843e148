import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ListedPlayer } from '@data/api/types';
import { isCompareComplete } from '@domain/compareSelection';
import { useCompareSelection } from '@ui/shared/hooks/useCompareSelection';

/** While the mode is active a tap selects a player. The second selected player opens Compare. */
export function useSelectionMode(leagueId: number, freeAgents: ListedPlayer[]) {
  const navigation = useNavigation();
  const { playerIds, togglePlayer, clearSelection } = useCompareSelection(leagueId);
  const [isAwaitingFirstPlayer, setIsAwaitingFirstPlayer] = useState(false);
  const selectedPlayer = isCompareComplete(playerIds)
    ? undefined
    : freeAgents.find(player => playerIds.includes(player.id));
  const hasSelectedPlayer = selectedPlayer !== undefined;

  const toggleSelection = useCallback(
    (playerId: number) => {
      setIsAwaitingFirstPlayer(false);
      // The store can hold an earlier comparison, or a player who has since been signed.
      if (!hasSelectedPlayer) {
        clearSelection();
      }
      if (isCompareComplete(togglePlayer(playerId))) {
        navigation.navigate('Compare');
      }
    },
    [clearSelection, hasSelectedPlayer, navigation, togglePlayer],
  );

  return {
    isActive: isAwaitingFirstPlayer || hasSelectedPlayer,
    selectedPlayer,
    toggleSelection,
    startSelection: () => setIsAwaitingFirstPlayer(true),
    cancelSelection: () => {
      setIsAwaitingFirstPlayer(false);
      clearSelection();
    },
  };
}

export type SelectionMode = ReturnType<typeof useSelectionMode>;
