import { LRUCache } from 'lru-cache';
import type { VersionedQuery } from '../services/versionedQuery.js';
import { encodeJson, type EncodedJson } from './jsonSerializer.js';

const MAX_CACHE_BYTES = 160 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1_000;

type Presenter<Result> = (result: Result) => { updatedAt: string };

export type ResponseCache = ReturnType<typeof createResponseCache>;

/** Response bodies by data version. They are kept without `updatedAt`, which every poll advances. */
export function createResponseCache() {
  const contentByKey = new LRUCache<string, EncodedJson>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: content => ENTRY_OVERHEAD_BYTES + content.unsharedByteCount,
  });

  async function loadContent<Result>(query: VersionedQuery<Result>, present: Presenter<Result>) {
    const result = await query.loadResult();
    const content = encodeJson({ ...present(result), updatedAt: undefined });
    if (!query.isIncomplete?.(result)) {
      contentByKey.set(query.key, content);
    }
    return content;
  }

  return {
    async getBody<Result>(
      query: VersionedQuery<Result>,
      present: Presenter<Result>,
    ): Promise<Buffer> {
      const { chunks } = contentByKey.get(query.key) ?? (await loadContent(query, present));
      const lastField = Buffer.from(`"updatedAt":"${query.updatedAt}"}`);
      const body = Buffer.concat([...chunks, lastField]);
      // The content's closing brace becomes the comma before `lastField`.
      body.write(',', body.length - lastField.length - 1);
      return body;
    },
  };
}
