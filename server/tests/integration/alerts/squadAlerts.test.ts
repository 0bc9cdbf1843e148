import { invariant } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  DEMO_ENTRY_ID,
  ENTRY_IDS,
  LEAGUE_IDS,
} from '../../../dev/simulator/leagues/leagueCatalog.js';
import { listPlayersContract } from '../../../src/http/contracts/players.js';
import { addWatchItemContract } from '../../../src/http/contracts/watchlist.js';
import { followTeams, listAlerts, selectAvailableStarter } from '../../support/alertActions.js';
import type { DeviceClient } from '../../support/apiClient.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const LEAGUE_ID = LEAGUE_IDS.headToHead;
const RIVAL_ENTRY_ID = DEMO_ENTRY_ID + 1;
const BODY_WITHOUT_DETAILS = 'Gameweek 22 claims have been processed.';

let server: TestServer;
let device: DeviceClient;

beforeEach(async () => {
  server = await startTestServer({ startAt: { gameweek: 22, phase: 'beforeWaivers' } });
  device = await followTeams(server);
});
afterEach(() => server.stop());

it('sends one injury alert for a player who is flagged during a restart', async () => {
  const starter = selectAvailableStarter(server);
  await server.restart();
  server.feed.setAvailability(starter.id, { status: 'i' });

  await server.poll();
  await server.poll();

  expect(await listAlerts(device)).toMatchObject([
    { kind: 'injury', title: `${starter.name} is injured`, playerIds: [starter.id] },
  ]);
});

describe('watchlist', () => {
  function selectFreeAgentId(): number {
    const [freeAgent] = server.feed.listFreeAgents(LEAGUE_ID);
    invariant(freeAgent, `League ${LEAGUE_ID} has no free agent`);
    return freeAgent.id;
  }

  function watchPlayer(playerId: number) {
    return device.call(addWatchItemContract, { body: { leagueId: LEAGUE_ID, playerId } });
  }

  it('pushes to the watcher alone when a free agent is picked up', async () => {
    const playerId = selectFreeAgentId();
    await followTeams(server);
    await watchPlayer(playerId);

    server.feed.signFreeAgent({ entryId: RIVAL_ENTRY_ID, inPlayerId: playerId });
    await server.poll();

    expect(server.pushSender.pushes).toMatchObject([
      {
        token: { deviceId: device.deviceId },
        payload: { kind: 'watchlist', playerIds: [playerId] },
      },
    ]);
  });

  it('removes a watched player from the free agents when he is picked up', async () => {
    const playerId = selectFreeAgentId();
    await watchPlayer(playerId);

    server.feed.signFreeAgent({ entryId: RIVAL_ENTRY_ID, inPlayerId: playerId });
    await server.poll();

    const { players } = await server.api.call(listPlayersContract, {
      query: { leagueId: LEAGUE_ID },
    });
    expect(players.map(player => player.id)).not.toContain(playerId);
  });

  it('ignores a move from before the player was watched', async () => {
    const playerId = selectFreeAgentId();
    server.feed.signFreeAgent({ entryId: RIVAL_ENTRY_ID, inPlayerId: playerId });
    await server.runJob('refreshFollowedSquads');
    server.clock.advanceBy(1);
    await watchPlayer(playerId);

    await server.poll();

    expect(await listAlerts(device)).toEqual([]);
  });
});

describe('waivers processed', () => {
  function advanceSeconds(secondCount: number) {
    return server.runJobsAt([server.clock.getTime() + secondCount * 1000]);
  }

  it('names the players that the team won, once', async () => {
    const previousPlayerIds = server.feed.getSquad(DEMO_ENTRY_ID).map(player => player.id);

    await server.advanceTo('waiversProcessed');
    await advanceSeconds(90);

    const [arrival] = server.feed
      .getSquad(DEMO_ENTRY_ID)
      .filter(player => !previousPlayerIds.includes(player.id));
    const alerts = await listAlerts(device, 'waiversProcessed');
    expect(alerts).toHaveLength(1);
    expect(alerts[0]?.playerIds).toContain(arrival?.id);
  });

  it('waits 90 seconds for a league that cannot be read, then sends no details', async () => {
    server.feed.addFault(`/league/${LEAGUE_ID}/details`, { kind: 'html' });
    await server.advanceTo('waiversProcessed');

    await advanceSeconds(89);
    const earlyAlerts = await listAlerts(device, 'waiversProcessed');
    await advanceSeconds(1);

    expect(earlyAlerts).toEqual([]);
    expect(await listAlerts(device, 'waiversProcessed')).toMatchObject([
      { body: BODY_WITHOUT_DETAILS },
    ]);
  });

  it('is not repeated while the processed flag lingers after the deadline', async () => {
    await server.advanceTo('waiversProcessed');

    await server.runJobsAt([server.feed.getGameweek(22).startedAt]);
    await advanceSeconds(90);

    expect(await listAlerts(device, 'waiversProcessed')).toHaveLength(1);
  });

  it('is not sent for a league that has not drafted', async () => {
    const undraftedDevice = await followTeams(server, [ENTRY_IDS.notDrafted]);

    await server.advanceTo('waiversProcessed');
    await advanceSeconds(90);

    expect(await listAlerts(undraftedDevice)).toEqual([]);
  });
});
