import { pick, sortBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID, ENTRY_IDS } from '../../dev/simulator/leagues/leagueCatalog.js';
import { listAlerts } from '../support/alertActions.js';
import type { DeviceClient } from '../support/apiClient.js';
import { openDeviceSocket } from '../support/socketClient.js';
import { followTeam, listAlertKinds, waitForAlerts } from './support/alertPipeline.js';
import { startDeployment, type DeployedProcess, type Deployment } from './support/deployment.js';

function startFourProcesses({ startProcess }: Deployment) {
  return Promise.all([
    startProcess('api'),
    startProcess('api'),
    startProcess('worker'),
    startProcess('worker'),
  ]);
}

async function summarizeAlerts(deployment: Deployment, device: DeviceClient) {
  const alerts = sortBy(await listAlerts(device), ['dedupeKey']);
  const { pushed } = await listAlertKinds(deployment, device);
  return {
    alerts: alerts.map(alert => pick(alert, ['dedupeKey', 'title', 'body'])),
    pushedKinds: pushed.toSorted(),
  };
}

/** Plays a goal, its withdrawal and the rest of the gameweek to followers in three leagues. */
async function playGameweek(
  deployment: Deployment,
  firstApi: DeployedProcess,
  secondApi: DeployedProcess,
) {
  const { feed } = deployment;
  const devices = await Promise.all([
    followTeam(firstApi, ENTRY_IDS.headToHead),
    followTeam(secondApi, ENTRY_IDS.headToHead),
    followTeam(firstApi, ENTRY_IDS.classic),
    followTeam(secondApi, ENTRY_IDS.oddSized),
  ]);
  const { scorerId } = feed.scoreGoalForEntry(ENTRY_IDS.headToHead);
  await waitForAlerts(deployment);
  feed.withdrawGoal(scorerId);
  // A second poll must confirm a withdrawal.
  await waitForAlerts(deployment);
  await waitForAlerts(deployment);
  feed.moveToPhase('fullTime');
  await waitForAlerts(deployment);
  return Promise.all(devices.map(device => summarizeAlerts(deployment, device)));
}

describe('two API and two worker processes', () => {
  it('log and push the same alerts as one process', async () => {
    const single = await startDeployment();
    const server = await single.startProcess('all');
    const expected = await playGameweek(single, server, server);
    await server.sendSignal('SIGTERM');
    const scaled = await startDeployment();
    const [firstApi, secondApi] = await startFourProcesses(scaled);

    const summaries = await playGameweek(scaled, firstApi, secondApi);

    expect(summaries).toEqual(expected);
    expect(summaries[0]?.pushedKinds).toEqual(
      expect.arrayContaining(['goal', 'correction', 'fullTime']),
    );
  });

  it("send a goal once to each of a device's sockets, whichever process holds it", async () => {
    const deployment = await startDeployment();
    const [firstApi, secondApi] = await startFourProcesses(deployment);
    const device = await followTeam(firstApi);
    const sockets = await Promise.all(
      [firstApi, secondApi].map(({ url }) => openDeviceSocket(url, device)),
    );

    deployment.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await waitForAlerts(deployment);

    for (const socket of sockets) {
      await socket.waitForMessage('alert');
      expect(await socket.collectMessages('alert')).toMatchObject([{ alert: { kind: 'goal' } }]);
    }
  });
});
