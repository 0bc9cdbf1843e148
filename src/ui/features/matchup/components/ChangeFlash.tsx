import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native';
import type { Tone } from '@ui/shared/theme/palette';
import { DURATIONS_MS } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { useChangeEffect } from '../hooks/useChangeEffect';

const PEAK_OPACITY = 0.3;
const FADE_DURATION_MS = 1600;

/** Tints its parent briefly whenever `value` changes. */
export function ChangeFlash({ value, tone }: { value: number; tone: Tone }) {
  const backgroundColor = usePalette()[tone];
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useChangeEffect(value, () => {
    opacity.set(
      withSequence(
        withTiming(PEAK_OPACITY, { duration: DURATIONS_MS.fast }),
        withTiming(0, { duration: FADE_DURATION_MS }),
      ),
    );
  });

  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, animatedStyle]} />;
}
