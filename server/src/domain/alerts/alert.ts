import type { IsoInstant } from '../season.js';

export const ALERT_KINDS = [
  'goal',
  'assist',
  'cleanSheet',
  'autoSub',
  'correction',
  'fullTime',
  'teamNews',
  'injury',
  'waiverDeadline',
  'waiversProcessed',
  'lineupCheck',
  'watchlist',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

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

export const CATEGORY_BY_KIND: Record<AlertKind, AlertCategory> = {
  goal: 'scoring',
  assist: 'scoring',
  cleanSheet: 'scoring',
  autoSub: 'scoring',
  correction: 'scoring',
  fullTime: 'fullTime',
  teamNews: 'teamNews',
  injury: 'injuries',
  waiverDeadline: 'waivers',
  waiversProcessed: 'waivers',
  lineupCheck: 'lineupCheck',
  watchlist: 'watchlist',
};

/** An alert before it is addressed to a device. */
export interface AlertContent {
  kind: AlertKind;
  /** Unique per device; starts with the season. */
  dedupeKey: string;
  title: string;
  body: string;
  /** The main player first. */
  playerIds: number[];
  isAboutOpponent: boolean;
  /** A draftside:// URL. */
  link: string;
  /** Delivery is not attempted after this instant. */
  expiresAt: IsoInstant;
}
