import type { LiveCard } from './liveCard';
import type { AlertCategory } from './pushService';

export type NotificationChannel = AlertCategory | 'scoreCard';

/** A `snapshot` is a live score that will not update until the app is opened. */
export type ScoreCardStatus = 'live' | 'delayed' | 'snapshot' | 'ended';

export interface NotificationText {
  title: string;
  subtitle?: string;
  body: string;
}

/** Text for the notifications that the phone composes. The server composes the alerts. */
export interface NotificationFormatter {
  formatChannelName(channel: NotificationChannel): string;
  formatDismissLabel(): string;
  formatKickoff(): NotificationText;
  formatScoreCard(card: LiveCard, status: ScoreCardStatus): NotificationText;
}
