import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { errorResponseSchema } from '../../src/http/contracts/common.js';
import { ROUTE_CONTRACTS } from '../../src/http/contracts/index.js';
import { CLOSE_CODES } from '../../src/http/socket/connection.js';
import { openSocket } from '../support/socketClient.js';
import { followTeam } from './support/alertPipeline.js';
import {
  startReadyServer,
  startSharedDeployment,
  type DeployedProcess,
  type Deployment,
} from './support/deployment.js';
import { buildRequestArbitrary, socketMessageArbitrary } from './support/malformedRequests.js';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };
const INVALID_UTF8_CLOSE_CODE = 1007;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

let deployment: Deployment;
let server: DeployedProcess;

beforeAll(async () => {
  deployment = await startSharedDeployment();
  server = await startReadyServer(deployment);
});
afterAll(() => deployment.stop());

describe.each([
  { description: 'without a credential', hasCredential: false },
  { description: 'with a device secret', hasCredential: true },
])('malformed input $description', ({ hasCredential }) => {
  async function createCredentialHeaders(): Promise<Record<string, string>> {
    return hasCredential ? { 'x-device-secret': (await followTeam(server)).deviceSecret } : {};
  }

  it.each(ROUTE_CONTRACTS)('gets a documented response from $operationId', async contract => {
    const credentialHeaders = await createCredentialHeaders();
    const property = fc.asyncProperty(buildRequestArbitrary(contract), async request => {
      const response = await fetch(server.url + request.url, {
        method: contract.method,
        headers: { 'content-type': 'application/json', ...credentialHeaders, ...request.headers },
        body: request.body,
      });

      const expectedSchema = response.ok ? contract.response : errorResponseSchema;
      expect(response.status).toBeLessThan(500);
      expect(expectedSchema.safeParse(await response.json()).error).toBeUndefined();
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  it('leaves a socket open or closes it as a client error', async () => {
    const headers = await createCredentialHeaders();
    const property = fc.asyncProperty(socketMessageArbitrary, async message => {
      const socket = await openSocket(server.url, { headers });

      socket.webSocket.send(message, { binary: false });
      const outcome = await Promise.race([
        socket.collectMessages('pong').then(() => 'open'),
        socket.waitForClose().then(({ code }) => code),
      ]);
      socket.webSocket.terminate();

      expect(outcome).toBeOneOf([
        'open',
        CLOSE_CODES.policyViolation,
        INVALID_UTF8_CLOSE_CODE,
        MESSAGE_TOO_BIG_CLOSE_CODE,
      ]);
    });

    await fc.assert(property, RUN_OPTIONS);
  });
});
