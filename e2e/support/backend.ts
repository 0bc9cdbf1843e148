import { invariant } from 'es-toolkit';
import { startDevServer } from '../../server/dev/devServer.js';
import type { Phase } from '../../server/dev/simulator/phases.js';
import { createApiClient } from '../../server/tests/support/apiClient.js';

/** The production default, so that alerts arrive after the same simulated time as in production. */
const POLL_INTERVAL_MS = 10_000;

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/**
 * Starts the dev server on the simulated feed, with the clock frozen in the 59th minute of a
 * Saturday's 15:00 matches. A function that moves the clock resolves once the server has read the
 * feed and sent its alerts.
 */
export async function startBackend(databaseUrl: string) {
  const server = await startDevServer({
    feedSource: undefined,
    clockRate: 0,
    environment: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      PUSH_GATEWAY_URL: '',
      LIVE_POLL_INTERVAL_MS: String(POLL_INTERVAL_MS),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    },
  });
  const { clock, feed, apiUrl, controlsUrl } = server;
  invariant(feed.kind === 'simulated', `Expected the simulated feed, but its kind is ${feed.kind}`);

  async function postControl(path: string, body: object): Promise<void> {
    const response = await fetch(controlsUrl + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    invariant(response.ok, `POST ${path} failed: ${await response.text()}`);
  }

  function advanceClockBy(advanceByMs: number): Promise<void> {
    return postControl('/clock', { advanceByMs });
  }

  return {
    ...server,
    feed,
    api: createApiClient(() => apiUrl),
    advanceClockBy,
    advanceClockTo: (time: number) => advanceClockBy(time - clock.getTime()),
    pollFeed: () => advanceClockBy(POLL_INTERVAL_MS),
    advanceToPhase: (phase: Phase) => postControl('/jump', { phase }),
    setFeedOutage: (isDown: boolean) => postControl('/feed', { isDown }),
  };
}
