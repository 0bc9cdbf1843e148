import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { FeedFault } from '../../dev/feed/feedFaults.js';
import { ALL_PATHS } from '../../dev/feed/feedServer.js';
import { DEMO_ENTRY_ID } from '../../dev/simulator/leagues/leagueCatalog.js';
import { MINUTE_MS } from '../../src/domain/durations.js';
import { fetchMatchup } from '../support/matchupRequests.js';
import {
  followTeam,
  listAlertKinds,
  ONE_GOAL,
  waitForAlerts,
  waitForNextRequest,
} from './support/alertPipeline.js';
import {
  startDeployment,
  startReadyServer,
  startSharedDeployment,
  type DeployedProcess,
  type Deployment,
} from './support/deployment.js';

const FAULTS: [string, FeedFault][] = [
  ['answers 429', { kind: 'status', status: 429, retryAfterSeconds: 1 }],
  ['answers 503', { kind: 'status', status: 503 }],
  ['answers with HTML', { kind: 'html' }],
  ['truncates its JSON', { kind: 'truncated' }],
  ['goes back to an older snapshot', { kind: 'olderSnapshot', ageMs: 60 * MINUTE_MS }],
  ['hangs', { kind: 'hang' }],
];

describe('a short feed outage', () => {
  let deployment: Deployment;
  let server: DeployedProcess;

  beforeAll(async () => {
    deployment = await startSharedDeployment();
    server = await startReadyServer(deployment);
  });
  afterAll(() => deployment.stop());

  it.each(FAULTS)('only delays a goal when the feed %s', async (_description, fault) => {
    const { feed } = deployment;
    const device = await followTeam(server);
    const lastGood = await fetchMatchup(server, DEMO_ENTRY_ID);

    feed.addFault(ALL_PATHS, fault);
    feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await waitForNextRequest(deployment, '/game');
    const { updatedAt } = await fetchMatchup(server, DEMO_ENTRY_ID);
    await waitForNextRequest(deployment, '/game');
    const duringOutage = await fetchMatchup(server, DEMO_ENTRY_ID);
    feed.clearFaults();
    await waitForAlerts(deployment);

    expect(duringOutage).toEqual({ ...lastGood, updatedAt });
    expect(await listAlertKinds(deployment, device)).toEqual(ONE_GOAL);
  });
});

describe('a feed outage that lasts until the gameweek is over', () => {
  it('ends with the result and no scoring alerts', async () => {
    const deployment = await startDeployment();
    const { database, feed } = deployment;
    const device = await followTeam(await deployment.startProcess('all'));
    feed.addFault(ALL_PATHS, { kind: 'status', status: 503 });
    await waitForNextRequest(deployment, '/game');
    // The server's clock cannot be advanced, so its last read is backdated, between two polls.
    await database.runQuery(`
      select pg_advisory_xact_lock(hashtext('pollGame'));
      update seasons set poll_state =
        jsonb_set(poll_state::jsonb, '{lastLiveRead,readAt}', to_jsonb(now() - interval '2 days'))`);

    feed.moveToPhase('fullTime');
    feed.clearFaults();
    await waitForAlerts(deployment);

    expect(await listAlertKinds(deployment, device)).toEqual({
      logged: ['fullTime'],
      pushed: ['fullTime'],
    });
  });
});
