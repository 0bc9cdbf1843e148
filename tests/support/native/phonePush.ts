import type { EventDetail, EventType } from '@notifee/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createPhoneServices } from '@data/platform/phoneServices';
import type { PushEvent, PushMessage } from '@domain/pushService';
import { notificationFormatter } from '@ui/shared/format/notificationFormatter';
import { initializeI18n } from '@ui/shared/i18n/initializeI18n';
import { flushUpdates } from '../time';
import { runHeadlessTask } from './fakeNativeModules';

const NOTIFEE_EVENT_NAME = 'app.notifee.notification-event';

export const API_URL = 'https://api.draftside.test';
export const CREDENTIAL = { deviceId: 'device-1', deviceSecret: 'secret-1' };

/** The production PushService for the current platform, and the events that it has emitted. */
export function startPhonePush(getCurrentTime = () => Date.now()) {
  initializeI18n();
  const { pushService } = createPhoneServices({
    apiUrl: API_URL,
    crashReporter: {
      setDeviceId: jest.fn(),
      recordError(error) {
        throw error;
      },
    },
    getCurrentTime,
    notificationFormatter,
  });
  const events: PushEvent[] = [];
  pushService.onMessage(event => void events.push(event));
  return { pushService, events };
}

export function sendForegroundEvent(type: EventType, detail: EventDetail): Promise<void> {
  return flushUpdates(() => DeviceEventEmitter.emit(NOTIFEE_EVENT_NAME, { type, detail }));
}

/** Android only. */
export function sendBackgroundEvent(type: EventType, detail: EventDetail): Promise<void> {
  return runHeadlessTask(NOTIFEE_EVENT_NAME, { type, detail });
}

export function buildPushMessage(overrides?: Partial<PushMessage>): PushMessage {
  return {
    dedupeKey: 'goal:1',
    category: 'scoring',
    title: 'Goal! Saka +5',
    body: 'You lead 47–41.',
    link: 'draftside://team/1/matchup',
    ...overrides,
  };
}
