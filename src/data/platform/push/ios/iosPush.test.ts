import { alertEvent, APNS_TOKEN, fakeRemoteNotificationsModule, fakeScoreCardModule, tokenEvent } from '../../../../../tests/support/native/fakeNativeModules';
import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { buildLiveCard } from '../../../../../dev/inMemoryApi/fixtures/liveCard';
import { notificationCenter } from '../../../../../tests/support/native/fakeNotifeeModule';
import { API_URL, buildPushMessage, CREDENTIAL, sendForegroundEvent, startPhonePush } from '../../../../../tests/support/native/phonePush';
import { MINUTE_MS } from '../../../../../tests/support/time';

function tapRemoteAlert(link: string): Promise<void> {
  return sendForegroundEvent(EventType.PRESS, { notification: { data: { link } } });
}

describe('iOS registration', () => {
  it('resolves to the APNs token and its environment', async () => {
    const { pushService } = startPhonePush();

    const token = await pushService.register(CREDENTIAL);

    expect(token).toEqual({ value: APNS_TOKEN, environment: 'production' });
  });

  it('gives Swift the server address and the device secret', async () => {
    const { pushService } = startPhonePush();

    await pushService.register(CREDENTIAL);

    expect(fakeScoreCardModule.setCredential).toHaveBeenCalledWith(API_URL, CREDENTIAL.deviceSecret);
  });

  it('resolves to null when APNs does not answer', async () => {
    const { pushService } = startPhonePush();
    fakeRemoteNotificationsModule.requestToken.mockImplementationOnce(() => undefined);

    const registration = pushService.register(CREDENTIAL);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await registration).toBeNull();
  });

  it('reports a rotated token', async () => {
    const { pushService, events } = startPhonePush();
    await pushService.register(CREDENTIAL);

    await tokenEvent.emit({ value: 'd4e5f6', isSandbox: true });

    expect(events).toEqual([{ type: 'tokenChanged', token: { value: 'd4e5f6', environment: 'development' } }]);
  });

  it('ignores a repeated token', async () => {
    const { pushService, events } = startPhonePush();
    await pushService.register(CREDENTIAL);

    await tokenEvent.emit({ value: APNS_TOKEN, isSandbox: false });

    expect(events).toEqual([]);
  });
});

describe('iOS alerts', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ] as const)('reads authorization status %s as %s', async (status, expectedState) => {
    notificationCenter.authorizationStatus = AuthorizationStatus[status];

    const { pushService } = startPhonePush();

    expect(await pushService.permissionState()).toBe(expectedState);
  });

  it("uses the dedupe key as the id, which is also the remote alert's collapse id", async () => {
    const { pushService } = startPhonePush();

    await pushService.displayMessage(buildPushMessage({ dedupeKey: 'goal:7' }));

    expect(notificationCenter.displayed).toMatchObject([{ id: 'goal:7' }]);
  });

  it("does not display the server's copy of a reminder whose trigger has fired", async () => {
    const { pushService } = startPhonePush();
    const reminder = { ...buildPushMessage(), dueAt: new Date(Date.now() + MINUTE_MS).toISOString() };
    await pushService.scheduleMessages([reminder]);
    notificationCenter.triggers = [];

    await pushService.displayMessage(reminder);

    expect(notificationCenter.displayed).toEqual([]);
  });

  it('leaves the text unescaped', async () => {
    const { pushService } = startPhonePush();

    await pushService.displayMessage(buildPushMessage({ body: 'You lead Fish & Chips' }));

    expect(notificationCenter.displayed).toMatchObject([{ body: 'You lead Fish & Chips' }]);
  });

  it('reports a remote alert that arrives in the foreground', async () => {
    const { events } = startPhonePush();

    await alertEvent.emit('goal:7');

    expect(events).toEqual([{ type: 'received', dedupeKey: 'goal:7' }]);
  });

  it('reports the link of a tapped remote alert', async () => {
    const { events } = startPhonePush();

    await tapRemoteAlert('draftside://alerts');

    expect(events).toEqual([{ type: 'opened', link: 'draftside://alerts' }]);
  });

  it('returns a tap that preceded the first render as the initial link, once', async () => {
    const { pushService } = startPhonePush();

    await tapRemoteAlert('draftside://alerts');

    expect(await pushService.getInitialLink()).toBe('draftside://alerts');
    expect(await pushService.getInitialLink()).toBeNull();
  });
});

describe('iOS score card', () => {
  it('sends staleAt to Swift in epoch milliseconds', async () => {
    const { pushService } = startPhonePush();
    const card = buildLiveCard();

    await pushService.startLiveActivity(card);

    expect(fakeScoreCardModule.showCard).toHaveBeenCalledWith(
      expect.stringContaining(`"staleAt":${Date.parse(card.staleAt)}`),
    );
  });

  it('ends with the dismissal time of the final card', async () => {
    const { pushService } = startPhonePush();
    const dismissAt = '2027-01-09T17:25:00.000Z';

    await pushService.endLiveActivity(buildLiveCard({ isEnded: true, dismissAt }));

    expect(fakeScoreCardModule.endCard).toHaveBeenCalledWith(
      expect.stringContaining(`"dismissAt":${Date.parse(dismissAt)}`),
    );
  });

  it('is removed immediately without a final card', async () => {
    const { pushService } = startPhonePush();

    await pushService.endLiveActivity(null);

    expect(fakeScoreCardModule.removeCards).toHaveBeenCalledTimes(1);
  });
});

describe('iOS with a clock that is ten minutes fast', () => {
  it("converts a card's stale date to the device's time", async () => {
    const { pushService } = startPhonePush(() => Date.now() - 10 * MINUTE_MS);
    const card = buildLiveCard();

    await pushService.startLiveActivity(card);

    expect(fakeScoreCardModule.showCard).toHaveBeenCalledWith(
      JSON.stringify({ ...card, staleAt: Date.parse(card.staleAt) + 10 * MINUTE_MS }),
    );
  });
});

describe('iOS without notification permission', () => {
  beforeEach(() => {
    notificationCenter.authorizationStatus = AuthorizationStatus.DENIED;
  });

  it('submits no alert to the system', async () => {
    const { pushService } = startPhonePush();

    await pushService.displayMessage(buildPushMessage());

    expect(notificationCenter.displayed).toEqual([]);
  });

  it('submits no reminder to the system', async () => {
    const { pushService } = startPhonePush();
    const dueAt = new Date(Date.now() + MINUTE_MS).toISOString();

    await pushService.scheduleMessages([{ ...buildPushMessage(), dueAt }]);

    expect(notificationCenter.triggers).toEqual([]);
  });
});
