import { QueryClient, type QueryState } from '@tanstack/react-query';
import { IDLE_INTERVAL_MS, IN_PLAY_INTERVAL_MS } from '@domain/refreshInterval';
import { REQUEST_TIMEOUT_MS } from '../api/apiClient';
import type { RequestError } from '../api/requestError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestError;
    queryMeta: { persistence: 'preferred' | 'never' };
  }
}

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60_000;

/** Options that refetch a resource at the interval that its latest data calls for. */
export function createPollingOptions<Data>(getInterval: (data: Data) => number) {
  interface PolledQuery {
    state: QueryState<Data>;
  }

  function getDataInterval({ state }: PolledQuery): number {
    return state.data === undefined ? IDLE_INTERVAL_MS : getInterval(state.data);
  }

  return {
    refetchInterval: (query: PolledQuery) => {
      const { error } = query.state;
      if (error) {
        return error.isRetryable && IN_PLAY_INTERVAL_MS;
      }
      return getDataInterval(query);
    },
    // Data counts as a cached copy only after it has missed a scheduled refetch.
    staleTime: (query: PolledQuery) => getDataInterval(query) + REQUEST_TIMEOUT_MS,
  };
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        ...createPollingOptions(() => IDLE_INTERVAL_MS),
        gcTime: CACHE_MAX_AGE_MS,
        // A failure is shown at once; `refetchInterval` makes the next attempt.
        retry: false,
        refetchOnMount: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      // An offline sign-in fails at once instead of completing unexpectedly later.
      mutations: { networkMode: 'always' },
    },
  });
}
