import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackRoutes } from './routes';

/** Pushes a screen, so that going back from one team's matchup returns to the previous one. */
export function useOpenTeamMatchup(gameweek: number): (entryId: number) => void {
  const navigation = useNavigation();

  return useCallback(
    entryId => {
      const params: StackRoutes['TeamMatchup'] = { entryId, gameweek };
      navigation.dispatch(StackActions.push('TeamMatchup', params));
    },
    [gameweek, navigation],
  );
}
