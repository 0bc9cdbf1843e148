import { createInMemoryApi, type InMemoryApi } from '../../../dev/inMemoryApi/inMemoryApi';
import { advanceTime } from '../../../tests/support/time';
import { createApiClient, readBody } from './apiClient';

function requestMatchup(fetch: InMemoryApi['fetch']) {
  Object.assign(globalThis, { fetch });
  const client = createApiClient('http://api.test', () => ({
    deviceSecret: 'secret',
    sessionToken: 'token',
  }));
  return readBody(client.GET('/matchup/{entryId}', { params: { path: { entryId: 101 } } }));
}

it('sends the device secret and the session token', async () => {
  const api = createInMemoryApi();

  await requestMatchup(api.fetch);

  expect(api.requests).toMatchObject([{ deviceSecret: 'secret', sessionToken: 'token' }]);
});

it.each([
  { delayMs: 9999, status: 'fulfilled' },
  { delayMs: 10_001, status: 'rejected' },
])('is $status when the response takes $delayMs ms', async ({ delayMs, status }) => {
  const api = createInMemoryApi();
  api.setFault({ type: 'delay', delayMs });

  const outcomes = Promise.allSettled([requestMatchup(api.fetch)]);
  await advanceTime(delayMs);

  expect(await outcomes).toMatchObject([{ status }]);
});

it.each([
  { status: 404, code: 'teamNotFound', isRetryable: false },
  { status: 503, code: 'feedUnavailable', isRetryable: true },
] as const)('rejects a $status with its code and isRetryable $isRetryable', async expected => {
  const api = createInMemoryApi();
  api.setFault({ type: 'error', ...expected });

  await expect(requestMatchup(api.fetch)).rejects.toMatchObject(expected);
});

it.each([200, 502])('treats an HTML page with status %d as a retryable failure', async status => {
  const fetchHtml = () => Promise.resolve(new Response('<html></html>', { status }));

  await expect(requestMatchup(fetchHtml)).rejects.toMatchObject({ code: null, isRetryable: true });
});
