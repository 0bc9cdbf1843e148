import { pick } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID, ENTRY_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { alertLog } from '../../../src/db/schema/alertLog.js';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/durations.js';
import { updatePrefsContract } from '../../../src/http/contracts/prefs.js';
import { listRemindersContract } from '../../../src/http/contracts/reminders.js';
import {
  followTeams,
  listAlerts,
  selectAvailableStarter,
  selectPick,
} from '../../support/alertActions.js';
import { buildAddressedAlert, storeAlerts } from '../../support/alertBuilders.js';
import type { DeviceClient } from '../../support/apiClient.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const NEXT_GAMEWEEK = 22;

let server: TestServer;
let device: DeviceClient;

beforeEach(async () => {
  server = await startTestServer();
  device = await followTeams(server);
});
afterEach(() => server.stop());

describe('waiver deadline', () => {
  const getDueTime = () => server.feed.getGameweek(NEXT_GAMEWEEK).waiversAt - DAY_MS;

  it('is sent 24 hours ahead, once to a device with two teams', async () => {
    const twoTeamDevice = await followTeams(server, [DEMO_ENTRY_ID, ENTRY_IDS.classic]);

    await server.runJobsAt([getDueTime() - MINUTE_MS, getDueTime(), getDueTime() + MINUTE_MS]);

    expect(await listAlerts(twoTeamDevice, 'waiverDeadline')).toMatchObject([
      { title: 'Waivers close in 24 hours', createdAt: new Date(getDueTime()).toISOString() },
    ]);
  });

  it('is dropped when the server is down until the deadline', async () => {
    await server.runJobsAt([getDueTime() + DAY_MS]);

    expect(await listAlerts(device, 'waiverDeadline')).toEqual([]);
  });

  it("is sent although the same gameweek's was logged last season", async () => {
    const dedupeKey = `2025:waiverDeadline:${NEXT_GAMEWEEK}`;
    await storeAlerts(server, [buildAddressedAlert(device, { kind: 'waiverDeadline', dedupeKey })]);

    await server.runJobsAt([getDueTime()]);

    expect(await listAlerts(device, 'waiverDeadline')).toMatchObject([
      { dedupeKey },
      { dedupeKey: `2026:waiverDeadline:${NEXT_GAMEWEEK}` },
    ]);
  });

  it('is not fanned out again on a later run', async () => {
    await server.runJobsAt([getDueTime()]);
    await server.infrastructure.database.delete(alertLog);

    await server.runJob('raiseReminders');

    expect(await listAlerts(device)).toEqual([]);
  });

  it('is listed for local scheduling with the key and text of the push', async () => {
    const { reminders } = await device.call(listRemindersContract);

    await server.runJobsAt([getDueTime()]);

    const pushed = (await listAlerts(device, 'waiverDeadline')).map(alert => ({
      ...pick(alert, ['dedupeKey', 'category', 'title', 'body', 'link']),
      dueAt: alert.createdAt,
    }));
    expect(pushed).toEqual([reminders[0]]);
  });

  it.each([
    ['waiver alerts are off', { waivers: false }],
    ['the team is muted', { mutedEntryIds: [DEMO_ENTRY_ID] }],
    [
      'it falls in quiet hours',
      { quietHours: { isEnabled: true, startMinute: 0, endMinute: 1439 } },
    ],
  ])('is not listed when %s', async (_description, body) => {
    await device.call(updatePrefsContract, { body });

    expect((await device.call(listRemindersContract)).reminders).toEqual([]);
  });
});

describe('lineup check', () => {
  const getDueTime = () => server.feed.getGameweek(NEXT_GAMEWEEK).deadlineAt - 90 * MINUTE_MS;

  async function advanceWithFitSquad(time: number) {
    await server.advanceTo('waiversProcessed');
    for (const player of server.feed.getSquad(DEMO_ENTRY_ID)) {
      server.feed.setAvailability(player.id, { status: 'a' });
    }
    await server.runJobsAt([time]);
  }

  function injureStarter() {
    const starter = selectAvailableStarter(server);
    server.feed.setAvailability(starter.id, { status: 'i' });
    return starter;
  }

  it('names an injured starter 90 minutes before the deadline, once', async () => {
    await advanceWithFitSquad(getDueTime() - 2 * MINUTE_MS);
    const starter = injureStarter();

    await server.runJobsAt([getDueTime() - MINUTE_MS, getDueTime(), getDueTime() + MINUTE_MS]);

    expect(await listAlerts(device, 'lineupCheck')).toMatchObject([
      {
        body: `Your expected lineup has ${starter.name} (injured). Deadline in 90 minutes.`,
        playerIds: [starter.id],
        wasPushed: true,
      },
    ]);
  });

  it('is sent when the first starter is flagged inside the 90 minutes', async () => {
    await advanceWithFitSquad(getDueTime());
    const starter = injureStarter();

    await server.poll();

    expect(await listAlerts(device, 'lineupCheck')).toMatchObject([{ playerIds: [starter.id] }]);
  });

  it('reaches a device that links the team inside the 90 minutes', async () => {
    await advanceWithFitSquad(getDueTime());
    injureStarter();
    await server.poll();

    const lateDevice = await followTeams(server);
    await server.poll();

    expect(await listAlerts(lateDevice, 'lineupCheck')).toHaveLength(1);
  });
});

it('sends team news once, 60 minutes before a kickoff', async () => {
  const kickoffAt = Date.parse('2027-01-10T14:00:00Z');
  const clubIds = server.feed
    .getGameweek()
    .fixtures.filter(fixture => fixture.kickoffAt === kickoffAt)
    .flatMap(({ homeClub, awayClub }) => [homeClub.id, awayClub.id]);
  const starter = selectPick(
    server,
    ({ isStarter, clubId }) => isStarter && clubIds.includes(clubId),
  );
  server.feed.setAvailability(starter.id, { status: 'd' });

  await server.runJobsAt([61, 60, 59].map(minuteCount => kickoffAt - minuteCount * MINUTE_MS));

  const alerts = await listAlerts(device, 'teamNews');
  expect(alerts).toMatchObject([{ title: 'Team news: kickoff in 60 minutes' }]);
  expect(alerts[0]?.body).toContain(`${starter.name}: Knock – 50% chance of playing.`);
});
