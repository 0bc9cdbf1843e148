import type { Unsubscribe } from '@domain/pushService';
import type { ServerMessage } from '../api/types';
import { selectActiveTeam } from '../stores/teamLinksStore';
import type { SyncContext } from './syncContext';
import { openUpdatesSocket, type UpdatesSocket } from './updatesSocket';

interface SocketHandlers {
  onMessage: (message: ServerMessage) => void;
  onReconnect: () => void;
}

/** Keeps a socket open, and subscribed to the active team, for as long as one is needed. */
export function maintainSocket(
  { stores, services }: SyncContext,
  handlers: SocketHandlers,
): Unsubscribe {
  let socket: UpdatesSocket | undefined;

  function isSocketNeeded(): boolean {
    const { isOnline, isForeground, liveWindowId } = stores.runtime.getState();
    // Android's live card is a foreground service that this socket updates.
    const hasForegroundService = services.platform === 'android' && liveWindowId !== null;
    return isOnline && (isForeground || hasForegroundService);
  }

  function reconcileSocket(): void {
    const deviceSecret = isSocketNeeded()
      ? stores.session.getState().device?.deviceSecret
      : undefined;
    if (socket?.deviceSecret !== deviceSecret) {
      socket?.close();
      socket = deviceSecret
        ? openUpdatesSocket({ apiUrl: services.apiUrl, deviceSecret, ...handlers })
        : undefined;
    }
    socket?.subscribeToTeam(selectActiveTeam(stores.teamLinks.getState()));
  }

  const subscriptions = [stores.runtime, stores.session, stores.teamLinks].map(store =>
    store.subscribe(reconcileSocket),
  );
  reconcileSocket();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket?.close();
  };
}
