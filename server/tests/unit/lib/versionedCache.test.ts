import { describe, expect, it } from 'vitest';
import { createVersionedCache } from '../../../src/lib/versionedCache.js';

describe('createVersionedCache', () => {
  it.each([
    { name: 'keeps its entries for the same version', version: 2, expectedSize: 1 },
    { name: 'keeps its entries for an earlier version', version: 1, expectedSize: 1 },
    { name: 'drops its entries for a later version', version: 3, expectedSize: 0 },
  ])('$name', ({ version, expectedSize }) => {
    const getCache = createVersionedCache({ max: 10 });

    getCache(2).set('key', {});

    expect(getCache(version).size).toBe(expectedSize);
  });
});
