import { LRUCache } from 'lru-cache';

/**
 * Returns a function that gives the cache, emptied if `version` is the highest so far. Entries of
 * an earlier version are never read again, and would keep that version's data in memory.
 */
export function createVersionedCache<Value extends object>(
  options: LRUCache.Options<string, Value, unknown>,
) {
  const cache = new LRUCache(options);
  let latestVersion = 0;

  return (version: number) => {
    if (version > latestVersion) {
      latestVersion = version;
      cache.clear();
    }
    return cache;
  };
}
