import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID } from '../../dev/simulator/leagues/leagueCatalog.js';
import { getMatchupContract } from '../../src/http/contracts/matchup.js';
import { fetchMatchup } from '../support/matchupRequests.js';
import { followTeam, listAlertKinds, ONE_GOAL, waitForAlerts } from './support/alertPipeline.js';
import {
  GAMEWEEK,
  startDeployment,
  startReadyServer,
  type DeployedProcess,
} from './support/deployment.js';
import { waitUntil } from './support/waitUntil.js';

const FIRST_UNKNOWN_ENTRY_ID = 1_000_000;
/** More than the feed's rate limit admits in two seconds. */
const BATCH_SIZE = 60;

/** Requests a new batch of unknown ids as soon as the last is answered, until `stop` is called. */
function startUnknownIdRequests({ api }: DeployedProcess) {
  const errorCodes = new Set<string>();
  const controller = new AbortController();

  async function requestEntry(entryId: number) {
    const { code } = await api.callExpectingError(getMatchupContract, { params: { entryId } });
    errorCodes.add(code);
  }

  async function requestBatches() {
    for (let entryId = FIRST_UNKNOWN_ENTRY_ID; !controller.signal.aborted; entryId += BATCH_SIZE) {
      await Promise.all(range(entryId, entryId + BATCH_SIZE).map(requestEntry));
    }
  }

  const completion = requestBatches();
  return {
    errorCodes,
    stop: async () => {
      controller.abort();
      await completion;
    },
  };
}

describe('continuous requests for unknown ids', () => {
  it("leave enough of the feed's rate limit for polling and for a known league", async () => {
    const deployment = await startDeployment({
      FEED_REQUESTS_PER_SECOND: '25',
      LIVE_POLL_INTERVAL_MS: '500',
    });
    const server = await startReadyServer(deployment);
    const device = await followTeam(server);
    const requests = startUnknownIdRequests(server);
    await waitUntil(() => requests.errorCodes.has('rateLimited'));

    const earlierMatchup = await fetchMatchup(server, DEMO_ENTRY_ID, GAMEWEEK - 1);
    deployment.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await waitForAlerts(deployment);
    await requests.stop();

    expect(earlierMatchup.state).toBe('final');
    expect(await listAlertKinds(deployment, device)).toEqual(ONE_GOAL);
    expect(requests.errorCodes).toEqual(new Set(['teamNotFound', 'rateLimited']));
  });
});
