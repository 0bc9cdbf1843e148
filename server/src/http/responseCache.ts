import { sumBy } from 'es-toolkit';
import { createVersionedCache } from '../lib/versionedCache.js';
import type { VersionedQuery } from '../services/versionedQuery.js';
import { encodeJson, joinChunks, type JsonChunk } from './jsonSerializer.js';

const MAX_CACHE_BYTES = 128 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1_000;

type Presenter<Result> = (result: Result) => { updatedAt: string };

export type ResponseCache = ReturnType<typeof createResponseCache>;

/** Response bodies by data version. They are kept without `updatedAt`, which every poll advances. */
export function createResponseCache() {
  const getCache = createVersionedCache<JsonChunk[]>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: chunks =>
      ENTRY_OVERHEAD_BYTES + sumBy(chunks, chunk => (typeof chunk === 'string' ? chunk.length : 0)),
  });

  async function loadContent<Result>(query: VersionedQuery<Result>, present: Presenter<Result>) {
    const result = await query.loadResult();
    const content = encodeJson({ ...present(result), updatedAt: undefined });
    if (!query.isIncomplete?.(result)) {
      getCache(query.seasonVersion).set(query.key, content);
    }
    return content;
  }

  return {
    async getBody<Result>(
      query: VersionedQuery<Result>,
      present: Presenter<Result>,
    ): Promise<Buffer> {
      const content =
        getCache(query.seasonVersion).get(query.key) ?? (await loadContent(query, present));
      const lastField = `"updatedAt":"${query.updatedAt}"}`;
      const body = joinChunks([...content, lastField]);
      // The content's closing brace becomes the comma before `lastField`.
      body.write(',', body.length - lastField.length - 1);
      return body;
    },
  };
}
