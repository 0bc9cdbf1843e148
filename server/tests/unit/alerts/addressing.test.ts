import { describe, expect, it } from 'vitest';
import {
  addressAlerts,
  type AlertCandidate,
  type Follower,
} from '../../../src/domain/alerts/addressing.js';
import { MAX_DEDUPE_KEY_LENGTH } from '../../../src/domain/alerts/delivery.js';
import {
  formatDedupeKey,
  identifyCorrection,
  type TeamAlert,
} from '../../../src/domain/alerts/teamAlert.js';
import { DEFAULT_PREFS, type AlertPrefs } from '../../../src/domain/devices/prefs.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';

const NOW = new Date('2027-01-09T16:00:00Z');
const TRIGGER = { season: 2026, occurredAtMs: NOW.getTime() };

interface CandidateOptions {
  prefs?: Partial<AlertPrefs>;
  follower?: Partial<Follower>;
  alert?: Partial<TeamAlert>;
}

function buildCandidate({ prefs, follower, alert }: CandidateOptions = {}): AlertCandidate {
  return {
    follower: {
      deviceId: 'device',
      profileId: 'profile',
      timeZone: 'UTC',
      prefs: { ...DEFAULT_PREFS, ...prefs },
      leagueId: 1,
      entryId: 1,
      teamName: 'Team 1',
      linkedAtMs: 0,
      hasSeveralTeams: false,
      ...follower,
    },
    alert: {
      kind: 'goal',
      eventKey: '5:7:1',
      title: 'Goal!',
      body: 'You lead.',
      playerIds: [7],
      link: 'draftside://team/1/matchup',
      ...alert,
    },
  };
}

function addressCandidate(options: CandidateOptions) {
  return addressAlerts([buildCandidate(options)], TRIGGER, NOW);
}

it.each<[string, CandidateOptions]>([
  ['its category is off', { prefs: { scoring: false } }],
  ['the team is muted', { prefs: { mutedEntryIds: [1] } }],
  [
    "the opponent's players are off",
    { prefs: { opponentScoring: false }, alert: { isAboutOpponent: true } },
  ],
  ['the team was linked after the event', { follower: { linkedAtMs: NOW.getTime() + 1 } }],
])('drops an alert when %s', (_description, options) => {
  expect(addressCandidate(options)).toEqual([]);
});

it("keeps the team's own goal when the opponent's players are off", () => {
  expect(addressCandidate({ prefs: { opponentScoring: false } })).toHaveLength(1);
});

it('applies the full time switch to a corrected result', () => {
  const alert = identifyCorrection({ kind: 'fullTime', eventKey: '21:1' });

  expect(addressCandidate({ prefs: { scoring: false }, alert })).toHaveLength(1);
});

it('names the team on a device that follows several', () => {
  expect(addressCandidate({ follower: { hasSeveralTeams: true } })).toMatchObject([
    { content: { body: 'Team 1 · You lead.' } },
  ]);
});

it("expires an alert at its trigger's deadline", () => {
  const trigger = { ...TRIGGER, deadlineAtMs: NOW.getTime() + MINUTE_MS };

  expect(addressAlerts([buildCandidate()], trigger, NOW)).toMatchObject([
    { content: { expiresAt: '2027-01-09T16:01:00.000Z' } },
  ]);
});

it("fits the longest dedupe key in Apple's collapse id", () => {
  const maxId = 2 ** 31 - 1;
  const correction = identifyCorrection({ kind: 'autoSub', eventKey: `38:${maxId}:${maxId}` });

  expect(formatDedupeKey(2026, correction).length).toBeLessThanOrEqual(MAX_DEDUPE_KEY_LENGTH);
});

describe('quiet hours at 16:00 UTC', () => {
  it.each([
    { timeZone: 'Australia/Sydney', startHour: 23, endHour: 7, isSilent: true },
    { timeZone: 'Asia/Singapore', startHour: 0, endHour: 7, isSilent: true },
    { timeZone: 'Europe/London', startHour: 23, endHour: 7, isSilent: false },
    { timeZone: 'Europe/London', startHour: 16, endHour: 17, isSilent: true },
    { timeZone: 'Europe/London', startHour: 9, endHour: 16, isSilent: false },
  ])(
    'from $startHour to $endHour in $timeZone give isSilent $isSilent',
    ({ timeZone, startHour, endHour, isSilent }) => {
      const quietHours = { isEnabled: true, startMinute: startHour * 60, endMinute: endHour * 60 };

      expect(addressCandidate({ prefs: { quietHours }, follower: { timeZone } })).toMatchObject([
        { isSilent },
      ]);
    },
  );
});
