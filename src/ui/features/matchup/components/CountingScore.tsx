import { useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Typography } from '@ui/shared/components/display/Typography';
import { DURATIONS_MS, type TextVariant } from '@ui/shared/theme/tokens';
import { useChangeEffect } from '../hooks/useChangeEffect';

interface CountingScoreProps {
  score: number;
  variant: TextVariant;
}

export function CountingScore({ score, variant }: CountingScoreProps) {
  const [displayedScore, setDisplayedScore] = useState(score);
  const animatedScore = useSharedValue(score);

  useChangeEffect(score, () => {
    animatedScore.set(withTiming(score, { duration: DURATIONS_MS.slow }));
  });

  useAnimatedReaction(
    () => Math.round(animatedScore.get()),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setDisplayedScore, current);
      }
    },
  );

  return <Typography variant={variant}>{displayedScore}</Typography>;
}
