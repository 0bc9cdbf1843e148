import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '@ui/shared/theme/tokens';

const MIN_OPACITY = 0.45;
const REPEAT_FOREVER = -1;

/** Fades in and out while its screen is focused, unless the system requests reduced motion. */
export function Pulse({ style, ...viewProps }: ViewProps) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useFocusEffect(
    useCallback(() => {
      const fade = withTiming(MIN_OPACITY, { duration: DURATIONS_MS.slow });
      opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
      return () => opacity.set(1);
    }, [opacity]),
  );

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
