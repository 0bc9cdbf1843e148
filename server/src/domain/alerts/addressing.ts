import { memoize, partition, uniqBy } from 'es-toolkit';
import type { AlertPrefs } from '../devices/prefs.js';
import { CATEGORY_BY_KIND, type AlertKind } from './alert.js';
import type { AddressedAlert } from './delivery.js';
import { getMinuteOfDay, isInQuietHours } from './quietHours.js';
import { formatDedupeKey, LIFETIME_MS_BY_KIND, type TeamAlert } from './teamAlert.js';

/** One device's link to one team. */
export interface Follower {
  deviceId: string;
  profileId: string;
  timeZone: string;
  prefs: AlertPrefs;
  leagueId: number;
  entryId: number;
  teamName: string;
  linkedAtMs: number;
  hasSeveralTeams: boolean;
}

/** The feed event or the reminder that raises alerts. */
export interface AlertTrigger {
  season: number;
  occurredAtMs: number;
  /** No alert is sent after this time, whatever its lifetime. */
  deadlineAtMs?: number;
}

export interface AlertCandidate {
  follower: Follower;
  alert: TeamAlert;
}

export interface OutgoingAlert extends AddressedAlert {
  /** For a correction, the dedupe key that the device must already have. */
  originalKey: string | undefined;
}

/** These concern every team, or name their league. */
const KINDS_WITHOUT_TEAM_NAME: readonly AlertKind[] = ['waiverDeadline', 'watchlist'];

function isEnabled({ follower: { prefs, entryId }, alert }: AlertCandidate): boolean {
  return (
    prefs[CATEGORY_BY_KIND[(alert.original ?? alert).kind]] &&
    (prefs.opponentScoring || !alert.isAboutOpponent) &&
    !prefs.mutedEntryIds.includes(entryId)
  );
}

function formatBody({ follower, alert }: AlertCandidate): string {
  const needsTeamName = follower.hasSeveralTeams && !KINDS_WITHOUT_TEAM_NAME.includes(alert.kind);
  return needsTeamName ? `${follower.teamName} · ${alert.body}` : alert.body;
}

/** Applies each device's settings, and keeps one alert per device and event. */
export function addressAlerts(
  candidates: readonly AlertCandidate[],
  { season, occurredAtMs, deadlineAtMs = Infinity }: AlertTrigger,
  now: Date,
): OutgoingAlert[] {
  const getLocalMinute = memoize((timeZone: string) => getMinuteOfDay(now, timeZone));
  const getExpiryMs = (kind: AlertKind) =>
    Math.min(occurredAtMs + LIFETIME_MS_BY_KIND[kind], deadlineAtMs);
  const formatExpiry = memoize((kind: AlertKind) => new Date(getExpiryMs(kind)).toISOString());

  function isTimely({ follower, alert }: AlertCandidate): boolean {
    return follower.linkedAtMs <= occurredAtMs && now.getTime() < getExpiryMs(alert.kind);
  }

  function toOutgoingAlert(candidate: AlertCandidate): OutgoingAlert {
    const { follower, alert } = candidate;
    const { quietHours } = follower.prefs;
    const isQuiet =
      quietHours.isEnabled && isInQuietHours(quietHours, getLocalMinute(follower.timeZone));
    return {
      deviceId: follower.deviceId,
      isSilent: isQuiet || alert.isSilent === true,
      originalKey: alert.original && formatDedupeKey(season, alert.original),
      content: {
        kind: alert.kind,
        dedupeKey: formatDedupeKey(season, alert),
        title: alert.title,
        body: formatBody(candidate),
        playerIds: alert.playerIds,
        isAboutOpponent: alert.isAboutOpponent === true,
        link: alert.link,
        expiresAt: formatExpiry(alert.kind),
      },
    };
  }

  // A device that follows both sides of an event hears it from the side that owns the player.
  const [opponentCandidates, ownCandidates] = partition(
    candidates.filter(candidate => isTimely(candidate) && isEnabled(candidate)),
    ({ alert }) => alert.isAboutOpponent === true,
  );
  return uniqBy(
    [...ownCandidates, ...opponentCandidates].map(toOutgoingAlert),
    ({ deviceId, content }) => `${deviceId}:${content.dedupeKey}`,
  );
}
