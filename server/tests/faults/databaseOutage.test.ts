import { beforeEach, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID } from '../../dev/simulator/leagues/leagueCatalog.js';
import { listAlertsContract } from '../../src/http/contracts/alerts.js';
import { registerDeviceContract } from '../../src/http/contracts/device.js';
import { getReadinessContract } from '../../src/http/contracts/health.js';
import { searchTeamsContract } from '../../src/http/contracts/teams.js';
import type { DeviceClient } from '../support/apiClient.js';
import { fetchMatchup } from '../support/matchupRequests.js';
import { openSocket } from '../support/socketClient.js';
import {
  blockIngestionOfGoal,
  followTeam,
  listAlertKinds,
  ONE_GOAL,
  waitForAlerts,
} from './support/alertPipeline.js';
import { startDeployment, type DeployedProcess, type Deployment } from './support/deployment.js';
import { waitUntil } from './support/waitUntil.js';

/** Long enough for each process's first attempts to reconnect to fail. */
const OUTAGE_SECONDS = 3;

let deployment: Deployment;
let apiProcess: DeployedProcess;
let device: DeviceClient;

beforeEach(async () => {
  deployment = await startDeployment();
  [apiProcess] = await Promise.all([
    deployment.startProcess('api'),
    deployment.startProcess('worker'),
  ]);
  device = await followTeam(apiProcess);
});

describe('when PostgreSQL drops every connection', () => {
  it('a goal whose transaction was open is logged and pushed once', async () => {
    const tableLock = await blockIngestionOfGoal(deployment);

    await deployment.database.terminateServerConnections();
    tableLock.release();
    await waitForAlerts(deployment);

    expect(await listAlertKinds(deployment, device)).toEqual(ONE_GOAL);
  });

  it('a subscribed socket still gets the next score', async () => {
    const socket = await openSocket(apiProcess.url);
    socket.sendMessage({ type: 'subscribe', entryId: DEMO_ENTRY_ID });
    const { matchup: before } = await socket.waitForMessage('matchup');

    await deployment.database.terminateServerConnections();
    deployment.feed.scoreGoalForEntry(DEMO_ENTRY_ID);

    const { matchup: after } = await socket.waitForMessage('matchup', 1);
    expect(after.team.score).toBeGreaterThan(before.team.score);
  });
});

describe('when PostgreSQL refuses connections', () => {
  it('reads, writes and the readiness check answer 503', async () => {
    const { api } = apiProcess;
    await deployment.database.startOutage();

    const errors = await Promise.all([
      device.callExpectingError(listAlertsContract),
      api.callExpectingError(searchTeamsContract, { query: { q: 'net six' } }),
      api.callExpectingError(registerDeviceContract, { body: { platform: 'ios' } }),
      api.callExpectingError(getReadinessContract),
    ]);

    for (const error of errors) {
      expect(error).toMatchObject({ status: 503, code: 'databaseUnavailable' });
    }
  });

  it('a matchup that is in memory is still served', async () => {
    await waitUntil(() => deployment.database.hasRows('select from league_syncs'));
    await waitForAlerts(deployment);
    const expected = await fetchMatchup(apiProcess, DEMO_ENTRY_ID);

    await deployment.database.startOutage();

    const matchup = await fetchMatchup(apiProcess, DEMO_ENTRY_ID);
    expect(matchup.team).toEqual(expected.team);
  });

  it('a goal is logged and pushed once after the outage, without a restart', async () => {
    const tableLock = await blockIngestionOfGoal(deployment);
    await deployment.database.startOutage();
    tableLock.release();
    await waitUntil(
      async () => (await apiProcess.readMetric('draftside_feed_age_seconds')) > OUTAGE_SECONDS,
    );

    await deployment.database.endOutage();
    await waitForAlerts(deployment);

    expect(await listAlertKinds(deployment, device)).toEqual(ONE_GOAL);
  });
});
