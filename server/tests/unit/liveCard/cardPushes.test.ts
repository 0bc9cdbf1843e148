import { expect, it } from 'vitest';
import {
  planCardPushes,
  type CardDevice,
  type LiveCardSettings,
} from '../../../src/domain/liveCard/cardPushes.js';
import type { LiveCard, LiveCardContent } from '../../../src/domain/liveCard/liveCard.js';

const SENT_AT_SECONDS = 1_800_000_000;

function addSeconds(secondCount: number): Date {
  return new Date((SENT_AT_SECONDS + secondCount) * 1000);
}

function buildCard(content: Partial<LiveCardContent> = {}, windowId = 'saturday'): LiveCard {
  return {
    attributes: {
      windowId,
      teamName: 'Team 1',
      opponentName: 'Team 2',
      link: 'draftside://team/1/matchup',
    },
    content: {
      teamScore: 40,
      teamPlayersLeft: 5,
      opponentScore: 38,
      opponentPlayersLeft: 4,
      minute: 60,
      rank: null,
      projectedScore: 55,
      winPercent: 60,
      lossPercent: 37,
      isEnded: false,
      ...content,
    },
    staleAt: addSeconds(600).toISOString(),
    dismissAt: null,
  };
}

/** A device that was last sent the default card. */
function buildDevice(settings: Partial<LiveCardSettings> = {}): CardDevice {
  const lastPush = { card: buildCard(), timestamp: SENT_AT_SECONDS };
  return {
    deviceId: 'device',
    pushEnvironment: 'production',
    settings: {
      pushToStartToken: 'start',
      areActivitiesEnabled: true,
      areFrequentPushesEnabled: true,
      ...settings,
    },
    cards: [{ windowId: 'saturday', state: 'active', updateToken: 'update', lastPush }],
  };
}

it('holds back a change of the clock for three minutes', () => {
  expect(planCardPushes(buildDevice(), buildCard({ minute: 62 }), addSeconds(179))).toEqual([]);
});

it('sends the clock at low priority after three minutes', () => {
  expect(planCardPushes(buildDevice(), buildCard({ minute: 63 }), addSeconds(180))).toMatchObject([
    { event: 'update', isUrgent: false },
  ]);
});

it('increases the timestamp of a second update within one second', () => {
  expect(planCardPushes(buildDevice(), buildCard({ teamScore: 44 }), addSeconds(0))).toMatchObject([
    { timestamp: SENT_AT_SECONDS + 1 },
  ]);
});

it.each([
  { opponentScore: 39, isUrgent: false },
  { opponentScore: 41, isUrgent: true },
])(
  'without frequent updates, sends 40–$opponentScore after 40–38 with isUrgent $isUrgent',
  ({ opponentScore, isUrgent }) => {
    const device = buildDevice({ areFrequentPushesEnabled: false });

    expect(planCardPushes(device, buildCard({ opponentScore }), addSeconds(10))).toMatchObject([
      { isUrgent },
    ]);
  },
);

it("removes the previous team's card when the active team changes", () => {
  const now = addSeconds(10);

  expect(planCardPushes(buildDevice(), buildCard({}, 'other-team'), now)).toMatchObject([
    { event: 'end', token: 'update', card: { dismissAt: now.toISOString() } },
    { event: 'start', token: 'start' },
  ]);
});

it('does not start a card that has already ended', () => {
  const device = { ...buildDevice(), cards: [] };

  expect(planCardPushes(device, buildCard({ isEnded: true }), addSeconds(10))).toEqual([]);
});

it('sends nothing while Live Activities are turned off', () => {
  const device = buildDevice({ areActivitiesEnabled: false });

  expect(planCardPushes(device, buildCard({ teamScore: 44 }), addSeconds(10))).toEqual([]);
});
