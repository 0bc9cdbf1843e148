import { useMemo } from 'react';
import { useStore } from 'zustand';
import { selectComparedPlayerIds } from '@data/stores/compareStore';
import { toggleComparedPlayer } from '@domain/compareSelection';
import { useDataLayer } from './useDataLayer';

/** Each action returns the new selection. */
export function useCompareSelection(leagueId: number) {
  const store = useDataLayer().stores.compare;
  const playerIds = useStore(store, state => selectComparedPlayerIds(state, leagueId));

  const actions = useMemo(() => {
    function updateSelection(update: (currentIds: number[]) => number[]): number[] {
      const nextIds = update(selectComparedPlayerIds(store.getState(), leagueId));
      store.setState({ leagueId, playerIds: nextIds });
      return nextIds;
    }

    return {
      togglePlayer: (playerId: number) =>
        updateSelection(ids => toggleComparedPlayer(ids, playerId)),
      selectPair: (pair: [number, number]) => updateSelection(() => pair),
      clearSelection: () => updateSelection(() => []),
    };
  }, [leagueId, store]);

  return { playerIds, ...actions };
}
