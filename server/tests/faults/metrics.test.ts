import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  startReadyServer,
  startSharedDeployment,
  type DeployedProcess,
  type Deployment,
} from './support/deployment.js';

let deployment: Deployment;
let server: DeployedProcess;

beforeAll(async () => {
  deployment = await startSharedDeployment();
  server = await startReadyServer(deployment);
});
afterAll(() => deployment.stop());

describe('metrics', () => {
  it.each([
    'draftside_feed_age_seconds',
    'draftside_alert_queue_lag_seconds',
    'draftside_alert_latency_seconds_count',
  ])('include %s on METRICS_PORT', async name => {
    expect(await server.readMetric(name)).toBeGreaterThanOrEqual(0);
  });

  it('are not served on the public port', async () => {
    const response = await fetch(`${server.url}/metrics`);

    expect(response.status).toBe(404);
  });
});
