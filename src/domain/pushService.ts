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
  | { type: 'received'; dedupeKey: string }
  | { type: 'opened'; link: string }
  | { type: 'tokenChanged'; token: PushToken }
  | { type: 'liveActivityDue' }
  | { type: 'liveActivityDismissed'; windowId: string };

export interface PushService {
  /** Resolves to the address for this device's alerts, or null if the system issues none. */
  register(credential: DeviceCredential): Promise<PushToken | null>;
  onMessage(handler: (event: PushEvent) => void): Unsubscribe;
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  openSettings(): Promise<void>;
  /** Resolves to the link of the notification that launched the app. */
  getInitialLink(): Promise<string | null>;
  displayMessage(message: PushMessage): Promise<void>;
  /** Replaces all locally scheduled messages. */
  scheduleMessages(messages: ScheduledMessage[]): Promise<void>;
  startLiveActivity(card: LiveCard): Promise<void>;
  updateLiveActivity(card: LiveCard): Promise<void>;
  /** Removes the card at `finalCard.dismissAt`, or immediately when `finalCard` is null. */
  endLiveActivity(finalCard: LiveCard | null): Promise<void>;
}
