import type { AppServices } from '@domain/appServices';
import type { Unsubscribe } from '@domain/pushService';
import { createApiClient } from './api/apiClient';
import { RequestError } from './api/requestError';
import { createApiQueries } from './queries/apiQueries';
import { startCachePersistence } from './queries/cachePersistence';
import { createFetchHealthStore } from './queries/fetchHealthStore';
import { createQueryClient } from './queries/queryClient';
import { createStores, restoreStores } from './stores/stores';
import { createAccountActions } from './sync/accountActions';
import { createDeviceRegistrar } from './sync/deviceRegistrar';
import { createProfileActions } from './sync/profileActions';
import { createSyncEngine } from './sync/syncEngine';
import { watchSystemStatus } from './sync/systemStatus';

export type DataLayer = ReturnType<typeof createDataLayer>;

/** All of the app's state and networking. It needs no React tree, so it also runs headless. */
export function createDataLayer(services: AppServices) {
  const { crashReporter, getCurrentTime } = services;
  const stores = createStores();
  const api = createApiClient(services.apiUrl, getCredentials, services.recordServerTime);
  const context = { api, stores, services, reportError };
  const device = createDeviceRegistrar(context);
  const queryClient = createQueryClient();
  const queries = createApiQueries({ api, device, getCurrentTime });
  const syncEngine = createSyncEngine({ ...context, device, queryClient, queries });
  const { profileSync } = syncEngine;
  const cleanups: Unsubscribe[] = [];

  function getCredentials() {
    const { device, account } = stores.session.getState();
    return { deviceSecret: device?.deviceSecret, sessionToken: account?.token };
  }

  /** A failed request is expected on a phone, and the next synchronization repeats it. */
  function reportError(error: unknown): void {
    if (!(error instanceof RequestError)) {
      crashReporter.recordError(error);
    }
  }

  function identifyDevice(): void {
    const deviceId = stores.session.getState().device?.deviceId;
    if (deviceId) {
      crashReporter.setDeviceId(deviceId);
    }
  }

  async function start(): Promise<void> {
    const cachePersistence = startCachePersistence(queryClient);
    const restoration = Promise.all([
      restoreStores(stores),
      cachePersistence.restoration.catch(reportError),
    ]);

    // Registered before the first await, because a headless launch delivers its event at once.
    services.backgroundScheduler.registerTask(() => restoration.then(syncEngine.synchronizeAll));
    cleanups.push(
      cachePersistence.stop,
      watchSystemStatus(stores.runtime),
      stores.session.subscribe(identifyDevice),
      services.pushService.onMessage(event =>
        restoration.then(() => syncEngine.handlePushEvent(event)).catch(reportError),
      ),
    );

    await restoration;
    cleanups.push(syncEngine.start());
    stores.runtime.setState({ isRestored: true });
  }

  function stop(): void {
    cleanups.splice(0).forEach(cleanup => cleanup());
    queryClient.clear();
  }

  return {
    services,
    stores,
    queryClient,
    queries,
    fetchHealth: createFetchHealthStore(queryClient, getCurrentTime),
    profile: createProfileActions(stores, profileSync),
    account: createAccountActions({ ...context, device, profileSync }),
    requestPermission: () => void syncEngine.requestPermission().catch(reportError),
    /** Discards all server data. The user's teams and settings are in the stores and stay. */
    clearCache: () => queryClient.clear(),
    start,
    stop,
  };
}
