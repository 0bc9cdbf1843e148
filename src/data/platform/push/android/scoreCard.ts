import notifee from '@notifee/react-native';
import pLimit from 'p-limit';
import type { LiveCard } from '@domain/liveCard';
import type { ScoreCardStatus } from '@domain/notificationFormatter';
import type { PushContext } from '../platformPush';
import { createChannels } from './channels';
import { buildServiceCard, buildStaticCard, KICKOFF_ID, STATIC_CARD_ID } from './notifications';
import { getPermissionState } from './permission';
import { createScoreCardService } from './scoreCardService';

/** Longer than any fixture window, because Android reports a timeout as a dismissal. */
const SNAPSHOT_TIMEOUT_MS = 8 * 60 * 60_000;

export function createScoreCard(context: PushContext) {
  const { notificationFormatter: formatter, crashReporter, getCurrentTime } = context;
  const service = createScoreCardService(() => void setCard(currentCard));
  const runExclusively = pLimit(1);
  let currentCard: LiveCard | null = null;
  let dismissedWindowId: string | null = null;

  /** Renders run in order, so that a slow update cannot restore a removed card. */
  function setCard(card: LiveCard | null): Promise<void> {
    currentCard = card?.attributes.windowId === dismissedWindowId ? null : card;
    return runExclusively(renderCard, currentCard).catch((error: unknown) => crashReporter.recordError(error));
  }

  function dismissWindow(windowId: string): Promise<void> {
    dismissedWindowId = windowId;
    return setCard(currentCard);
  }

  async function renderCard(card: LiveCard | null): Promise<void> {
    if (card === null || getTimeoutMs(card) <= 0 || (await getPermissionState()) !== 'granted') {
      return removeCard();
    }
    await createChannels(formatter);
    if (card.content.isEnded) {
      return displayStaticCard(card, 'ended');
    }
    return (await service.canRun()) ? displayServiceCard(card) : displayStaticCard(card, 'snapshot');
  }

  function getTimeoutMs({ dismissAt }: LiveCard): number {
    return dismissAt === null ? SNAPSHOT_TIMEOUT_MS : Date.parse(dismissAt) - getCurrentTime();
  }

  async function displayServiceCard(card: LiveCard): Promise<void> {
    const isStale = getCurrentTime() >= Date.parse(card.staleAt);
    const text = formatter.formatScoreCard(card, isStale ? 'delayed' : 'live');
    await service.display(buildServiceCard(card, text, formatter.formatDismissLabel()));
    await notifee.cancelDisplayedNotifications([KICKOFF_ID, STATIC_CARD_ID]);
  }

  async function displayStaticCard(card: LiveCard, status: ScoreCardStatus): Promise<void> {
    const text = formatter.formatScoreCard(card, status);
    await notifee.displayNotification(buildStaticCard(card, text, getTimeoutMs(card)));
    await notifee.cancelDisplayedNotifications([KICKOFF_ID]);
    await service.stop();
  }

  /** The kickoff notice stays, because the server has no card until the feed reports kickoff. */
  async function removeCard(): Promise<void> {
    await notifee.cancelDisplayedNotifications([STATIC_CARD_ID]);
    await service.stop();
  }

  return { setCard, dismissWindow };
}
