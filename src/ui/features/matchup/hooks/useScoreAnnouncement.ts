import { useNavigation } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';
import type { Matchup } from '@data/api/types';
import { describeScore } from '../format/outlook';
import { useChangeEffect } from './useChangeEffect';

export function useScoreAnnouncement(matchup: Matchup): void {
  const navigation = useNavigation();
  const announcement = describeScore(matchup);

  useChangeEffect(announcement, () => {
    if (navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  });
}
