import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  computeRequestAllowances,
  type RequestPriority,
} from '../../../src/domain/ingestion/requestAllowance.js';
import { createRequestQueue } from '../../../src/feed/requestQueue.js';

/** A queue whose rate limit grants nothing until `addPermits` is called. */
function createBlockedQueue() {
  const shutdownController = new AbortController();
  let permitCount = 0;
  const queue = createRequestQueue({
    allowances: computeRequestAllowances(10, 2),
    shutdownSignal: shutdownController.signal,
    claimPermits(_priority, requestedCount) {
      const grantedCount = Math.min(permitCount, requestedCount);
      permitCount -= grantedCount;
      return Promise.resolve(grantedCount);
    },
  });
  return { queue, shutdownController, addPermits: (count: number) => (permitCount += count) };
}

afterEach(() => {
  vi.useRealTimers();
});

describe('request queue', () => {
  it('admits waiting requests in order of priority', async () => {
    const { queue, addPermits } = createBlockedQueue();
    const admitted: RequestPriority[] = [];
    const requests = (['teamIndex', 'followedLeague', 'user', 'live'] as const).map(priority =>
      queue.acquirePermit(priority).then(() => admitted.push(priority)),
    );
    await setImmediate();

    addPermits(requests.length);
    await Promise.all(requests);

    expect(admitted).toEqual(['live', 'user', 'followedLeague', 'teamIndex']);
  });

  it('refuses unknown ids once three seconds of their share are waiting', async () => {
    const { queue, addPermits } = createBlockedQueue();
    const backlog = range(9).map(() => queue.acquirePermit('unknownId'));

    const refusal = queue.acquirePermit('unknownId');

    await expect(refusal).rejects.toMatchObject({ code: 'rateLimited' });
    addPermits(backlog.length);
    await Promise.all(backlog);
  });

  it('rejects a request that gets no permit before its timeout', async () => {
    vi.useFakeTimers({ toFake: ['performance'] });
    const request = createBlockedQueue().queue.acquirePermit('user');

    vi.advanceTimersByTime(8_000);

    await expect(request).rejects.toMatchObject({ code: 'feedUnavailable' });
  });

  it('rejects background requests at shutdown', async () => {
    const { queue, shutdownController } = createBlockedQueue();
    const request = queue.acquirePermit('followedLeague');

    shutdownController.abort();

    await expect(request).rejects.toMatchObject({ name: 'AbortError' });
  });
});
