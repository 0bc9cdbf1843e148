import { unionWith } from 'es-toolkit';
import { readBody } from '../api/apiClient';
import { isSameTeam } from '../stores/teamLinksStore';
import { isSameWatchItem } from '../stores/watchlistStore';
import type { DeviceRegistrar } from './deviceRegistrar';
import type { ProfileSync } from './profileSync';
import type { SyncContext } from './syncContext';

interface Dependencies extends SyncContext {
  device: DeviceRegistrar;
  profileSync: ProfileSync;
}

/** Each action needs the server, and rejects with a RequestError without changing anything locally. */
export function createAccountActions({ api, stores, device, profileSync }: Dependencies) {
  return {
    requestCode: (email: string) =>
      device.runAuthenticated(() => readBody(api.POST('/auth/code', { body: { email } }))),

    verifyCode: (body: { email: string; code: string }) =>
      profileSync.switchProfile(async () => {
        const { email, token, overflowTeamLinks, overflowWatchItems } = await readBody(
          api.POST('/auth/verify', { body }),
        );
        // An earlier sign-in's unresolved overflow is stored nowhere else.
        stores.session.setState(state => ({
          account: { email, token },
          overflowTeamLinks: unionWith(state.overflowTeamLinks, overflowTeamLinks, isSameTeam),
          overflowWatchItems: unionWith(
            state.overflowWatchItems,
            overflowWatchItems,
            isSameWatchItem,
          ),
        }));
      }),

    deleteAccount: () =>
      profileSync.switchProfile(async () => {
        await readBody(api.DELETE('/account'));
        stores.session.setState({ account: null });
      }),
  };
}
