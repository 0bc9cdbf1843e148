import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID } from '../../dev/simulator/leagues/leagueCatalog.js';
import { requestCodeContract } from '../../src/http/contracts/auth.js';
import type { DeviceClient } from '../support/apiClient.js';
import { createEmail } from '../support/deviceActions.js';
import { followTeam, listAlertKinds, ONE_GOAL, waitForAlerts } from './support/alertPipeline.js';
import {
  startReadyServer,
  startSharedDeployment,
  type DeployedProcess,
  type Deployment,
} from './support/deployment.js';
import { waitUntil } from './support/waitUntil.js';

let deployment: Deployment;
let server: DeployedProcess;

beforeAll(async () => {
  deployment = await startSharedDeployment();
  server = await startReadyServer(deployment);
});
afterAll(() => deployment.stop());

async function waitForPushAttempt({ pushToken }: DeviceClient) {
  await waitUntil(() =>
    deployment.gateway.requests.flat().some(({ tokens }) => tokens[0] === pushToken),
  );
}

describe('after a gateway outage', () => {
  it.each([503, 'connectionReset'] as const)(
    'a goal that failed with %s is pushed once',
    async outage => {
      const device = await followTeam(server);
      deployment.gateway.setOutage(outage);
      deployment.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
      await waitForPushAttempt(device);

      deployment.gateway.setOutage(null);
      await waitForAlerts(deployment);

      expect(await listAlertKinds(deployment, device)).toEqual(ONE_GOAL);
    },
  );

  it('a goal that expired meanwhile stays in the inbox and is not pushed', async () => {
    const device = await followTeam(server);
    deployment.gateway.setOutage(503);
    deployment.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await waitForPushAttempt(device);
    await deployment.database.runQuery('update alert_log set expires_at = created_at');

    deployment.gateway.setOutage(null);
    await waitForAlerts(deployment);

    expect(await listAlertKinds(deployment, device)).toEqual({ logged: ['goal'], pushed: [] });
  });
});

describe('after an SMTP outage', () => {
  it('only the code that is requested next is sent', async () => {
    const request = { body: { email: createEmail() } };
    deployment.inbox.setOutage(true);
    const error = await server.api.callExpectingError(requestCodeContract, request);

    deployment.inbox.setOutage(false);
    await server.api.call(requestCodeContract, request);

    expect(error).toMatchObject({ status: 503, code: 'mailUnavailable' });
    expect(deployment.inbox.messages).toHaveLength(1);
  });
});
