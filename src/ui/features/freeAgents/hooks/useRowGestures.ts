import { useRef } from 'react';
import { useLongPressGesture } from 'react-native-gesture-handler';

const LONG_PRESS_DURATION_MS = 400;

type PlayerHandler = (playerId: number) => void;

/** One touch calls `onPress` or `onLongPress`, never both. */
export function useRowGestures(
  playerId: number,
  onPress: PlayerHandler,
  onLongPress: PlayerHandler,
) {
  const isLongPressRef = useRef(false);

  const longPress = useLongPressGesture({
    testID: `long-press-${playerId}`,
    minDuration: LONG_PRESS_DURATION_MS,
    disableReanimated: true,
    onActivate: () => {
      isLongPressRef.current = true;
      onLongPress(playerId);
    },
  });

  const pressHandlers = {
    onPressIn: () => {
      isLongPressRef.current = false;
    },
    onPress: () => {
      if (!isLongPressRef.current) {
        onPress(playerId);
      }
      isLongPressRef.current = false;
    },
  };

  return { longPress, pressHandlers };
}
