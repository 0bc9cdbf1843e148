import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { CACHE_MAX_AGE_MS } from './queryClient';

const STORAGE_KEY = 'draftside.queryCache';

/** Increment when a response gains a required field: a cache of another version is discarded. */
const CACHE_VERSION = '1';

/** Android cannot read a row above 2 MB. A full free-agent list takes about 500 kB. */
const MAX_SERIALIZED_BYTES = 1_200_000;
const MAX_QUERY_COUNT = 40;

type StoredQuery = DehydratedState['queries'][number];

const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()),
  state: z.object({ data: z.object({ updatedAt: z.iso.datetime() }) }),
});
const storedCacheSchema = z.object({
  clientState: z.object({ queries: z.array(storedQuerySchema) }),
});

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  const getRank = (query: StoredQuery) => (query.meta?.persistence === 'preferred' ? 0 : 1);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** A restored query has its last data, no error, and is stale until the server confirms it. */
function markAsCachedCopy(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** In UTF-8, a non-ASCII code unit takes at most 3 bytes. */
function getMaxByteLength(text: string): number {
  const nonAsciiCount = text.match(/[\u0080-\uFFFF]/g)?.length ?? 0;
  return text.length + 2 * nonAsciiCount;
}

function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(markAsCachedCopy).sort(compareByPriority);
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_SERIALIZED_BYTES;
  for (const query of candidates.slice(0, MAX_QUERY_COUNT)) {
    const byteLength = getMaxByteLength(JSON.stringify(query));
    if (byteLength <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function deserializeCache(json: string): PersistedClient {
  const client: unknown = JSON.parse(json);
  storedCacheSchema.parse(client);
  return client as PersistedClient;
}

/** Restores the cache, then saves each change. A corrupt cache is deleted and `restoration` rejects. */
export function startCachePersistence(queryClient: QueryClient) {
  const [stop, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: STORAGE_KEY,
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persistence !== 'never',
    },
  });
  return { stop, restoration };
}
