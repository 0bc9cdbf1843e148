import { HOUR_MS, MINUTE_MS } from '../durations.js';
import type { AlertContent, AlertKind } from './alert.js';

/** How long after its event an alert is still worth sending. */
export const LIFETIME_MS_BY_KIND: Record<AlertKind, number> = {
  goal: 30 * MINUTE_MS,
  assist: 30 * MINUTE_MS,
  cleanSheet: 30 * MINUTE_MS,
  autoSub: HOUR_MS,
  teamNews: HOUR_MS,
  lineupCheck: 90 * MINUTE_MS,
  correction: 12 * HOUR_MS,
  fullTime: 12 * HOUR_MS,
  injury: 12 * HOUR_MS,
  watchlist: 12 * HOUR_MS,
  waiversProcessed: 12 * HOUR_MS,
  waiverDeadline: 24 * HOUR_MS,
};

export interface AlertIdentity {
  kind: AlertKind;
  /** Identifies the event among those of `kind` in one season. */
  eventKey: string;
}

/** An alert as the followers of one team see it, before their settings apply. */
export interface TeamAlert
  extends AlertIdentity, Pick<AlertContent, 'title' | 'body' | 'playerIds' | 'link'> {
  isAboutOpponent?: boolean;
  /** Listed in the inbox and never pushed. */
  isSilent?: boolean;
  /** The alert that a correction amends. Only devices that have it get the correction. */
  original?: AlertIdentity;
}

export function formatDedupeKey(season: number, { kind, eventKey }: AlertIdentity): string {
  return `${season}:${kind}:${eventKey}`;
}

/** The key derives from the original's, so an alert is corrected at most once. */
export function identifyCorrection(original: AlertIdentity) {
  return {
    kind: 'correction',
    eventKey: `${original.kind}:${original.eventKey}`,
    original,
  } satisfies Partial<TeamAlert>;
}
