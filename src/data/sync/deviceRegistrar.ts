import pLimit from 'p-limit';
import type { DeviceCredential, PushToken } from '@domain/pushService';
import { readBody } from '../api/apiClient';
import { hasErrorCode } from '../api/requestError';
import { selectActiveTeam } from '../stores/teamLinksStore';
import { buildProfileUpload } from './profileChanges';
import type { SyncContext } from './syncContext';

export type DeviceRegistrar = ReturnType<typeof createDeviceRegistrar>;

export function createDeviceRegistrar({ api, stores, services, reportError }: SyncContext) {
  const runExclusively = pLimit(1);
  let pushCredential: DeviceCredential | null = null;
  let pushToken: PushToken | null = null;

  function ensureCredential(): Promise<DeviceCredential> {
    return runExclusively(() => stores.session.getState().device ?? createDevice());
  }

  async function createDevice(): Promise<DeviceCredential> {
    const { deviceId, deviceSecret } = await readBody(
      api.PUT('/device', { body: { platform: services.platform } }),
    );
    if (deviceSecret === undefined) {
      throw new Error('PUT /device without a credential returned no deviceSecret');
    }
    // Queued before the credential is stored, so that the new, empty profile is never pulled.
    stores.pendingChanges.setState({ changes: buildProfileUpload(stores) });
    const device = { deviceId, deviceSecret };
    stores.session.setState({ device });
    return device;
  }

  function endSession(): void {
    if (stores.session.getState().account) {
      stores.session.setState({ account: null });
      stores.runtime.setState({ notice: { type: 'sessionEnded' } });
    }
  }

  function discardCredential(rejected: DeviceCredential): void {
    // A concurrent request may have replaced the rejected credential already.
    if (stores.session.getState().device === rejected) {
      endSession();
      stores.session.setState({ device: null });
    }
  }

  /** Runs `task` with a device credential, and once more if the server rejects a credential. */
  async function runAuthenticated<Result>(
    task: (credential: DeviceCredential) => Promise<Result>,
  ): Promise<Result> {
    const credential = await ensureCredential();
    try {
      return await task(credential);
    } catch (error) {
      if (hasErrorCode(error, 'deviceUnauthorized')) {
        discardCredential(credential);
      } else if (hasErrorCode(error, 'sessionExpired')) {
        endSession();
      } else {
        throw error;
      }
      return task(await ensureCredential());
    }
  }

  function setPushToken(token: PushToken | null): void {
    pushToken = token ?? pushToken;
  }

  async function uploadDetails(credential: DeviceCredential): Promise<void> {
    if (pushCredential !== credential) {
      pushCredential = credential;
      await services.pushService.register(credential).then(setPushToken, reportError);
    }
    const activeTeam = selectActiveTeam(stores.teamLinks.getState());
    const body = {
      platform: services.platform,
      pushToken: pushToken?.value,
      pushEnvironment: pushToken?.environment,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      activeEntryId: activeTeam && !activeTeam.isExpired ? activeTeam.entryId : null,
    };
    const { accountEmail } = await readBody(api.PUT('/device', { body }));
    if (accountEmail === null) {
      endSession();
    } else if (!stores.session.getState().account) {
      // The response to a sign-in was lost, so the user sees this device as signed out.
      await readBody(api.DELETE('/auth/session'));
    }
  }

  return { runAuthenticated, setPushToken, uploadDetails };
}
