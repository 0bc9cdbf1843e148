import { invariant } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startMockGateway, type MockGateway } from '../../../dev/mockGateway.js';
import { DEMO_ENTRY_ID } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import {
  getLiveCardContract,
  reportLiveCardContract,
  updateLiveCardSettingsContract,
} from '../../../src/http/contracts/liveCard.js';
import { followTeams } from '../../support/alertActions.js';
import type { ApiClient } from '../../support/apiClient.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const START_TOKEN = 'start-token';
const UPDATE_TOKEN = 'update-token';
const PERMISSIONS = { areActivitiesEnabled: true, areFrequentPushesEnabled: true };
const SATURDAY_LAST_WHISTLE_MS = Date.parse('2027-01-09T19:25:00Z');

let gateway: MockGateway;
let server: TestServer;
let device: ApiClient;

beforeEach(async () => {
  gateway = await startMockGateway();
  server = await startTestServer({ environment: { PUSH_GATEWAY_URL: gateway.url } });
  device = await registerPhone();
});
afterEach(async () => {
  await server.stop();
  await gateway.stop();
});

async function registerPhone() {
  const phone = await followTeams(server);
  await phone.call(updateLiveCardSettingsContract, {
    body: { ...PERMISSIONS, pushToStartToken: START_TOKEN },
  });
  return phone;
}

async function getCard() {
  const { card } = await device.call(getLiveCardContract);
  invariant(card, 'The device has no card');
  return card;
}

async function reportCard(body: { state: 'active' | 'dismissed'; updateToken?: string }) {
  const { windowId } = (await getCard()).attributes;
  await device.call(reportLiveCardContract, { params: { windowId }, body });
}

function advanceMinutes(minuteCount: number) {
  return server.runJobsAt([server.clock.getTime() + minuteCount * MINUTE_MS]);
}

async function scoreGoal() {
  server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
  await server.poll();
}

function listSubmittedEvents() {
  return gateway.requests.flat().map(notification => notification.event);
}

describe('start', () => {
  it('carries the attributes, the content and a stale date', async () => {
    await advanceMinutes(1);

    const { attributes, content } = await getCard();
    const timestamp = server.clock.getTime() / 1000;
    expect(gateway.acceptedNotifications).toMatchObject([
      {
        tokens: [START_TOKEN],
        topic: 'app.draftside.push-type.liveactivity',
        push_type: 'liveactivity',
        event: 'start',
        timestamp,
        'stale-date': timestamp + 600,
        'attributes-type': 'ScoreCardAttributes',
        attributes,
        'content-state': content,
        alert: { title: 'Kickoff' },
      },
    ]);
  });

  it('is not repeated after an ambiguous result', async () => {
    gateway.setOutage('connectionReset');
    await advanceMinutes(1);

    gateway.setOutage(null);
    await advanceMinutes(1);

    expect(listSubmittedEvents()).toEqual(['start']);
  });

  it('is not repeated after a restart', async () => {
    await advanceMinutes(1);

    await server.restart();
    await advanceMinutes(1);

    expect(listSubmittedEvents()).toEqual(['start']);
  });

  it('is sent once to a phone that registered again after a reinstall', async () => {
    await registerPhone();

    await advanceMinutes(1);

    expect(listSubmittedEvents()).toEqual(['start']);
  });

  it('uses the stored token when a later report omits it', async () => {
    await device.call(updateLiveCardSettingsContract, { body: PERMISSIONS });

    await advanceMinutes(1);

    expect(listSubmittedEvents()).toEqual(['start']);
  });

  it('is not sent to a refused token in the next window', async () => {
    gateway.failToken(START_TOKEN, 'Unregistered');
    await advanceMinutes(1);

    await advanceMinutes(22 * 60);

    expect(listSubmittedEvents()).toEqual(['start']);
  });
});

describe('a card that the app started', () => {
  beforeEach(async () => {
    await reportCard({ state: 'active', updateToken: UPDATE_TOKEN });
    await advanceMinutes(1);
  });

  it('gets a goal at high priority', async () => {
    await scoreGoal();

    expect(gateway.acceptedNotifications.at(-1)).toMatchObject({
      tokens: [UPDATE_TOKEN],
      event: 'update',
      priority: 'high',
      'content-state': (await getCard()).content,
    });
  });

  it('keeps its token when a later report omits it', async () => {
    await reportCard({ state: 'active' });

    await scoreGoal();

    expect(listSubmittedEvents()).toEqual(['update', 'update']);
  });

  it("waits until the goal's alerts have been sent", async () => {
    server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);

    for (const jobName of ['pollGame', 'updateLiveCards', 'raiseAlerts', 'updateLiveCards']) {
      await server.runJob(jobName);
    }

    expect(listSubmittedEvents()).toEqual(['update']);
  });

  it('gets only the newest state after a gateway outage', async () => {
    gateway.setOutage(503);
    await scoreGoal();
    await scoreGoal();

    gateway.setOutage(null);
    await advanceMinutes(1);

    expect(gateway.acceptedNotifications.slice(1)).toMatchObject([
      { 'content-state': (await getCard()).content },
    ]);
  });

  it('ends once, with a dismissal date 30 minutes after the last whistle', async () => {
    await server.runJobsAt([SATURDAY_LAST_WHISTLE_MS]);
    await advanceMinutes(5);

    expect(gateway.acceptedNotifications.slice(1)).toMatchObject([
      {
        event: 'end',
        priority: 'high',
        'content-state': { isEnded: true },
        'dismissal-date': SATURDAY_LAST_WHISTLE_MS / 1000 + 1800,
      },
    ]);
  });

  it('gets nothing after a dismissal', async () => {
    await reportCard({ state: 'dismissed' });

    await scoreGoal();

    expect(listSubmittedEvents()).toEqual(['update']);
  });

  it('gets nothing after its token is refused', async () => {
    gateway.failToken(UPDATE_TOKEN, 'BadDeviceToken');
    await scoreGoal();

    await advanceMinutes(5);

    expect(listSubmittedEvents()).toEqual(['update', 'update']);
  });
});
