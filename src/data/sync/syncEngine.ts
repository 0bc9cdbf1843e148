import { focusManager, type QueryClient } from '@tanstack/react-query';
import type { PushEvent, Unsubscribe } from '@domain/pushService';
import type { Alert, ServerMessage } from '../api/types';
import type { ApiQueries } from '../queries/apiQueries';
import { storeMatchupUpdate } from '../queries/matchupUpdates';
import { createAlertPresenter } from './alertPresenter';
import type { DeviceRegistrar } from './deviceRegistrar';
import { createLiveCardCoordinator } from './liveCardCoordinator';
import { createProfileSync } from './profileSync';
import { maintainSocket } from './socketLifecycle';
import type { SyncContext } from './syncContext';

interface Dependencies extends SyncContext {
  device: DeviceRegistrar;
  queryClient: QueryClient;
  queries: ApiQueries;
}

/** Routes socket messages, push events and system status changes to the modules that handle them. */
export function createSyncEngine(dependencies: Dependencies) {
  const { stores, services, device, queryClient, queries, reportError } = dependencies;
  const alerts = createAlertPresenter(dependencies);
  const liveCard = createLiveCardCoordinator(dependencies);
  const profileSync = createProfileSync({
    ...dependencies,
    // Both depend on the teams and settings that the server holds.
    onSynchronized: () => Promise.all([alerts.scheduleReminders(), liveCard.refreshCard()]),
  });

  async function refreshPermission(): Promise<void> {
    stores.runtime.setState({ permission: await services.pushService.permissionState() });
  }

  async function requestPermission(): Promise<void> {
    stores.runtime.setState({ permission: await services.pushService.requestPermission() });
    // The system refused the reminders and the live card while it had no permission.
    await profileSync.synchronize();
  }

  async function synchronizeAll(): Promise<void> {
    const hasProfile =
      stores.session.getState().device !== null || stores.teamLinks.getState().teamLinks.length > 0;
    if (hasProfile && stores.runtime.getState().isOnline) {
      await Promise.all([profileSync.synchronize(), alerts.readInbox().catch(reportError)]);
    }
  }

  /** The stored watchlist holds each player's owner, and the open screen may show it. */
  async function refreshOwnership(): Promise<void> {
    await profileSync.synchronize();
    if (focusManager.isFocused()) {
      await queryClient.refetchQueries({ type: 'active' });
    }
  }

  async function handleAlert(alert: Alert): Promise<void> {
    await alerts.receiveAlert(alert);
    if (alert.kind === 'watchlist' || alert.kind === 'waiversProcessed') {
      await refreshOwnership();
    }
  }

  async function handleServerMessage(message: ServerMessage): Promise<void> {
    switch (message.type) {
      case 'authenticated':
        // An alert that was raised before this socket existed is only in the inbox.
        return alerts.readInbox();
      case 'matchup':
        return storeMatchupUpdate(queryClient, queries, message.matchup);
      case 'alert':
        return handleAlert(message.alert);
      case 'liveCard':
        return liveCard.applyCard(message.card);
      case 'profileChanged':
        return profileSync.synchronize();
    }
  }

  /** The navigator handles `opened`. */
  async function handlePushEvent(event: PushEvent): Promise<void> {
    switch (event.type) {
      case 'received':
        return alerts.readInbox(event.dedupeKey);
      case 'tokenChanged':
        device.setPushToken(event.token);
        return synchronizeAll();
      case 'liveActivityDue':
        return device.runAuthenticated(liveCard.refreshCard);
      case 'liveActivityDismissed':
        return liveCard.recordDismissal(event.windowId);
    }
  }

  function resumeSync(): void {
    refreshPermission().catch(reportError);
    void synchronizeAll();
  }

  /** Call after the stores are restored. */
  function start(): Unsubscribe {
    const unsubscribeFromRuntime = stores.runtime.subscribe((current, previous) => {
      const hasEnteredForeground = current.isForeground && !previous.isForeground;
      const hasReconnected = current.isOnline && !previous.isOnline;
      if (hasEnteredForeground || hasReconnected) {
        resumeSync();
      } else if (!current.isForeground) {
        profileSync.cancelRetry();
      }
    });
    if (stores.runtime.getState().isForeground) {
      resumeSync();
    }
    const closeSocket = maintainSocket(dependencies, {
      onMessage: message => void handleServerMessage(message).catch(reportError),
      onReconnect: () => void profileSync.synchronize(),
    });

    return () => {
      unsubscribeFromRuntime();
      closeSocket();
      profileSync.cancelRetry();
    };
  }

  return { profileSync, requestPermission, synchronizeAll, handlePushEvent, start };
}
