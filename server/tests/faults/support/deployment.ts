import path from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { startMockGateway } from '../../../dev/mockGateway.js';
import { createServerEnvironment, RELAXED_RATE_LIMITS } from '../../../dev/serverEnvironment.js';
import { createSimulatedClock } from '../../../dev/simulatedClock.js';
import { startSimulatedFeed } from '../../../dev/simulator/simulatedFeed.js';
import { startSmtpInbox } from '../../../dev/smtpInbox.js';
import type { Config } from '../../../src/config.js';
import { getReadinessContract } from '../../../src/http/contracts/health.js';
import { createApiClient, type ApiClient } from '../../support/apiClient.js';
import { startServerProcess, type ServerProcess } from '../../support/serverProcess.js';
import { createControlledDatabase } from './databaseControls.js';
import { waitUntil } from './waitUntil.js';

/** Early in the season, so that the first poll has few gameweeks to store. */
export const GAMEWEEK = 3;

type Environment = Record<string, string>;

export type Deployment = Awaited<ReturnType<typeof startSharedDeployment>>;

export interface DeployedProcess extends ServerProcess {
  api: ApiClient;
}

export async function waitUntilReady({ api }: DeployedProcess): Promise<void> {
  await waitUntil(async () => (await api.send(getReadinessContract)).ok);
}

/**
 * Starts what surrounds the server's processes. They run on the real clock, while the feed is
 * frozen during play. With LOG_LEVEL set, their logs are printed. The caller must call `stop`.
 */
export async function startSharedDeployment(overrides: Environment = {}) {
  const [database, feed, gateway, inbox] = await Promise.all([
    createControlledDatabase(),
    startSimulatedFeed({
      clock: createSimulatedClock(),
      startAt: { gameweek: GAMEWEEK, phase: 'live' },
    }),
    startMockGateway(),
    startSmtpInbox(),
  ]);
  const processes: ServerProcess[] = [];
  const environment = {
    ...createServerEnvironment({ databaseUrl: database.url, feed, smtpUrl: inbox.url }),
    ...RELAXED_RATE_LIMITS,
    DATABASE_POOL_SIZE: '4',
    LIVE_POLL_INTERVAL_MS: '250',
    PUSH_GATEWAY_URL: gateway.url,
    TEAM_INDEX_REQUESTS_PER_SECOND: '0',
    ...overrides,
  };

  async function startProcess(role: Config['PROCESS_ROLE']): Promise<DeployedProcess> {
    const serverProcess = await startServerProcess({
      entryPath: path.join(inject('outputDirectory'), 'main.js'),
      environment: { ...environment, PROCESS_ROLE: role },
      onLogLine: process.env.LOG_LEVEL ? console.log : undefined,
    });
    processes.push(serverProcess);
    return { ...serverProcess, api: createApiClient(() => serverProcess.url) };
  }

  async function stop() {
    await Promise.all(processes.map(({ sendSignal }) => sendSignal('SIGKILL')));
    await Promise.all([feed.stop(), gateway.stop(), inbox.stop(), database.drop()]);
  }

  return { database, feed, gateway, inbox, environment, startProcess, stop };
}

/** A deployment that stops when the current test ends. */
export async function startDeployment(overrides?: Environment): Promise<Deployment> {
  const deployment = await startSharedDeployment(overrides);
  onTestFinished(deployment.stop);
  return deployment;
}

/** Starts one process with both roles, and waits for its first poll. */
export async function startReadyServer(deployment: Deployment): Promise<DeployedProcess> {
  const server = await deployment.startProcess('all');
  await waitUntilReady(server);
  return server;
}
