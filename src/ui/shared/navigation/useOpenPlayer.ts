import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenPlayer(): (playerId: number) => void {
  const navigation = useNavigation();

  return useCallback(playerId => navigation.navigate('PlayerDetail', { playerId }), [navigation]);
}
