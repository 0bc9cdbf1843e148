import { eq, isNull } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it } from 'vitest';
import {
  DEMO_ENTRY_ID,
  ENTRY_IDS,
  LEAGUE_IDS,
} from '../../../dev/simulator/leagues/leagueCatalog.js';
import { lineups } from '../../../src/db/schema/leagues.js';
import { feedEvents } from '../../../src/db/schema/seasons.js';
import { HOUR_MS } from '../../../src/domain/durations.js';
import { followTeams, listAlerts, selectAvailableStarter } from '../../support/alertActions.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const UNKNOWN_PLAYER_ID = 999_999;

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

async function ingestGoals(...entryIds: number[]) {
  entryIds.forEach(entryId => server.feed.scoreGoalForEntry(entryId));
  await server.runJob('pollGame');
}

it('sends one push when two scheduler runs overlap', async () => {
  await followTeams(server);
  await ingestGoals(DEMO_ENTRY_ID);

  await Promise.all([server.runJobs(), server.runJobs()]);

  expect(server.pushSender.pushes).toMatchObject([{ payload: { kind: 'goal' } }]);
});

it('raises an event that was stored before a restart', async () => {
  const device = await followTeams(server);
  await ingestGoals(DEMO_ENTRY_ID);

  await server.restart();
  await server.runJob('raiseAlerts');

  expect(await listAlerts(device)).toMatchObject([{ kind: 'goal' }]);
});

it('gives each goal of a backlog the score of its own poll', async () => {
  const device = await followTeams(server);
  await ingestGoals(DEMO_ENTRY_ID);
  await ingestGoals(DEMO_ENTRY_ID);

  await server.runJob('raiseAlerts');

  const bodies = (await listAlerts(device, 'goal')).map(alert => alert.body);
  expect(new Set(bodies).size).toBe(2);
});

it('resumes an interrupted event after its last completed league', async () => {
  const completedDevice = await followTeams(server);
  const remainingDevice = await followTeams(server, [ENTRY_IDS.classic]);
  await ingestGoals(DEMO_ENTRY_ID, ENTRY_IDS.classic);
  await server.infrastructure.database
    .update(feedEvents)
    .set({ resumeAfterLeagueId: LEAGUE_IDS.headToHead })
    .where(isNull(feedEvents.processedAt));

  await server.runJob('raiseAlerts');

  expect(await listAlerts(completedDevice)).toEqual([]);
  expect(await listAlerts(remainingDevice, 'goal')).not.toEqual([]);
});

it('raises a goal ahead of an injury that was observed earlier', async () => {
  const device = await followTeams(server);
  server.feed.setAvailability(selectAvailableStarter(server).id, { status: 'i' });
  await server.runJob('refreshCatalog');
  await ingestGoals(DEMO_ENTRY_ID);

  await server.runJob('raiseAlerts');

  expect(await listAlerts(device)).toMatchObject([{ kind: 'goal' }, { kind: 'injury' }]);
});

it('alerts the other leagues when one cannot be scored', async () => {
  await followTeams(server);
  const classicDevice = await followTeams(server, [ENTRY_IDS.classic]);
  await server.infrastructure.database
    .update(lineups)
    .set({ playerIds: [UNKNOWN_PLAYER_ID] })
    .where(eq(lineups.entryId, DEMO_ENTRY_ID));

  await ingestGoals(ENTRY_IDS.classic);
  await server.runJob('raiseAlerts');

  expect(await listAlerts(classicDevice)).toMatchObject([{ kind: 'goal' }]);
});

it("invents no result while the opponent's picks cannot be read", async () => {
  const opponentEntryId = server.feed.getOpponentEntryId(DEMO_ENTRY_ID);
  server.feed.addFault(`/entry/${opponentEntryId}/event/21`, { kind: 'html' });
  const device = await followTeams(server);

  await server.advanceTo('fullTime');

  expect(await listAlerts(device, 'fullTime')).toEqual([]);
});

it('drops a goal that was observed an hour before it could be raised', async () => {
  const device = await followTeams(server);
  await ingestGoals(DEMO_ENTRY_ID);

  server.clock.advanceBy(HOUR_MS);
  await server.runJob('raiseAlerts');

  expect(await listAlerts(device)).toEqual([]);
});

it('reports only the result of a gameweek that ended during an outage', async () => {
  const device = await followTeams(server);

  await server.runJobsAt([server.feed.getGameweek().settledAt]);

  const alerts = await listAlerts(
    device,
    'goal',
    'assist',
    'cleanSheet',
    'autoSub',
    'teamNews',
    'fullTime',
  );
  expect(alerts).toMatchObject([{ kind: 'fullTime' }]);
});

it("never alerts last season's link about the team that now has its id", async () => {
  const device = await followTeams(server);
  server.feed.startNextSeason();
  await server.runJobs();
  const newDevice = await followTeams(server);

  await server.advanceTo('final');

  expect(await listAlerts(device)).toEqual([]);
  expect(await listAlerts(newDevice, 'fullTime')).toHaveLength(1);
});
