import type { IsoInstant } from '../season.js';
import {
  CATEGORY_BY_KIND,
  type AlertCategory,
  type AlertContent,
  type AlertKind,
} from './alert.js';

/** Apple limits a collapse id to 64 bytes. */
export const MAX_DEDUPE_KEY_LENGTH = 64;

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** A lower value is delivered first. */
const PRIORITY_BY_CATEGORY: Record<AlertCategory, number> = {
  scoring: 0,
  fullTime: 1,
  watchlist: 2,
  injuries: 2,
  teamNews: 2,
  waivers: 2,
  lineupCheck: 2,
};

export interface AddressedAlert {
  deviceId: string;
  content: AlertContent;
  /** A silent alert is listed in the device's inbox and never pushed. */
  isSilent: boolean;
}

/** An alert as the device receives it. */
export interface LoggedAlert extends AlertContent {
  id: string;
  category: AlertCategory;
  isSilent: boolean;
  /** True once the push gateway has accepted the alert. */
  wasPushed: boolean;
  createdAt: IsoInstant;
}

export function getDeliveryPriority(kind: AlertKind): number {
  return PRIORITY_BY_CATEGORY[CATEGORY_BY_KIND[kind]];
}

export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}
