import '../../../../../tests/support/native/androidPlatform';
import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { buildLiveCard } from '../../../../../dev/inMemoryApi/fixtures/liveCard';
import { notificationCenter } from '../../../../../tests/support/native/fakeNotifeeModule';
import { sendBackgroundEvent, startPhonePush } from '../../../../../tests/support/native/phonePush';
import { MINUTE_MS } from '../../../../../tests/support/time';
import { KICKOFF_ID } from './notifications';

const AS_SERVICE = { android: { asForegroundService: true, ongoing: true } };
const WITHOUT_SERVICE = { android: { asForegroundService: false, ongoing: false } };

/** Starts the card while the app is open, then moves the app to the background. */
async function startCard() {
  const push = startPhonePush();
  AppState.currentState = 'active';
  await push.pushService.startLiveActivity(buildLiveCard({ windowId: 'saturday' }));
  AppState.currentState = 'background';
  return { ...push, notification: notificationCenter.displayed[0] };
}

function buildFinalCard(dismissInMinutes: number) {
  const dismissAt = new Date(Date.now() + dismissInMinutes * MINUTE_MS).toISOString();
  return buildLiveCard({ isEnded: true, dismissAt });
}

describe('Android score card', () => {
  it('starts as a foreground service while the app is open', async () => {
    await startCard();

    expect(notificationCenter.displayed).toMatchObject([AS_SERVICE]);
  });

  it('is updated in place in the background', async () => {
    const { pushService } = await startCard();

    await pushService.updateLiveActivity(buildLiveCard({ minute: 80 }));

    expect(notificationCenter.displayed).toMatchObject([{ subtitle: 'Live 80′', ...AS_SERVICE }]);
  });

  it('draws the win chance as a bar', async () => {
    const { pushService } = await startCard();

    await pushService.updateLiveActivity(buildLiveCard({ winPercent: 72 }));

    expect(notificationCenter.displayed[0]?.android?.progress).toMatchObject({ current: 72, max: 100 });
  });

  it('has no bar without a win chance', async () => {
    const { pushService } = await startCard();

    await pushService.updateLiveActivity(buildLiveCard({ winPercent: null }));

    expect(notificationCenter.displayed[0]?.android).not.toHaveProperty('progress');
  });

  it('starts as a snapshot in the background, where a service cannot start', async () => {
    const { pushService } = startPhonePush();
    AppState.currentState = 'background';

    await pushService.startLiveActivity(buildLiveCard());

    expect(notificationCenter.displayed).toMatchObject([{ subtitle: 'Tap for live updates', ...WITHOUT_SERVICE }]);
  });

  it.each([
    { apiLevel: 30, isBatteryOptimized: true, asForegroundService: true },
    { apiLevel: 31, isBatteryOptimized: true, asForegroundService: false },
    { apiLevel: 34, isBatteryOptimized: false, asForegroundService: true },
    { apiLevel: 35, isBatteryOptimized: false, asForegroundService: false },
  ])(
    'starts the service in the background only where Android permits it: %o',
    async ({ apiLevel, isBatteryOptimized, asForegroundService }) => {
      Object.assign(Platform, { Version: apiLevel });
      notificationCenter.isBatteryOptimized = isBatteryOptimized;
      AppState.currentState = 'background';

      await startPhonePush().pushService.startLiveActivity(buildLiveCard());

      expect(notificationCenter.displayed).toMatchObject([{ android: { asForegroundService } }]);
    },
  );

  it('replaces the snapshot with the service once the app is open', async () => {
    const { pushService } = startPhonePush();
    AppState.currentState = 'background';
    await pushService.startLiveActivity(buildLiveCard());

    AppState.currentState = 'active';
    await pushService.updateLiveActivity(buildLiveCard());

    expect(notificationCenter.displayed).toMatchObject([AS_SERVICE]);
  });

  it('replaces the kickoff notice', async () => {
    notificationCenter.displayed = [{ id: KICKOFF_ID }];

    await startCard();

    expect(notificationCenter.displayed).toMatchObject([AS_SERVICE]);
  });

  it('leaves the kickoff notice while the server has no card', async () => {
    notificationCenter.displayed = [{ id: KICKOFF_ID }];

    await startPhonePush().pushService.endLiveActivity(null);

    expect(notificationCenter.displayed).toEqual([{ id: KICKOFF_ID }]);
  });

  it('does not start without notification permission', async () => {
    notificationCenter.authorizationStatus = AuthorizationStatus.DENIED;

    await startCard();

    expect(notificationCenter.displayed).toEqual([]);
  });

  it('says that scores are delayed when no update arrives before staleAt', async () => {
    await startCard();

    await jest.advanceTimersByTimeAsync(Date.parse(buildLiveCard().staleAt) - Date.now());

    expect(notificationCenter.displayed).toMatchObject([{ subtitle: 'Scores delayed' }]);
  });

  it('stops the service before the six-hour limit', async () => {
    await startCard();

    await jest.advanceTimersByTimeAsync(355 * MINUTE_MS);

    expect(notificationCenter.displayed).toMatchObject([WITHOUT_SERVICE]);
  });

  it('stops the service at the end and keeps the final score until dismissAt', async () => {
    const { pushService } = await startCard();

    await pushService.endLiveActivity(buildFinalCard(30));

    expect(notificationCenter.displayed).toMatchObject([
      { android: { asForegroundService: false, timeoutAfter: 30 * MINUTE_MS } },
    ]);
  });

  it('is removed when dismissAt has passed', async () => {
    const { pushService } = await startCard();

    await pushService.endLiveActivity(buildFinalCard(-1));

    expect(notificationCenter.displayed).toEqual([]);
  });

  it('stays removed when an earlier update is still in flight', async () => {
    const { pushService } = await startCard();

    await Promise.all([pushService.updateLiveActivity(buildLiveCard()), pushService.endLiveActivity(null)]);

    expect(notificationCenter.displayed).toEqual([]);
  });

  it('reports a swipe as a dismissal of its window', async () => {
    const { events, notification } = await startCard();

    await sendBackgroundEvent(EventType.DISMISSED, { notification });

    expect(events).toEqual([{ type: 'liveActivityDismissed', windowId: 'saturday' }]);
  });

  it('is removed by its action button', async () => {
    const { notification } = await startCard();
    const pressAction = notification?.android?.actions?.[0]?.pressAction;

    await sendBackgroundEvent(EventType.ACTION_PRESS, { notification, pressAction });

    expect(notificationCenter.displayed).toEqual([]);
  });

  it('ignores updates for a dismissed window', async () => {
    const { pushService, notification } = await startCard();
    await sendBackgroundEvent(EventType.DISMISSED, { notification });

    await pushService.updateLiveActivity(buildLiveCard({ windowId: 'saturday' }));

    expect(notificationCenter.displayed).toEqual([]);
  });

  it('returns for the window after a dismissed one', async () => {
    const { pushService, notification } = await startCard();
    await sendBackgroundEvent(EventType.DISMISSED, { notification });

    await pushService.startLiveActivity(buildLiveCard({ windowId: 'sunday' }));

    expect(notificationCenter.displayed).toMatchObject([{ data: { windowId: 'sunday' } }]);
  });
});
