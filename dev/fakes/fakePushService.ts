import { createStore } from 'zustand';
import type { LiveCard } from '@domain/liveCard';
import type {
  PermissionState,
  PushEvent,
  PushEventHandler,
  PushMessage,
  PushService,
  PushToken,
  ScheduledMessage,
} from '@domain/pushService';

interface FakePushState {
  permission: PermissionState;
  /** Newest first. A repeated `dedupeKey` is listed again, so that a duplicate is visible. */
  messages: PushMessage[];
  scheduledMessages: ScheduledMessage[];
  liveCard: LiveCard | null;
  liveCardDueAt: string | null;
  calls: (keyof PushService)[];
}

export interface FakePushOptions {
  permission?: PermissionState;
  token?: PushToken;
  initialLink?: string;
}

export type FakePushService = ReturnType<typeof createFakePushService>;

export function createFakePushService(options: FakePushOptions = {}) {
  const handlers = new Set<PushEventHandler>();
  const store = createStore<FakePushState>(() => ({
    permission: options.permission ?? 'undetermined',
    messages: [],
    scheduledMessages: [],
    liveCard: null,
    liveCardDueAt: null,
    calls: [],
  }));

  function recordCall(
    method: keyof PushService,
    changes: Partial<FakePushState> = {},
  ): Promise<void> {
    store.setState(({ calls }) => ({ ...changes, calls: [...calls, method] }));
    return Promise.resolve();
  }

  async function emit(event: PushEvent): Promise<void> {
    await Promise.all([...handlers].map(async handler => handler(event)));
  }

  async function dismissLiveCard(): Promise<void> {
    const { liveCard } = store.getState();
    if (liveCard) {
      store.setState({ liveCard: null });
      await emit({ type: 'liveActivityDismissed', windowId: liveCard.attributes.windowId });
    }
  }

  const service: PushService = {
    register: () => recordCall('register').then(() => options.token ?? null),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    permissionState: () => Promise.resolve(store.getState().permission),
    async requestPermission() {
      const permission = store.getState().permission === 'denied' ? 'denied' : 'granted';
      await recordCall('requestPermission', { permission });
      return permission;
    },
    openSettings: () => recordCall('openSettings'),
    getInitialLink: () => Promise.resolve(options.initialLink ?? null),
    displayMessage(message) {
      const { permission, messages } = store.getState();
      return recordCall(
        'displayMessage',
        permission === 'granted' ? { messages: [message, ...messages] } : {},
      );
    },
    scheduleMessages: scheduledMessages => recordCall('scheduleMessages', { scheduledMessages }),
    scheduleLiveActivity: liveCardDueAt => recordCall('scheduleLiveActivity', { liveCardDueAt }),
    startLiveActivity: liveCard => recordCall('startLiveActivity', { liveCard }),
    updateLiveActivity: liveCard => recordCall('updateLiveActivity', { liveCard }),
    endLiveActivity: liveCard => recordCall('endLiveActivity', { liveCard }),
  };

  return {
    ...service,
    store,
    emit,
    dismissLiveCard,
    setPermission: (permission: PermissionState) => store.setState({ permission }),
  };
}
