import '../../../../../tests/support/native/androidPlatform';
import { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { ALERT_CATEGORIES } from '@domain/pushService';
import { notificationCenter } from '../../../../../tests/support/native/fakeNotifeeModule';
import { buildPushMessage, CREDENTIAL, sendBackgroundEvent, sendForegroundEvent, startPhonePush } from '../../../../../tests/support/native/phonePush';
import { MINUTE_MS } from '../../../../../tests/support/time';

function getInstantIn(minuteCount: number): string {
  return new Date(Date.now() + minuteCount * MINUTE_MS).toISOString();
}

function buildReminder(dedupeKey: string, dueInMinutes = 60) {
  return { ...buildPushMessage({ dedupeKey }), dueAt: getInstantIn(dueInMinutes) };
}

describe('Android alerts', () => {
  it('creates a channel for each category and one for the score card', async () => {
    const { pushService } = startPhonePush();

    await pushService.register(CREDENTIAL);

    const channelIds = notificationCenter.channels.map(({ id }) => id);
    expect(channelIds).toEqual([...ALERT_CATEGORIES, 'scoreCard']);
  });

  it("displays an alert in its category's channel", async () => {
    const { pushService } = startPhonePush();

    await pushService.displayMessage(buildPushMessage({ category: 'waivers' }));

    expect(notificationCenter.displayed).toMatchObject([{ android: { channelId: 'waivers' } }]);
  });

  it('displays a repeated alert once', async () => {
    const { pushService } = startPhonePush();

    await pushService.displayMessage(buildPushMessage());
    await pushService.displayMessage(buildPushMessage());

    expect(notificationCenter.displayed).toHaveLength(1);
  });

  it('keeps markup in a team name as text', async () => {
    const { pushService } = startPhonePush();

    await pushService.displayMessage(buildPushMessage({ body: 'You lead <b>Fish & Chips' }));

    expect(notificationCenter.displayed[0]?.body).toBe('You lead &lt;b>Fish &amp; Chips');
  });

  it.each([
    ['foreground', sendForegroundEvent],
    ['background', sendBackgroundEvent],
  ])('reports the link of an alert tapped in the %s', async (_appState, sendEvent) => {
    const { pushService, events } = startPhonePush();
    await pushService.displayMessage(buildPushMessage({ link: 'draftside://alerts' }));

    await sendEvent(EventType.PRESS, { notification: notificationCenter.displayed[0] });

    expect(events).toEqual([{ type: 'opened', link: 'draftside://alerts' }]);
  });

  it('reports nothing when an alert is swiped away', async () => {
    const { pushService, events } = startPhonePush();
    await pushService.displayMessage(buildPushMessage());

    await sendBackgroundEvent(EventType.DISMISSED, { notification: notificationCenter.displayed[0] });

    expect(events).toEqual([]);
  });

  it('returns the link of the alert that launched the app', async () => {
    notificationCenter.initialNotification = { notification: { data: { link: 'draftside://alerts' } } };

    const { pushService } = startPhonePush();

    expect(await pushService.getInitialLink()).toBe('draftside://alerts');
  });
});

describe('Android notification permission', () => {
  beforeEach(() => {
    notificationCenter.authorizationStatus = AuthorizationStatus.DENIED;
  });

  it('is undetermined before the first prompt', async () => {
    const { pushService } = startPhonePush();

    expect(await pushService.permissionState()).toBe('undetermined');
  });

  it('is granted when the user accepts the prompt', async () => {
    const { pushService } = startPhonePush();

    expect(await pushService.requestPermission()).toBe('granted');
  });

  it('stays denied on the launch after a refusal', async () => {
    notificationCenter.statusAfterPrompt = AuthorizationStatus.DENIED;
    await startPhonePush().pushService.requestPermission();

    const { pushService } = startPhonePush();

    expect(await pushService.permissionState()).toBe('denied');
  });

  it('is denied on Android 12, which has no prompt', async () => {
    Object.assign(Platform, { Version: 32 });

    const { pushService } = startPhonePush();

    expect(await pushService.permissionState()).toBe('denied');
  });
});

describe('Android triggers', () => {
  it('schedules a reminder with an inexact alarm', async () => {
    const { pushService } = startPhonePush();
    const reminder = buildReminder('deadline:21');

    await pushService.scheduleMessages([reminder]);

    expect(notificationCenter.triggers[0]?.trigger).toMatchObject({
      timestamp: Date.parse(reminder.dueAt),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('skips a reminder that is overdue', async () => {
    const { pushService } = startPhonePush();

    await pushService.scheduleMessages([buildReminder('deadline:21', -1)]);

    expect(notificationCenter.triggers).toEqual([]);
  });

  it('replaces earlier reminders', async () => {
    const { pushService } = startPhonePush();
    await pushService.scheduleMessages([buildReminder('deadline:21')]);

    await pushService.scheduleMessages([buildReminder('deadline:22')]);

    expect(notificationCenter.triggers).toMatchObject([{ notification: { id: 'deadline:22' } }]);
  });

  it('keeps a due reminder whose alarm has not fired yet', async () => {
    const { pushService } = startPhonePush();
    await pushService.scheduleMessages([buildReminder('deadline:21', 60)]);
    jest.advanceTimersByTime(61 * MINUTE_MS);

    await pushService.scheduleMessages([]);

    expect(notificationCenter.triggers).toMatchObject([{ notification: { id: 'deadline:21' } }]);
  });

  it("cancels a reminder when the server's copy is displayed", async () => {
    const { pushService } = startPhonePush();
    await pushService.scheduleMessages([buildReminder('deadline:21')]);

    await pushService.displayMessage(buildPushMessage({ dedupeKey: 'deadline:21' }));

    expect(notificationCenter.triggers).toEqual([]);
  });

  it('sets the kickoff trigger late enough for the feed to report the kickoff', async () => {
    const { pushService } = startPhonePush();

    await pushService.scheduleLiveActivity(getInstantIn(60));

    expect(notificationCenter.triggers[0]?.trigger.timestamp).toBe(Date.parse(getInstantIn(63)));
  });

  it('keeps the kickoff trigger when reminders are replaced', async () => {
    const { pushService } = startPhonePush();
    await pushService.scheduleLiveActivity(getInstantIn(60));

    await pushService.scheduleMessages([]);

    expect(notificationCenter.triggers).toMatchObject([{ notification: { title: 'Kickoff' } }]);
  });

  it('cancels the kickoff trigger when no window follows', async () => {
    const { pushService } = startPhonePush();
    await pushService.scheduleLiveActivity(getInstantIn(60));

    await pushService.scheduleLiveActivity(null);

    expect(notificationCenter.triggers).toEqual([]);
  });

  it('reports that the score card is due when the kickoff trigger fires', async () => {
    const { pushService, events } = startPhonePush();
    await pushService.scheduleLiveActivity(getInstantIn(60));

    await sendBackgroundEvent(EventType.DELIVERED, { notification: notificationCenter.triggers[0]?.notification });

    expect(events).toEqual([{ type: 'liveActivityDue' }]);
  });
});
