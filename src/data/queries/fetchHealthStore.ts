import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { getHealthAfterFailure, getHealthAfterResponse, type FetchHealth } from '@domain/freshness';

type HealthByQueryHash = Partial<Record<string, FetchHealth>>;

/** Records the outcome of every request, and of every socket update, for the client's lifetime. */
export function createFetchHealthStore(
  queryClient: QueryClient,
  getCurrentTime: () => number,
): StoreApi<HealthByQueryHash> {
  const store = createStore<HealthByQueryHash>(() => ({}));

  queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated') {
      return;
    }
    const { queryHash } = event.query;
    if (event.action.type === 'success') {
      const { updatedAt } = event.action.data as { updatedAt: string };
      store.setState({ [queryHash]: getHealthAfterResponse(updatedAt, getCurrentTime()) });
    } else if (event.action.type === 'error') {
      const previous = store.getState()[queryHash];
      store.setState({ [queryHash]: getHealthAfterFailure(previous, getCurrentTime()) });
    }
  });

  return store;
}
