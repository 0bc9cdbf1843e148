import pLimit from 'p-limit';
import type { LiveCard } from '@domain/liveCard';
import { readBody } from '../api/apiClient';
import type { SyncContext } from './syncContext';

const MAX_DISMISSED_WINDOW_COUNT = 20;

/** Mirrors the server's live card on the device, except in a window that the user dismissed. */
export function createLiveCardCoordinator({ api, stores, services, reportError }: SyncContext) {
  const { pushService } = services;
  const runExclusively = pLimit(1);

  async function reportWindow(windowId: string, state: 'active' | 'dismissed'): Promise<void> {
    await readBody(
      api.PUT('/live-card/windows/{windowId}', { params: { path: { windowId } }, body: { state } }),
    ).catch(reportError);
  }

  async function startCard(card: LiveCard): Promise<void> {
    const { windowId } = card.attributes;
    await pushService.startLiveActivity(card);
    stores.runtime.setState({ liveWindowId: windowId });
    await reportWindow(windowId, 'active');
  }

  async function endCard(finalCard: LiveCard | null): Promise<void> {
    stores.runtime.setState({ liveWindowId: null });
    await pushService.endLiveActivity(finalCard);
  }

  async function reconcileCard(card: LiveCard | null): Promise<void> {
    if (card === null) {
      return endCard(null);
    }
    const { windowId } = card.attributes;
    if (stores.notifications.getState().dismissedWindowIds.includes(windowId)) {
      // The server still sends this window, so it missed the first report.
      await endCard(null);
      return reportWindow(windowId, 'dismissed');
    }
    if (card.content.isEnded) {
      return endCard(card);
    }
    const isStarted = stores.runtime.getState().liveWindowId === windowId;
    return isStarted ? pushService.updateLiveActivity(card) : startCard(card);
  }

  function applyCard(card: LiveCard | null): Promise<void> {
    return runExclusively(reconcileCard, card);
  }

  async function refreshCard(): Promise<void> {
    const { card, nextWindowStartsAt } = await readBody(api.GET('/live-card'));
    await applyCard(card);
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
