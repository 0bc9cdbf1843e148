import type { PushToken } from '@domain/pushService';
import { getRemoteNotificationsModule } from '../../specs/NativeRemoteNotifications';
import type { PushContext } from '../platformPush';

/** iOS reports neither a token nor a failure while the phone is offline. */
const TOKEN_TIMEOUT_MS = 3_000;

export function createApnsRegistration({ emitEvent }: PushContext) {
  const nativeModule = getRemoteNotificationsModule();
  const pendingRequests = new Set<() => void>();
  let token: PushToken | null = null;

  nativeModule.onAlert((dedupeKey) => emitEvent({ type: 'received', dedupeKey }));

  nativeModule.onToken(async ({ value, isSandbox }) => {
    const hasChanged = value !== token?.value;
    token = { value, environment: isSandbox ? 'development' : 'production' };
    if (pendingRequests.size > 0) {
      pendingRequests.forEach((resolveRequest) => resolveRequest());
    } else if (hasChanged) {
      await emitEvent({ type: 'tokenChanged', token });
    }
  });

  function requestToken(): Promise<PushToken | null> {
    return new Promise((resolve) => {
      const timeout = setTimeout(resolveRequest, TOKEN_TIMEOUT_MS);

      function resolveRequest(): void {
        clearTimeout(timeout);
        pendingRequests.delete(resolveRequest);
        resolve(token);
      }

      pendingRequests.add(resolveRequest);
      nativeModule.requestToken();
    });
  }

  return { requestToken };
}
