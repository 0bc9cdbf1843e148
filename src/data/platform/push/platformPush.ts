import type { Event, Notification } from '@notifee/react-native';
import type { AppServices } from '@domain/appServices';
import type { NotificationFormatter } from '@domain/notificationFormatter';
import type { PushEvent, PushMessage, PushService } from '@domain/pushService';

export interface PushOptions extends Pick<
  AppServices,
  'apiUrl' | 'crashReporter' | 'getCurrentTime'
> {
  notificationFormatter: NotificationFormatter;
}

export interface PushContext extends PushOptions {
  /** Resolves when every subscriber has handled the event. */
  emitEvent: (event: PushEvent) => Promise<void>;
}

/** The part of PushService that differs between iOS and Android. */
export interface PlatformPush extends Omit<
  PushService,
  'onMessage' | 'displayMessage' | 'scheduleMessages'
> {
  /** Resolves to the text and presentation of an alert's notification. */
  prepareAlert: (message: PushMessage) => Promise<Notification>;
  handleNotifeeEvent: (event: Event) => void | Promise<void>;
}
