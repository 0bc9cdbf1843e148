import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

/** Drives the NetInfo and AppState mocks. */
export function installFakeSystem(isInitiallyOnline: boolean, initialAppState: AppStateStatus) {
  const connectionListeners = new Set<NetInfoChangeHandler>();
  const appStateListeners = new Set<(status: AppStateStatus) => void>();

  AppState.currentState = initialAppState;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(NetInfo, 'addEventListener').mockImplementation(listener => {
    connectionListeners.add(listener);
    listener({ isConnected: isInitiallyOnline } as NetInfoState);
    return () => connectionListeners.delete(listener);
  });

  return {
    setOnline(isConnected: boolean): void {
      connectionListeners.forEach(listener => listener({ isConnected } as NetInfoState));
    },
    setAppState(status: AppStateStatus): void {
      AppState.currentState = status;
      appStateListeners.forEach(listener => listener(status));
    },
  };
}
