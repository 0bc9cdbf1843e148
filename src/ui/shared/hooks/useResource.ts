import { useIsFocused, useNavigation } from '@react-navigation/native';
import { hashKey, useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { RequestError } from '@data/api/requestError';
import { getFreshnessStatus, type Freshness } from '@domain/freshness';
import { useDataLayer } from './useDataLayer';
import { useIsOnline } from './useIsOnline';

type ResourceState<Data> =
  | { status: 'loading' }
  | { status: 'offline' }
  | { status: 'error'; error: RequestError }
  | { status: 'ready'; data: Data; freshness: Freshness };

export type Resource<Data> = ResourceState<Data> & {
  refresh: () => void;
  /** True during a `refresh` call, and never during an automatic refetch. */
  isRefreshing: boolean;
};

/** A hidden screen stays mounted. It still receives data, because it can be visible under a sheet. */
const UNFOCUSED_OPTIONS = {
  refetchInterval: false,
  refetchOnReconnect: false,
  refetchOnWindowFocus: false,
} as const;

function useScreenQuery<Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, RequestError, Data, Key>,
) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useQuery(isFocused ? options : { ...options, ...UNFOCUSED_OPTIONS });
  const { refetch } = query;

  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );

  return query;
}

/** Loads a query, and keeps it current while the calling screen is focused. */
export function useResource<Data extends { updatedAt: string }, Key extends QueryKey>(
  options: UseQueryOptions<Data, RequestError, Data, Key>,
): Resource<Data> {
  const { fetchHealth } = useDataLayer();
  const isOnline = useIsOnline();
  const { data, error, isStale, refetch } = useScreenQuery(options);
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
