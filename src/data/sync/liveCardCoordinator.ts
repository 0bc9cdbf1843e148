import pLimit from 'p-limit';
import type { LiveCard } from '@domain/liveCard';
import { readBody } from '../api/apiClient';
import type { SyncContext } from './syncContext';

const MAX_DISMISSED_WINDOW_COUNT = 20;

/** Mirrors the server's live card on the device, except in a window that the user dismissed. */
export function createLiveCardCoordinator({ api, stores, services, reportError }: SyncContext) {
  const { pushService } = services;
  const runExclusively = pLimit(1);

  function isStarted(card: LiveCard): boolean {
    return stores.runtime.getState().liveWindowId === card.attributes.windowId;
  }

  async function reportWindow(windowId: string, state: 'active' | 'dismissed'): Promise<void> {
    await readBody(
      api.PUT('/live-card/windows/{windowId}', { params: { path: { windowId } }, body: { state } }),
    ).catch(reportError);
  }

  async function startCard(card: LiveCard): Promise<void> {
    const { windowId } = card.attributes;
    const isNewWindow = !isStarted(card);
    await pushService.startLiveActivity(card);
    stores.runtime.setState({ liveWindowId: windowId });
    // iOS can refuse a start, so its native module reports the cards that really exist.
    if (isNewWindow && services.platform === 'android') {
      await reportWindow(windowId, 'active');
    }
  }

  function updateOrStartCard(card: LiveCard): Promise<void> {
    return isStarted(card) ? pushService.updateLiveActivity(card) : startCard(card);
  }

  async function endCard(finalCard: LiveCard | null): Promise<void> {
    stores.runtime.setState({ liveWindowId: null });
    await pushService.endLiveActivity(finalCard);
  }

  async function reconcileCard(card: LiveCard | null, showCard: typeof startCard): Promise<void> {
    if (card === null) {
      return endCard(null);
    }
    const { windowId } = card.attributes;
    if (stores.notifications.getState().dismissedWindowIds.includes(windowId)) {
      // The server still sends this window, so it missed the first report.
      await endCard(null);
      return reportWindow(windowId, 'dismissed');
    }
    return card.content.isEnded ? endCard(card) : showCard(card);
  }

  function applyCard(card: LiveCard | null): Promise<void> {
    return runExclusively(reconcileCard, card, updateOrStartCard);
  }

  async function refreshCard(): Promise<void> {
    const { card, nextWindowStartsAt } = await readBody(api.GET('/live-card'));
    // Starting is idempotent, and the system may have refused an earlier start in the background.
    await runExclusively(reconcileCard, card, startCard);
    await pushService.scheduleLiveActivity(nextWindowStartsAt);
  }

  function recordDismissal(windowId: string): Promise<void> {
    stores.notifications.setState(({ dismissedWindowIds }) => ({
      dismissedWindowIds: [windowId, ...dismissedWindowIds].slice(0, MAX_DISMISSED_WINDOW_COUNT),
    }));
    stores.runtime.setState({ liveWindowId: null });
    return reportWindow(windowId, 'dismissed');
  }

  return { applyCard, refreshCard, recordDismissal };
}
