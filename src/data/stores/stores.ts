import { createStore } from 'zustand';
import type { PermissionState } from '@domain/pushService';
import type { ErrorCode } from '../api/types';
import { createAlertSettingsStore } from './alertSettingsStore';
import { createCompareStore } from './compareStore';
import { createNotificationStateStore } from './notificationsStore';
import { createPendingChangesStore, type ProfileChange } from './pendingChangesStore';
import { createSessionStore } from './sessionStore';
import { createTeamLinksStore } from './teamLinksStore';
import { createWatchlistStore } from './watchlistStore';

/** Something that happened during synchronization and that the user must be told. */
export type SyncNotice =
  | { type: 'sessionEnded' }
  | { type: 'changeRejected'; change: ProfileChange; code: ErrorCode | null };

interface RuntimeState {
  isRestored: boolean;
  isOnline: boolean;
  isForeground: boolean;
  permission: PermissionState | null;
  /** The fixture window whose live card is started and not yet ended. */
  liveWindowId: string | null;
  notice: SyncNotice | null;
}

export type Stores = ReturnType<typeof createStores>;

export function createStores() {
  return {
    teamLinks: createTeamLinksStore(),
    watchlist: createWatchlistStore(),
    alertSettings: createAlertSettingsStore(),
    compare: createCompareStore(),
    session: createSessionStore(),
    pendingChanges: createPendingChangesStore(),
    notifications: createNotificationStateStore(),
    runtime: createStore<RuntimeState>(() => ({
      isRestored: false,
      isOnline: true,
      isForeground: false,
      permission: null,
      liveWindowId: null,
      notice: null,
    })),
  };
}

/** A store whose stored value is unreadable keeps its initial state. */
export async function restoreStores(stores: Stores): Promise<void> {
  const persistedStores = Object.values(stores).filter(store => 'persist' in store);
  await Promise.all(persistedStores.map(async store => store.persist.rehydrate()));
}
