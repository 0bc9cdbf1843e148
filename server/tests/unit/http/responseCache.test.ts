import { describe, expect, it } from 'vitest';
import { createResponseCache, type ResponseCache } from '../../../src/http/responseCache.js';

const FIRST_POLL = '2027-01-09T15:00:00.000Z';
const SECOND_POLL = '2027-01-09T15:00:10.000Z';

async function readScore(
  cache: ResponseCache,
  { key = 'version-1', score = 40, updatedAt = FIRST_POLL, isIncomplete = false } = {},
): Promise<unknown> {
  const body = await cache.getBody(
    {
      key,
      seasonVersion: 1,
      updatedAt,
      loadResult: () => Promise.resolve(score),
      isIncomplete: () => isIncomplete,
    },
    result => ({ updatedAt, score: result }),
  );
  return JSON.parse(body.toString());
}

describe('createResponseCache', () => {
  it('reuses the content of a key, with the latest updatedAt', async () => {
    const cache = createResponseCache();
    await readScore(cache, { score: 40 });

    const response = await readScore(cache, { score: 45, updatedAt: SECOND_POLL });

    expect(response).toEqual({ score: 40, updatedAt: SECOND_POLL });
  });

  it('loads the result of a new key', async () => {
    const cache = createResponseCache();
    await readScore(cache, { score: 40 });

    expect(await readScore(cache, { key: 'version-2', score: 45 })).toMatchObject({ score: 45 });
  });

  it('does not keep an incomplete result', async () => {
    const cache = createResponseCache();
    await readScore(cache, { score: 40, isIncomplete: true });

    expect(await readScore(cache, { score: 45 })).toMatchObject({ score: 45 });
  });
});
