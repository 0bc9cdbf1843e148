import { beforeEach, describe, expect, it } from 'vitest';
import { ALL_PATHS } from '../../dev/feed/feedServer.js';
import { DEMO_ENTRY_ID } from '../../dev/simulator/leagues/leagueCatalog.js';
import { fetchMatchup } from '../support/matchupRequests.js';
import { openSocket } from '../support/socketClient.js';
import { blockIngestionOfGoal, waitForNextRequest } from './support/alertPipeline.js';
import {
  startDeployment,
  startReadyServer,
  type DeployedProcess,
  type Deployment,
} from './support/deployment.js';

let deployment: Deployment;
let server: DeployedProcess;

beforeEach(async () => {
  deployment = await startDeployment();
  server = await startReadyServer(deployment);
});

/** Sends SIGTERM, and releases `lock` once a closed socket shows that the shutdown has begun. */
async function terminateWhileBlocked(lock: { release(): void }): Promise<number | null> {
  const socket = await openSocket(server.url);
  const exitCode = server.sendSignal('SIGTERM');
  await socket.waitForClose();
  lock.release();
  return exitCode;
}

describe('on SIGTERM, the server exits with code 0', () => {
  it('after answering a request that still has to read the feed', async () => {
    const tableLock = await deployment.database.holdLock('lock table team_index');
    const matchup = fetchMatchup(server, DEMO_ENTRY_ID);
    await deployment.database.waitForBlockedQuery('^select .* from "team_index"');

    const [{ team }, exitCode] = await Promise.all([matchup, terminateWhileBlocked(tableLock)]);

    expect(team.entryId).toBe(DEMO_ENTRY_ID);
    expect(exitCode).toBe(0);
  });

  it('after committing the poll that is in progress', async () => {
    const tableLock = await blockIngestionOfGoal(deployment);

    const exitCode = await terminateWhileBlocked(tableLock);

    expect(await deployment.database.hasRows('select from feed_events')).toBe(true);
    expect(exitCode).toBe(0);
  });

  it('while the feed hangs', async () => {
    deployment.feed.addFault(ALL_PATHS, { kind: 'hang' });
    await waitForNextRequest(deployment, ALL_PATHS);

    expect(await server.sendSignal('SIGTERM')).toBe(0);
  });
});
