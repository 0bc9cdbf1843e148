import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID, LEAGUE_IDS } from '../../dev/simulator/leagues/leagueCatalog.js';
import { registerDeviceContract } from '../../src/http/contracts/device.js';
import { getLivenessContract, getReadinessContract } from '../../src/http/contracts/health.js';
import { searchTeamsContract } from '../../src/http/contracts/teams.js';
import { addWatchItemContract } from '../../src/http/contracts/watchlist.js';
import type { ApiClient } from '../support/apiClient.js';
import { listWatchedPlayerIds, registerDeviceWithTeams } from '../support/deviceActions.js';
import { openSocket } from '../support/socketClient.js';
import {
  startReadyServer,
  startSharedDeployment,
  type DeployedProcess,
  type Deployment,
} from './support/deployment.js';

const REQUESTS_PER_MINUTE = 120;
const DEVICES_PER_MINUTE = 12;
const MAX_SOCKET_COUNT = 2;
const SEARCH_REQUEST = { query: { q: 'net six' } };

let deployment: Deployment;
let server: DeployedProcess;
let clientCount = 0;

beforeAll(async () => {
  deployment = await startSharedDeployment({
    RATE_LIMIT_PER_MINUTE: String(REQUESTS_PER_MINUTE),
    MAX_SOCKET_COUNT: String(MAX_SOCKET_COUNT),
    TRUST_PROXY: '1',
  });
  server = await startReadyServer(deployment);
});
afterAll(() => deployment.stop());

/** A client with its own address, and therefore its own rate limits. */
function createClient(): ApiClient {
  clientCount += 1;
  return server.api.withHeaders({ 'x-forwarded-for': `192.0.2.${clientCount}` });
}

async function createRateLimitedClient(): Promise<ApiClient> {
  const client = createClient();
  await Promise.all(
    range(REQUESTS_PER_MINUTE).map(() => client.call(searchTeamsContract, SEARCH_REQUEST)),
  );
  return client;
}

describe('size limits', () => {
  it('refuse a body over 16,384 bytes', async () => {
    const body = { platform: 'ios', pushToken: 'a'.repeat(16_384) } as const;

    const error = await createClient().callExpectingError(registerDeviceContract, { body });

    expect(error).toMatchObject({ status: 413, message: 'Request body exceeds 16384 bytes' });
  });

  it('refuse a search query over 200 characters', async () => {
    const query = { q: 'a'.repeat(201) };

    const error = await createClient().callExpectingError(searchTeamsContract, { query });

    expect(error.status).toBe(400);
    expect(error.message).toMatch(/^query\.q: .*200 characters/);
  });

  it('refuse a URL over 16,384 bytes', async () => {
    const query = { q: 'a'.repeat(16_384) };

    const response = await createClient().send(searchTeamsContract, { query });

    expect(response.status).toBe(431);
  });

  it('keep 100 of 110 players that are watched at the same time', async () => {
    const device = await registerDeviceWithTeams(createClient(), [DEMO_ENTRY_ID]);

    const responses = await Promise.all(
      range(1, 111).map(playerId =>
        device.send(addWatchItemContract, { body: { leagueId: LEAGUE_IDS.headToHead, playerId } }),
      ),
    );

    expect(responses.filter(response => response.status === 409)).toHaveLength(10);
    expect(await listWatchedPlayerIds(device)).toHaveLength(100);
  });

  it('admit MAX_SOCKET_COUNT of ten sockets that open at the same time', async () => {
    const results = await Promise.allSettled(range(10).map(() => openSocket(server.url)));

    const refusals = results.filter(result => result.status === 'rejected');
    expect(refusals.map(({ reason }) => String(reason))).toEqual(
      Array(10 - MAX_SOCKET_COUNT).fill('Error: Unexpected server response: 503'),
    );
  });
});

describe('rate limits', () => {
  it('refuse more new devices than a tenth of the request rate', async () => {
    const client = createClient();
    await Promise.all(range(DEVICES_PER_MINUTE).map(() => client.registerDevice()));

    const error = await client.callExpectingError(registerDeviceContract, {
      body: { platform: 'ios' },
    });

    expect(error).toMatchObject({ status: 429, message: 'Device creation exceeds 12 per minute' });
  });

  it('refuse a request over the rate and say when to retry', async () => {
    const client = await createRateLimitedClient();

    const response = await client.send(searchTeamsContract, SEARCH_REQUEST);

    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
    expect(await response.json()).toMatchObject({ message: 'Request rate exceeds 120 per minute' });
  });

  it("do not apply one address's requests to another", async () => {
    await createRateLimitedClient();

    const response = await createClient().send(searchTeamsContract, SEARCH_REQUEST);

    expect(response.status).toBe(200);
  });

  it.each([getLivenessContract, getReadinessContract])('exempt $path', async contract => {
    const client = await createRateLimitedClient();

    const response = await client.send(contract);

    expect(response.status).toBe(200);
  });
});
