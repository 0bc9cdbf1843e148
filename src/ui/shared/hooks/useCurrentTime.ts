import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDataLayer } from './useDataLayer';

/** Epoch milliseconds, updated every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const { getCurrentTime } = useDataLayer().services;
  const [currentTime, setCurrentTime] = useState(getCurrentTime);

  useEffect(() => {
    const updateTime = () => setCurrentTime(getCurrentTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [getCurrentTime, intervalMs]);

  return currentTime;
}
