/** Which Live Activity pushes bring an iOS device up to date with its card. */

import type { PushEnvironment } from '../devices/device.js';
import { MINUTE_MS } from '../durations.js';
import type { LiveCard, LiveCardContent } from './liveCard.js';

/** An unchanged score is sent this often, to advance the clock and the stale date. */
const CLOCK_UPDATE_INTERVAL_MS = 3 * MINUTE_MS;

/** `ended` and `dismissed` are final, except that an ended card can be dismissed. */
export type CardState = 'active' | 'ended' | 'dismissed';

export interface LiveCardSettings {
  pushToStartToken: string | null;
  areActivitiesEnabled: boolean;
  areFrequentPushesEnabled: boolean;
}

/** What the server knows of one window's card on one device. */
export interface DeviceCard {
  windowId: string;
  state: CardState;
  updateToken: string | null;
  /** The last push that the gateway accepted, or that started the card. */
  lastPush: Pick<CardPush, 'card' | 'timestamp'> | null;
}

export interface CardDevice {
  deviceId: string;
  pushEnvironment: PushEnvironment;
  /** Null on a device without Live Activities. */
  settings: LiveCardSettings | null;
  cards: DeviceCard[];
}

export interface CardPush {
  deviceId: string;
  pushEnvironment: PushEnvironment;
  event: 'start' | 'update' | 'end';
  token: string;
  /** Urgent pushes use up an hourly budget that iOS sets. */
  isUrgent: boolean;
  /** Epoch seconds. iOS ignores a push that is not newer than the last one. */
  timestamp: number;
  card: LiveCard;
}

type PushPlan = Pick<CardPush, 'event' | 'isUrgent' | 'card'>;

export function hideIfDismissed(
  card: LiveCard | null,
  deviceCards: readonly DeviceCard[],
): LiveCard | null {
  const stored = deviceCards.find(({ windowId }) => windowId === card?.attributes.windowId);
  return stored?.state === 'dismissed' ? null : card;
}

function getStanding({ teamScore, opponentScore, rank }: LiveCardContent): number | null {
  return opponentScore === null ? rank : Math.sign(teamScore - opponentScore);
}

function planUpdate(
  card: LiveCard,
  { lastPush }: DeviceCard,
  settings: LiveCardSettings,
  now: Date,
): PushPlan | undefined {
  if (!lastPush) {
    return { event: 'update', isUrgent: true, card };
  }
  const { content } = card;
  const sent = lastPush.card.content;
  const hasStandingChanged = getStanding(content) !== getStanding(sent);
  const hasScoreChanged =
    content.teamScore !== sent.teamScore || content.opponentScore !== sent.opponentScore;
  if (hasScoreChanged || hasStandingChanged) {
    return {
      event: 'update',
      isUrgent: settings.areFrequentPushesEnabled || hasStandingChanged,
      card,
    };
  }
  const isClockDue = now.getTime() - lastPush.timestamp * 1000 >= CLOCK_UPDATE_INTERVAL_MS;
  return isClockDue ? { event: 'update', isUrgent: false, card } : undefined;
}

/** Removes at once a card of another team, or one whose end was missed. */
function planRemoval({ lastPush }: DeviceCard, now: Date): PushPlan | undefined {
  if (!lastPush) {
    return undefined;
  }
  const content = { ...lastPush.card.content, isEnded: true };
  const card = { ...lastPush.card, content, dismissAt: now.toISOString() };
  return { event: 'end', isUrgent: true, card };
}

export function planCardPushes(device: CardDevice, card: LiveCard | null, now: Date): CardPush[] {
  const { deviceId, pushEnvironment, settings, cards } = device;
  if (!settings?.areActivitiesEnabled) {
    return [];
  }
  const nowSeconds = Math.floor(now.getTime() / 1000);

  const planPush = (stored: DeviceCard): PushPlan | undefined => {
    if (stored.windowId !== card?.attributes.windowId) {
      return planRemoval(stored, now);
    }
    return card.content.isEnded
      ? { event: 'end', isUrgent: true, card }
      : planUpdate(card, stored, settings, now);
  };

  const pushes = cards.flatMap(stored => {
    const plan = stored.state === 'active' && planPush(stored);
    const timestamp = Math.max(nowSeconds, (stored.lastPush?.timestamp ?? 0) + 1);
    return plan && stored.updateToken ? { ...plan, timestamp, token: stored.updateToken } : [];
  });
  const isNewWindow = cards.every(stored => stored.windowId !== card?.attributes.windowId);
  if (card && !card.content.isEnded && isNewWindow && settings.pushToStartToken) {
    pushes.push({
      event: 'start',
      isUrgent: true,
      card,
      timestamp: nowSeconds,
      token: settings.pushToStartToken,
    });
  }
  return pushes.map(push => ({ ...push, deviceId, pushEnvironment }));
}
