import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { getMatchupContract } from '../../../src/http/contracts/matchup.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ startAt: { gameweek: 2, phase: 'live' } });
});

afterAll(() => server.stop());

function requestMatchup(headers: Record<string, string> = {}) {
  return server.api
    .withHeaders(headers)
    .send(getMatchupContract, { params: { entryId: DEMO_ENTRY_ID } });
}

/** Unless it is given a Cache-Control header, fetch adds `no-cache`, which rules out a 304. */
function revalidateMatchup({ headers }: Response) {
  return requestMatchup({
    'if-none-match': headers.get('etag') ?? '',
    'cache-control': 'max-age=0',
  });
}

describe('compression', () => {
  it.each(['gzip', 'br'])(
    'sends the same body as %s to a client that accepts it',
    async encoding => {
      const plain = await requestMatchup({ 'accept-encoding': 'identity' });

      const compressed = await requestMatchup({ 'accept-encoding': encoding });

      expect(compressed.headers.get('content-encoding')).toBe(encoding);
      expect(await compressed.text()).toBe(await plain.text());
    },
  );
});

describe('caching', () => {
  it('allows no reuse without revalidation, and none by a proxy', async () => {
    const response = await requestMatchup();

    expect(response.headers.get('cache-control')).toBe('private, no-cache');
  });

  it('answers 304 while the data is unchanged', async () => {
    const first = await requestMatchup();

    expect((await revalidateMatchup(first)).status).toBe(304);
  });

  it('sends the body again after a goal', async () => {
    const first = await requestMatchup();

    server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await server.runJobs();

    expect((await revalidateMatchup(first)).status).toBe(200);
  });
});
