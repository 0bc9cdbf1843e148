import { beforeEach, describe, expect, it } from 'vitest';
import {
  DEMO_ENTRY_ID,
  ENTRY_IDS,
  FIRST_SEASON_YEAR,
  LEAGUE_IDS,
} from '../../dev/simulator/leagues/leagueCatalog.js';
import { getMatchupContract } from '../../src/http/contracts/matchup.js';
import { listTeamLinksContract } from '../../src/http/contracts/teamLinks.js';
import type { DeviceClient } from '../support/apiClient.js';
import { fetchMatchup } from '../support/matchupRequests.js';
import { followTeam, listAlertKinds, ONE_GOAL, waitForAlerts } from './support/alertPipeline.js';
import {
  GAMEWEEK,
  startDeployment,
  startReadyServer,
  type DeployedProcess,
  type Deployment,
} from './support/deployment.js';
import { waitUntil } from './support/waitUntil.js';

let deployment: Deployment;
let server: DeployedProcess;

beforeEach(async () => {
  deployment = await startDeployment();
  server = await startReadyServer(deployment);
});

async function moveToNextGameweek() {
  deployment.feed.moveToPhase('live');
  await waitUntil(() => deployment.feed.countRequests(`/event/${GAMEWEEK + 1}/live`) > 1);
}

describe('a followed league whose responses are malformed', () => {
  it("does not stop another league's alerts", async () => {
    const leagueId = LEAGUE_IDS.headToHead;
    const leaguePaths = new RegExp(`/league/${leagueId}/|/entry/${leagueId}\\d\\d/`);
    await followTeam(server, ENTRY_IDS.headToHead);
    deployment.feed.addFault(leaguePaths, { kind: 'malformed' });
    await moveToNextGameweek();
    const device = await followTeam(server, ENTRY_IDS.classic);

    deployment.feed.scoreGoalForEntry(ENTRY_IDS.classic);
    await waitForAlerts(deployment);

    expect(await listAlertKinds(deployment, device)).toEqual(ONE_GOAL);
    await expect(fetchMatchup(server, ENTRY_IDS.headToHead)).rejects.toThrow('feedUnavailable');
  });
});

describe("a season rollover, which gives a linked team's id to a stranger", () => {
  let device: DeviceClient;

  beforeEach(async () => {
    // As in the real game, the new season then opens at an earlier gameweek than the stored one.
    await moveToNextGameweek();
    device = await followTeam(server);
  });

  async function findExpiredLink() {
    const { teamLinks } = await device.call(listTeamLinksContract);
    return teamLinks.find(link => link.isExpired);
  }

  it('shows the linked team until it answers that the season has ended', async () => {
    const { team } = await fetchMatchup(server, DEMO_ENTRY_ID);
    const request = { params: { entryId: DEMO_ENTRY_ID }, query: { season: FIRST_SEASON_YEAR } };
    // With polling paused, the league is read again before the new season is detected.
    const jobLocks = await deployment.database.holdLock(
      "select pg_advisory_lock(hashtext('pollGame')), pg_advisory_lock(hashtext('refreshCatalog'))",
    );

    deployment.feed.startNextSeason();
    deployment.feed.clearRequests();
    const beforeDetection = await waitUntil(async () => {
      const matchup = await server.api.call(getMatchupContract, request);
      return deployment.feed.countRequests(/\/details$/) > 0 && matchup;
    });
    jobLocks.release();
    const expiredLink = await waitUntil(findExpiredLink);

    expect(beforeDetection.team).toMatchObject({ teamName: team.teamName, score: team.score });
    expect(expiredLink.teamName).toBe(team.teamName);
    expect(await server.api.callExpectingError(getMatchupContract, request)).toMatchObject({
      status: 410,
      code: 'seasonEnded',
    });
  });

  it("alerts only the new season's follower", async () => {
    deployment.feed.startNextSeason();
    await waitUntil(findExpiredLink);
    const newDevice = await followTeam(server);

    deployment.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await waitForAlerts(deployment);

    expect(await listAlertKinds(deployment, newDevice)).toEqual(ONE_GOAL);
    expect(await listAlertKinds(deployment, device)).toEqual({ logged: [], pushed: [] });
  });
});
