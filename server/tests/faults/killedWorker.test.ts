import { beforeEach, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID } from '../../dev/simulator/leagues/leagueCatalog.js';
import type { DeviceClient } from '../support/apiClient.js';
import {
  blockIngestionOfGoal,
  followTeam,
  listAlertKinds,
  ONE_GOAL,
  waitForAlerts,
  waitForEmptyOutbox,
} from './support/alertPipeline.js';
import { startDeployment, type DeployedProcess, type Deployment } from './support/deployment.js';
import { waitUntil } from './support/waitUntil.js';

let deployment: Deployment;
let worker: DeployedProcess;
let device: DeviceClient;

beforeEach(async () => {
  deployment = await startDeployment();
  [worker, device] = await Promise.all([
    deployment.startProcess('worker'),
    deployment.startProcess('api').then(followTeam),
  ]);
});

async function resumeWithNewWorker() {
  await deployment.startProcess('worker');
  await waitForAlerts(deployment);
}

describe('a goal is logged and pushed once after SIGKILL', () => {
  it('between storing the new scores and storing their event', async () => {
    const tableLock = await blockIngestionOfGoal(deployment);

    await worker.sendSignal('SIGKILL');
    tableLock.release();
    await resumeWithNewWorker();

    expect(await listAlertKinds(deployment, device)).toEqual(ONE_GOAL);
  });

  it('between logging the alert and marking its event as processed', async () => {
    const { database, feed } = deployment;
    // The job's lock keeps the event pending until its row is locked.
    const jobLock = await database.holdLock("select pg_advisory_lock(hashtext('raiseAlerts'))");
    feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await waitUntil(() => database.hasRows('select from feed_events where processed_at is null'));
    const rowLock = await database.holdLock('select from feed_events for update');
    jobLock.release();
    await database.waitForBlockedQuery('update "feed_events"');
    await waitForEmptyOutbox(deployment);

    await worker.sendSignal('SIGKILL');
    // PostgreSQL would otherwise complete the blocked statement of the dead client.
    await database.cancelBlockedQueries();
    rowLock.release();
    await resumeWithNewWorker();

    expect(await listAlertKinds(deployment, device)).toEqual(ONE_GOAL);
  });

  it('while the gateway holds the request', async () => {
    const { gateway, feed } = deployment;
    gateway.setOutage('hang');
    feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await waitUntil(() => gateway.requests.length > 0);

    await worker.sendSignal('SIGKILL');
    gateway.setOutage(null);
    await resumeWithNewWorker();

    expect(await listAlertKinds(deployment, device)).toEqual(ONE_GOAL);
  });
});
