import type { AlertCategory } from '../alerts/alert.js';

/** Minutes after midnight in the device's time zone. */
export interface QuietHours {
  isEnabled: boolean;
  startMinute: number;
  endMinute: number;
}

export interface AlertPrefs extends Record<AlertCategory, boolean> {
  opponentScoring: boolean;
  mutedEntryIds: number[];
  quietHours: QuietHours;
}

export const DEFAULT_PREFS: AlertPrefs = {
  scoring: true,
  fullTime: true,
  teamNews: true,
  injuries: true,
  waivers: true,
  lineupCheck: true,
  watchlist: true,
  opponentScoring: true,
  mutedEntryIds: [],
  quietHours: { isEnabled: false, startMinute: 23 * 60, endMinute: 7 * 60 },
};
