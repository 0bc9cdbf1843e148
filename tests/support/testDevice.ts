import type { AppStateStatus } from 'react-native';
import type { ServerMessage, TeamSearchResult } from '@data/api/types';
import { createDataLayer, type DataLayer } from '@data/dataLayer';
import { createStores } from '@data/stores/stores';
import type { WatchItem } from '@data/stores/watchlistStore';
import type { AppServices } from '@domain/appServices';
import { createFakeBackgroundScheduler } from '../../dev/fakes/fakeBackgroundScheduler';
import { createFakePushService, type FakePushOptions } from '../../dev/fakes/fakePushService';
import { buildProfile, type ApiState } from '../../dev/inMemoryApi/apiState';
import { DEVICE_ID } from '../../dev/inMemoryApi/deviceRoutes';
import { USER_TEAM } from '../../dev/inMemoryApi/fixtures/teams';
import { createInMemoryApi, type Fault, type InMemoryApi } from '../../dev/inMemoryApi/inMemoryApi';
import { installFakeSystem } from './fakeSystem';
import { advanceTime, flushUpdates, SECOND_MS } from './time';

const CACHE_WRITE_DELAY_MS = 2 * SECOND_MS;

/** What the phone and the server hold before the first launch. */
export interface InstallOptions {
  /** The connected teams, the first being active. `[]` is a fresh install. */
  teams?: TeamSearchResult[];
  watchItems?: WatchItem[];
  accountEmail?: string;
  apiState?: Partial<ApiState>;
}

export interface LaunchOptions extends FakePushOptions {
  platform?: AppServices['platform'];
  isOnline?: boolean;
  appState?: AppStateStatus;
  fault?: Fault;
}

let runningDataLayer: DataLayer | undefined;

afterEach(() => runningDataLayer?.stop());

export function installApp({
  teams = [USER_TEAM],
  watchItems = [],
  accountEmail,
  apiState,
}: InstallOptions = {}): InMemoryApi {
  const api = createInMemoryApi(apiState);
  if (teams.length === 0) {
    return api;
  }
  const device = { deviceId: DEVICE_ID, deviceSecret: 'installed-secret' };
  const account = accountEmail ? { email: accountEmail, token: 'installed-token' } : null;
  api.state.teams = [...new Set([...api.state.teams, ...teams])];
  api.state.profile = buildProfile({ teams, watchItems });
  api.state.deviceSecret = device.deviceSecret;
  api.state.session = account;

  const stores = createStores();
  stores.teamLinks.setState({ teamLinks: teams.map(team => ({ ...team, isExpired: false })) });
  stores.watchlist.setState({ items: watchItems });
  stores.session.setState({ device, account });
  return api;
}

/** Starts the data layer on the current storage, with no React tree. */
export async function launchDataLayer(api: InMemoryApi, options: LaunchOptions = {}) {
  const system = installFakeSystem(options.isOnline ?? true, options.appState ?? 'active');
  const services = {
    apiUrl: 'http://api.test',
    platform: options.platform ?? 'ios',
    pushService: createFakePushService({ permission: 'granted', ...options }),
    crashReporter: { setDeviceId: jest.fn(), recordError: jest.fn() },
    backgroundScheduler: createFakeBackgroundScheduler(),
    getCurrentTime: () => Date.now(),
  };
  Object.assign(globalThis, { fetch: api.fetch, WebSocket: api.sockets.WebSocket });
  api.setFault(options.fault ?? null);

  const dataLayer = createDataLayer(services);
  runningDataLayer = dataLayer;
  await flushUpdates(dataLayer.start);

  return {
    ...services,
    api,
    dataLayer,
    getTeamNames: () => dataLayer.stores.teamLinks.getState().teamLinks.map(team => team.teamName),
    setOnline: (isOnline: boolean) => flushUpdates(() => system.setOnline(isOnline)),
    setAppState: (status: AppStateStatus) => flushUpdates(() => system.setAppState(status)),
    receiveMessage: (message: ServerMessage) =>
      flushUpdates(() => api.sockets.sendMessage(message)),
  };
}

export function startDataLayer(options: InstallOptions & LaunchOptions = {}) {
  return launchDataLayer(installApp(options), options);
}

/** Stops the running data layer after its throttled cache write. */
export async function stopDataLayer(): Promise<void> {
  await advanceTime(CACHE_WRITE_DELAY_MS);
  runningDataLayer?.stop();
}

export async function restartDataLayer(api: InMemoryApi, options?: LaunchOptions) {
  await stopDataLayer();
  return launchDataLayer(api, options);
}
