import { noop } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import type { FeedFault } from '../../../dev/feed/feedFaults.js';
import { computeCadence } from '../../../src/domain/ingestion/cadence.js';
import type { RequestPriority } from '../../../src/domain/ingestion/requestAllowance.js';
import { createHttpClient } from '../../../src/feed/httpClient.js';
import { gameSchema } from '../../../src/feed/schemas/game.js';
import { startTestFeed } from '../../support/testFeed.js';

const CADENCE = computeCadence(10_000);
const UNAVAILABLE = { code: 'feedUnavailable' };

/** The rate limit admits every request at once, except those of the team index. */
async function startClient(timeoutMs = 60_000) {
  const { feed, clock } = await startTestFeed();
  const client = createHttpClient({
    baseUrl: feed.draftUrl,
    timeoutMs,
    clock,
    cadence: CADENCE,
    requestQueue: {
      acquirePermit: priority => (priority === 'teamIndex' ? new Promise(noop) : Promise.resolve()),
    },
    onRequest: noop,
  });
  const fetchGame = (priority: RequestPriority = 'live') =>
    client.fetchJson('/game', gameSchema, priority);
  return { feed, clock, client, fetchGame };
}

describe('feed HTTP client', () => {
  it('names the app in its User-Agent', async () => {
    const { feed, fetchGame } = await startClient();

    await fetchGame();

    expect(feed.requests[0]?.userAgent).toMatch(/^Draftside\//);
  });

  it('merges identical concurrent requests', async () => {
    const { feed, fetchGame } = await startClient();

    await Promise.all([fetchGame('user'), fetchGame('user'), fetchGame('live')]);

    expect(feed.countRequests()).toBe(1);
  });

  it('does not wait for an identical request that is queued at a lower priority', async () => {
    const { fetchGame } = await startClient();

    void fetchGame('teamIndex');

    await expect(fetchGame('live')).resolves.toHaveProperty('current_event');
  });

  it('resolves to null on 404', async () => {
    const { client } = await startClient();

    await expect(client.fetchJson('/league/999/details', z.object(), 'user')).resolves.toBeNull();
  });

  it.each<FeedFault>([
    { kind: 'status', status: 503 },
    { kind: 'html' },
    { kind: 'truncated' },
    { kind: 'body', body: 'The game is being updated.' },
  ])('rejects the response %j', async fault => {
    const { feed, fetchGame } = await startClient();

    feed.addFault('/game', fault);

    await expect(fetchGame()).rejects.toMatchObject(UNAVAILABLE);
  });

  it('rejects a request that exceeds its timeout', async () => {
    const { feed, fetchGame } = await startClient(1);

    feed.addFault('/game', { kind: 'hang' });

    await expect(fetchGame()).rejects.toMatchObject(UNAVAILABLE);
  });

  it('retries a failing path at growing intervals, up to three polls', async () => {
    const { feed, clock, fetchGame } = await startClient();
    feed.addFault('/game', { kind: 'status', status: 500 });
    const requestCounts: number[] = [];

    while (requestCounts.length < 9) {
      await fetchGame().catch(noop);
      requestCounts.push(feed.countRequests());
      clock.advanceBy(CADENCE.livePollMs);
    }

    expect(requestCounts).toEqual([1, 2, 3, 3, 3, 4, 4, 4, 5]);
  });

  it('pauses every path for the Retry-After of a 429', async () => {
    const { feed, clock, client, fetchGame } = await startClient();
    feed.addFault('/bootstrap-static', { kind: 'status', status: 429, retryAfterSeconds: 60 });

    await client.fetchJson('/bootstrap-static', z.object(), 'user').catch(noop);

    clock.advanceBy(59_999);
    await expect(fetchGame()).rejects.toMatchObject(UNAVAILABLE);
    clock.advanceBy(1);
    await expect(fetchGame()).resolves.toHaveProperty('current_event');
  });
});
