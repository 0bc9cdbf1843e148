import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useDataLayer } from './useDataLayer';

/** Epoch milliseconds. A focused screen updates every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const { getCurrentTime } = useDataLayer().services;
  const [currentTime, setCurrentTime] = useState(getCurrentTime);

  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setCurrentTime(getCurrentTime());
      const timer = setInterval(updateTime, intervalMs);
      const unsubscribe = focusManager.subscribe(updateTime);
      updateTime();
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [getCurrentTime, intervalMs]),
  );

  return currentTime;
}
