import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID, ENTRY_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { HOUR_MS } from '../../../src/domain/durations.js';
import { getMatchupContract } from '../../../src/http/contracts/matchup.js';
import { updatePrefsContract } from '../../../src/http/contracts/prefs.js';
import { followTeams, listAlerts, selectPick } from '../../support/alertActions.js';
import type { DeviceClient } from '../../support/apiClient.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;
let device: DeviceClient;

beforeEach(async () => {
  server = await startTestServer();
  server.feed.cancelUpcomingEvents();
  device = await followTeams(server);
});
afterEach(() => server.stop());

async function scoreGoal(entryId = DEMO_ENTRY_ID) {
  const goal = server.feed.scoreGoalForEntry(entryId);
  await server.poll();
  return goal;
}

async function withdrawGoal(scorerId: number) {
  server.feed.withdrawGoal(scorerId);
  await server.poll();
  await server.poll();
}

describe('a goal', () => {
  it('is pushed once, however often the feed repeats it', async () => {
    const { scorerId } = await scoreGoal();
    await server.poll();

    expect(server.pushSender.pushes).toMatchObject([
      { token: { deviceId: device.deviceId }, payload: { kind: 'goal', playerIds: [scorerId] } },
    ]);
  });

  it('carries the matchup score', async () => {
    await scoreGoal();

    const [alert] = await listAlerts(device, 'goal');
    const { team, opponent } = await server.api.call(getMatchupContract, {
      params: { entryId: DEMO_ENTRY_ID },
    });
    expect(alert?.body).toContain([team.score, opponent?.score].join('–'));
  });

  it("is marked when it is the opponent's", async () => {
    await scoreGoal(server.feed.getOpponentEntryId(DEMO_ENTRY_ID));

    expect(await listAlerts(device, 'goal')).toMatchObject([{ isAboutOpponent: true }]);
  });

  it("is one alert, from the scorer's side, on a device that follows both teams", async () => {
    const opponentEntryId = server.feed.getOpponentEntryId(DEMO_ENTRY_ID);
    const twoTeamDevice = await followTeams(server, [opponentEntryId, DEMO_ENTRY_ID]);

    await scoreGoal();

    const alerts = await listAlerts(twoTeamDevice);
    expect(alerts).toHaveLength(1);
    expect(alerts[0]?.body).toMatch(/^Net Six and Chill · You/);
  });

  it("by the opponent's player is skipped when that switch is off", async () => {
    const otherDevice = await followTeams(server);
    await device.call(updatePrefsContract, { body: { opponentScoring: false } });

    await scoreGoal(server.feed.getOpponentEntryId(DEMO_ENTRY_ID));

    expect(server.pushSender.pushes.map(push => push.token.deviceId)).toEqual([
      otherDevice.deviceId,
    ]);
  });

  it('is not sent to a device that linked the team after the poll', async () => {
    server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await server.runJob('pollGame');
    server.clock.advanceBy(1);
    const lateDevice = await followTeams(server);

    await server.poll();

    expect(await listAlerts(lateDevice)).toEqual([]);
    expect(await listAlerts(device)).toHaveLength(1);
  });
});

describe('a withdrawn goal', () => {
  it('gives goal, correction, goal when the count goes 1, 0, 1', async () => {
    const { scorerId } = await scoreGoal();
    await withdrawGoal(scorerId);
    await scoreGoal();

    expect(await listAlerts(device)).toMatchObject([
      { kind: 'goal', playerIds: [scorerId] },
      { kind: 'correction', playerIds: [scorerId] },
      { kind: 'goal', playerIds: [scorerId] },
    ]);
  });

  it('is not corrected on a device that never had the goal', async () => {
    const { scorerId } = await scoreGoal();
    const lateDevice = await followTeams(server);

    await withdrawGoal(scorerId);

    expect(await listAlerts(lateDevice)).toEqual([]);
  });
});

it("pushes one auto-sub when a starter's fixture ends without him", async () => {
  const starter = selectPick(server, pick => pick.isStarter && pick.isOnPitch);
  server.feed.keepPlayerOut(starter.id);

  while (server.clock.getTime() < server.feed.getGameweek().settledAt) {
    await server.runJobsAt([server.clock.getTime() + 3 * HOUR_MS]);
  }

  const { subs } = server.feed.getOfficialResult(DEMO_ENTRY_ID);
  const pushes = server.pushSender.pushes.filter(
    ({ payload }) => payload.kind === 'autoSub' && payload.playerIds.includes(starter.id),
  );
  expect(pushes).toHaveLength(1);
  expect(subs.map(sub => sub.inPlayerId)).toContain(pushes[0]?.payload.playerIds[0]);
});

describe('full time', () => {
  it('links to the review', async () => {
    await server.advanceTo('fullTime');

    const [alert] = await listAlerts(device, 'fullTime');
    expect(alert?.link).toBe(`draftside://team/${DEMO_ENTRY_ID}/review/21`);
  });

  it('says that the result is provisional', async () => {
    await server.advanceTo('fullTime');

    const [alert] = await listAlerts(device, 'fullTime');
    expect(alert?.body).toContain('Provisional');
  });

  it.each(['headToHead', 'classic', 'oddSized'] as const)(
    'is sent once with the official score in the %s league',
    async leagueName => {
      const follower = await followTeams(server, [ENTRY_IDS[leagueName]]);

      await server.advanceTo('final');

      const alerts = await listAlerts(follower, 'fullTime', 'correction');
      expect(alerts).toHaveLength(1);
      expect(alerts[0]?.title).toContain(
        ` ${server.feed.getOfficialResult(ENTRY_IDS[leagueName]).score}`,
      );
    },
  );

  it('is not sent to a device that linked the team after the last whistle', async () => {
    await server.advanceTo('fullTime');
    const lateDevice = await followTeams(server);

    await server.advanceTo('final');

    expect(await listAlerts(lateDevice, 'fullTime', 'autoSub')).toEqual([]);
  });
});
