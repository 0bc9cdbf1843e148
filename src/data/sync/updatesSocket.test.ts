import { buildAlert } from '../../../dev/inMemoryApi/fixtures/alerts';
import { buildLiveCard } from '../../../dev/inMemoryApi/fixtures/liveCard';
import { CLASSIC_TEAM, SEASON, USER_TEAM } from '../../../dev/inMemoryApi/fixtures/teams';
import { startDataLayer } from '../../../tests/support/testDevice';
import { advanceTime, flushUpdates, MINUTE_MS, SECOND_MS } from '../../../tests/support/time';

it('authenticates, then subscribes to the active team', async () => {
  const { api } = await startDataLayer();

  expect(api.sockets.receivedMessages).toEqual([
    { type: 'authenticate', deviceSecret: api.state.deviceSecret },
    { type: 'subscribe', entryId: USER_TEAM.entryId, season: SEASON },
  ]);
});

it('follows a team switch', async () => {
  const { api, dataLayer } = await startDataLayer({ teams: [USER_TEAM, CLASSIC_TEAM] });

  await flushUpdates(() => dataLayer.profile.selectTeam(CLASSIC_TEAM.entryId));

  expect(api.sockets.receivedMessages.at(-1)).toMatchObject({ entryId: CLASSIC_TEAM.entryId });
});

it('keeps one connection while its pings are answered', async () => {
  const { api } = await startDataLayer();

  await advanceTime(MINUTE_MS);

  const messageTypes = api.sockets.receivedMessages.map(message => message.type);
  expect(messageTypes).toEqual(['authenticate', 'subscribe', 'ping', 'ping']);
});

it('replaces a connection that does not answer a ping', async () => {
  const { api } = await startDataLayer();
  api.sockets.dropAllSilently();

  await advanceTime(MINUTE_MS);

  expect(api.sockets.getOpenCount()).toBe(1);
});

it('reconnects after a close and displays the alerts that it missed', async () => {
  const { api, pushService } = await startDataLayer();
  api.sockets.closeAll();
  api.state.alerts = [buildAlert()];

  await advanceTime(5 * SECOND_MS);

  expect(pushService.store.getState().messages).toHaveLength(1);
});

it('displays the missed alerts when the first connection follows an outage', async () => {
  const { api, pushService } = await startDataLayer({
    apiState: { alerts: [buildAlert()] },
    fault: { type: 'unreachable' },
  });
  api.setFault(null);

  await advanceTime(5 * SECOND_MS);

  expect(pushService.store.getState().messages).toHaveLength(1);
});

describe('in the background', () => {
  it.each([
    { platform: 'ios', condition: 'a live card', liveCard: buildLiveCard(), expectedCount: 0 },
    { platform: 'android', condition: 'no card', liveCard: null, expectedCount: 0 },
    { platform: 'android', condition: 'a live card', liveCard: buildLiveCard(), expectedCount: 1 },
  ] as const)(
    'has $expectedCount connections on $platform with $condition',
    async ({ platform, liveCard, expectedCount }) => {
      const { api, setAppState } = await startDataLayer({ platform, apiState: { liveCard } });

      await setAppState('background');

      expect(api.sockets.getOpenCount()).toBe(expectedCount);
    },
  );

  it('closes when the Android card ends', async () => {
    const { api, setAppState, receiveMessage } = await startDataLayer({
      platform: 'android',
      apiState: { liveCard: buildLiveCard() },
    });
    await setAppState('background');

    await receiveMessage({ type: 'liveCard', card: buildLiveCard({ isEnded: true }) });

    expect(api.sockets.getOpenCount()).toBe(0);
  });
});
