import type { LiveCard } from './liveCard';

export const ALERT_CATEGORIES = [
  'scoring',
  'fullTime',
  'teamNews',
  'injuries',
  'waivers',
  'lineupCheck',
  'watchlist',
] as const;
export type AlertCategory = (typeof ALERT_CATEGORIES)[number];

export type PermissionState = 'undetermined' | 'granted' | 'denied';

export type Unsubscribe = () => void;

export interface PushMessage {
  /** The notification id on every delivery path, so that an alert is displayed once. */
  dedupeKey: string;
  category: AlertCategory;
  title: string;
  body: string;
  link: string;
}

export interface ScheduledMessage extends PushMessage {
  dueAt: string;
}

export interface DeviceCredential {
  deviceId: string;
  deviceSecret: string;
}

export interface PushToken {
  value: string;
  environment: 'production' | 'development';
}

export type PushEvent =
  /** A remote alert arrived in the foreground. The system has not displayed it. */
  | { type: 'received'; dedupeKey: string }
  | { type: 'opened'; link: string }
  | { type: 'tokenChanged'; token: PushToken }
  /** The instant passed to `scheduleLiveActivity` was reached. */
  | { type: 'liveActivityDue' }
  | { type: 'liveActivityDismissed'; windowId: string };

/** A background launch stays alive until the returned promise settles. */
export type PushEventHandler = (event: PushEvent) => void | Promise<void>;

export interface PushService {
  /**
   * Call on every launch. Resolves to the address for this device's remote alerts, or null if the
   * system has issued none; a token that arrives later is a `tokenChanged` event.
   */
  register(credential: DeviceCredential): Promise<PushToken | null>;
  onMessage(handler: PushEventHandler): Unsubscribe;
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  openSettings(): Promise<void>;
  /** Resolves to the link of the notification that launched the app. */
  getInitialLink(): Promise<string | null>;
  displayMessage(message: PushMessage): Promise<void>;
  /** Replaces all locally scheduled messages. Messages whose `dueAt` has passed are skipped. */
  scheduleMessages(messages: ScheduledMessage[]): Promise<void>;
  /** Replaces the kickoff trigger of the next fixture window; null cancels it. */
  scheduleLiveActivity(startsAt: string | null): Promise<void>;
  /** Replaces the card of any other window, and updates this window's card if it exists. */
  startLiveActivity(card: LiveCard): Promise<void>;
  updateLiveActivity(card: LiveCard): Promise<void>;
  /** Removes the card at `finalCard.dismissAt`, or immediately when `finalCard` is null. */
  endLiveActivity(finalCard: LiveCard | null): Promise<void>;
}
