import { invariant, uniq } from 'es-toolkit';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { DEMO_ENTRY_ID, ENTRY_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import { registerDeviceContract } from '../../../src/http/contracts/device.js';
import {
  getLiveCardContract,
  reportLiveCardContract,
} from '../../../src/http/contracts/liveCard.js';
import { getMatchupContract } from '../../../src/http/contracts/matchup.js';
import { followTeams } from '../../support/alertActions.js';
import type { ApiClient } from '../../support/apiClient.js';
import { registerDeviceWithTeams } from '../../support/deviceActions.js';
import { openDeviceSocket } from '../../support/socketClient.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
  timeZone: 'UTC',
});

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

async function getCard(device: ApiClient) {
  return (await device.call(getLiveCardContract)).card;
}

async function dismissCard(device: ApiClient) {
  const card = await getCard(device);
  invariant(card, 'The device has no card to dismiss');
  const params = { windowId: card.attributes.windowId };
  await device.call(reportLiveCardContract, { params, body: { state: 'dismissed' } });
  return params;
}

async function describeCard(device: ApiClient): Promise<string> {
  const { card, nextWindowStartsAt } = await device.call(getLiveCardContract);
  if (card) {
    return card.dismissAt ? `ended until ${timeFormat.format(new Date(card.dismissAt))}` : 'live';
  }
  return nextWindowStartsAt ? `next at ${timeFormat.format(new Date(nextWindowStartsAt))}` : 'none';
}

it("shows a newly linked team's score, clock and win chance", async () => {
  const device = await registerDeviceWithTeams(server.api, [DEMO_ENTRY_ID]);

  const card = await getCard(device);

  const matchup = await server.api.call(getMatchupContract, { params: { entryId: DEMO_ENTRY_ID } });
  expect(card).toMatchObject({
    attributes: { teamName: 'Net Six and Chill', opponentName: matchup.opponent?.teamName },
    content: {
      teamScore: matchup.team.score,
      teamPlayersLeft: matchup.team.playersLeft,
      opponentScore: matchup.opponent?.score,
      minute: 59,
      winPercent: matchup.winChance?.win,
      rank: null,
    },
  });
});

it('shows the gameweek rank and no opponent in a classic league', async () => {
  const device = await followTeams(server, [ENTRY_IDS.classic]);

  const card = await getCard(device);

  expect(card?.content.rank).toBeGreaterThan(0);
  expect(card?.content).toMatchObject({ opponentScore: null, winPercent: null });
});

it("follows the device's active team", async () => {
  const device = await followTeams(server, [DEMO_ENTRY_ID, ENTRY_IDS.classic]);

  await device.call(registerDeviceContract, {
    body: { platform: 'android', activeEntryId: DEMO_ENTRY_ID },
  });

  expect((await getCard(device))?.attributes.teamName).toBe('Net Six and Chill');
});

it.each([
  ['no team', []],
  ['a team that has not drafted', [ENTRY_IDS.notDrafted]],
])('has no card for a device with %s', async (_description, entryIds) => {
  const device = await followTeams(server, entryIds);

  expect(await describeCard(device)).toBe('none');
});

it('runs one card a day over a three-day gameweek', async () => {
  const device = await followTeams(server);
  const stepTimes = server.feed
    .getGameweek()
    .fixtures.flatMap(({ kickoffAt, finalWhistleAt }) => [
      kickoffAt + 2 * MINUTE_MS,
      finalWhistleAt,
      finalWhistleAt + 30 * MINUTE_MS,
    ])
    .filter(time => time > server.clock.getTime());

  const transitions: string[] = [];
  let previous = await describeCard(device);
  for (const time of uniq(stepTimes).sort((first, second) => first - second)) {
    await server.runJobsAt([time]);
    const description = await describeCard(device);
    if (description !== previous) {
      transitions.push(`${timeFormat.format(time)}: ${description}`);
    }
    previous = description;
  }

  expect(transitions).toEqual([
    'Sat 19:25: ended until Sat 19:55',
    'Sat 19:55: next at Sun 14:00',
    'Sun 14:02: live',
    'Sun 18:25: ended until Sun 18:55',
    'Sun 18:55: next at Mon 20:00',
    'Mon 20:02: live',
    'Mon 21:55: ended until Mon 22:25',
    'Mon 22:25: none',
  ]);
});

it('keeps a dismissed card away after a late report that it is active', async () => {
  const device = await followTeams(server);
  const params = await dismissCard(device);

  await device.call(reportLiveCardContract, { params, body: { state: 'active' } });

  expect(await getCard(device)).toBeNull();
});

it('shows a card again in the window after a dismissal', async () => {
  const device = await followTeams(server);
  await dismissCard(device);
  const { nextWindowStartsAt } = await device.call(getLiveCardContract);

  await server.runJobsAt([Date.parse(nextWindowStartsAt ?? '') + 2 * MINUTE_MS]);

  expect(await describeCard(device)).toBe('live');
});

it("sends the new card to the device's socket after a goal", async () => {
  const device = await followTeams(server);
  const socket = await openDeviceSocket(server.url, device);

  server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
  await server.poll();

  expect(await socket.collectMessages('liveCard')).toEqual([
    { type: 'liveCard', card: await getCard(device) },
  ]);
});

it('lets the card go stale while the feed is down', async () => {
  const device = await followTeams(server);
  server.feed.addFault(/live/, { kind: 'status', status: 503 });

  await server.runJobsAt([server.clock.getTime() + 11 * MINUTE_MS]);

  expect(Date.parse((await getCard(device))?.staleAt ?? '')).toBeLessThan(server.clock.getTime());
});
