import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';
import type { Unsubscribe } from '@domain/pushService';
import type { Stores } from '../stores/stores';

/** Reports connectivity and foreground changes to the runtime store and to TanStack Query. */
export function watchSystemStatus(runtime: Stores['runtime']): Unsubscribe {
  function applyAppState(status: AppStateStatus): void {
    // iOS is `inactive` while the app is visible under a system dialog or the app switcher.
    const isForeground = status === 'active' || status === 'inactive';
    focusManager.setFocused(isForeground);
    runtime.setState({ isForeground });
  }

  // The default reachability check requests a third-party host, and its result is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    onlineManager.setOnline(isOnline);
    runtime.setState({ isOnline });
  });
  const appStateSubscription = AppState.addEventListener('change', applyAppState);
  applyAppState(AppState.currentState);

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
