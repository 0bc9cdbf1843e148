import { useIsFocused } from '@react-navigation/native';
import { hashKey, useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { ApiError } from '@data/api/apiError';
import { getFreshnessStatus, type Freshness } from '@domain/freshness';
import { useDataLayer } from './useDataLayer';
import { useIsOnline } from './useIsOnline';

type ResourceState<Data> =
  | { status: 'loading' }
  | { status: 'offline' }
  | { status: 'error'; error: ApiError }
  | { status: 'ready'; data: Data; freshness: Freshness };

export type Resource<Data> = ResourceState<Data> & {
  refresh: () => void;
  /** True during a `refresh` call, and never during an automatic refetch. */
  isRefreshing: boolean;
};

/** Loads a query, and keeps it current while the calling screen is focused. */
export function useResource<Data extends { updatedAt: string }, Key extends QueryKey>(
  options: UseQueryOptions<Data, ApiError, Data, Key>,
): Resource<Data> {
  const { fetchHealth } = useDataLayer();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { data, error, isStale, refetch } = useQuery({ ...options, subscribed: isFocused });
  const queryHash = hashKey(options.queryKey);
  const isDelayed = useStore(fetchHealth, health => health[queryHash]?.isDelayed ?? false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(() => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }, [refetch]);
  // An offline refetch stays paused until the connection returns.
  const controls = { refresh, isRefreshing: isRefreshing && isOnline };

  const status = getFreshnessStatus({
    isOnline,
    isDelayed,
    isFailing: error !== null,
    isCachedCopy: isStale,
  });
  const updatedAt = data?.updatedAt;
  const freshness = useMemo(() => (updatedAt ? { status, updatedAt } : null), [status, updatedAt]);

  if (error && !error.isRetryable) {
    return { status: 'error', error, ...controls };
  }
  if (data && freshness) {
    return { status: 'ready', data, freshness, ...controls };
  }
  if (!isOnline) {
    return { status: 'offline', ...controls };
  }
  return error ? { status: 'error', error, ...controls } : { status: 'loading', ...controls };
}
