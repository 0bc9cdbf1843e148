import { readBody } from '../api/apiClient';
import type { DeviceRegistrar } from './deviceRegistrar';
import type { ProfileSync } from './profileSync';
import type { SyncContext } from './syncContext';

interface Dependencies extends SyncContext {
  device: DeviceRegistrar;
  profileSync: ProfileSync;
}

/** Each action needs the server, and rejects with a RequestError without changing anything locally. */
export function createAccountActions({ api, stores, device, profileSync }: Dependencies) {
  function leaveAccount(path: '/auth/session' | '/account'): Promise<void> {
    return profileSync.switchProfile(async () => {
      await readBody(api.DELETE(path));
      stores.session.setState({ account: null });
    });
  }

  return {
    requestCode: (email: string) =>
      device.runAuthenticated(() => readBody(api.POST('/auth/code', { body: { email } }))),

    verifyCode: (body: { email: string; code: string }) =>
      profileSync.switchProfile(async () => {
        const { email, token, overflowTeamLinks, overflowWatchItems } = await readBody(
          api.POST('/auth/verify', { body }),
        );
        stores.session.setState({
          account: { email, token },
          overflowTeamLinks,
          overflowWatchItems,
        });
      }),

    signOut: () => leaveAccount('/auth/session'),
    deleteAccount: () => leaveAccount('/account'),
  };
}
