import { AppRegistry, NativeModules } from 'react-native';
import type { DeviceToken } from '@data/platform/specs/NativeRemoteNotifications';
import { fakeNotifeeModule, resetNotificationCenter } from './fakeNotifeeModule';

function createNativeEvent<Payload>() {
  let listener: ((payload: Payload) => unknown) | undefined;
  return {
    subscribe: (newListener: typeof listener) => {
      listener = newListener;
    },
    emit: async (payload: Payload) => {
      await listener?.(payload);
    },
  };
}

export const APNS_TOKEN = 'a1b2c3';
export const tokenEvent = createNativeEvent<DeviceToken>();
export const alertEvent = createNativeEvent<string>();

export const fakeRemoteNotificationsModule = {
  requestToken: jest.fn(() => void tokenEvent.emit({ value: APNS_TOKEN, isSandbox: false })),
  onToken: tokenEvent.subscribe,
  onAlert: alertEvent.subscribe,
};

export const fakeScoreCardModule = {
  setCredential: jest.fn(),
  showCard: jest.fn(),
  endCard: jest.fn(),
  removeCards: jest.fn(),
};

const BACKGROUND_FETCH_AVAILABLE = 2;

export const fakeBackgroundFetchModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(() => Promise.resolve(BACKGROUND_FETCH_AVAILABLE)),
  status: jest.fn(() => Promise.resolve(BACKGROUND_FETCH_AVAILABLE)),
  finish: jest.fn(),
};

export const buildConfig: { API_URL?: string } = {};

const headlessTasks = new Map<string, Parameters<typeof AppRegistry.registerHeadlessTask>[1]>();

/** Runs a task as Android does while the app is in the background. */
export async function runHeadlessTask(taskName: string, payload: object): Promise<void> {
  const getTask = headlessTasks.get(taskName);
  if (!getTask) {
    throw new Error(`No headless task is registered as ${taskName}`);
  }
  await getTask()(payload);
}

// The libraries read their native module at import, so tests import this file before them.
Object.assign(NativeModules, {
  NotifeeApiModule: fakeNotifeeModule,
  RemoteNotifications: fakeRemoteNotificationsModule,
  ScoreCard: fakeScoreCardModule,
  RNBackgroundFetch: fakeBackgroundFetchModule,
  RNCConfigModule: { getConfig: () => ({ config: buildConfig }) },
});
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((taskName, getTask) => {
  headlessTasks.set(taskName, getTask);
});

beforeEach(() => {
  jest.clearAllMocks();
  resetNotificationCenter();
});
