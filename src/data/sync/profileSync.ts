import { replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { readBody } from '../api/apiClient';
import { RequestError } from '../api/requestError';
import { alertSettingsSchema } from '../stores/alertSettingsStore';
import type { ProfileChange } from '../stores/pendingChangesStore';
import { teamLinkSchema } from '../stores/teamLinksStore';
import { watchItemSchema } from '../stores/watchlistStore';
import type { DeviceRegistrar } from './deviceRegistrar';
import { sendChange } from './profileChanges';
import type { SyncContext } from './syncContext';

const RETRY_DELAY_MS = 30_000;

/** These 4xx statuses concern the credential or the request rate, not the change itself. */
const TRANSIENT_STATUSES = new Set<number | null>([401, 429]);

function isRejection(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    error.code !== null &&
    !error.isRetryable &&
    !TRANSIENT_STATUSES.has(error.status)
  );
}

interface Dependencies extends SyncContext {
  device: DeviceRegistrar;
  onSynchronized: () => Promise<unknown>;
}

export type ProfileSync = ReturnType<typeof createProfileSync>;

/** Keeps the teams, watchlist and alert settings equal on the device and the server. */
export function createProfileSync({
  api,
  stores,
  device,
  onSynchronized,
  reportError,
}: Dependencies) {
  const runExclusively = pLimit(1);
  let queuedRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getNextChange(): ProfileChange | undefined {
    return stores.pendingChanges.getState().changes[0];
  }

  async function pushChanges(): Promise<void> {
    for (let change = getNextChange(); change; change = getNextChange()) {
      try {
        await sendChange(api, change);
      } catch (error) {
        if (!isRejection(error)) {
          throw error;
        }
        // The pull that follows reverts the change locally.
        stores.runtime.setState({ notice: { type: 'changeRejected', change, code: error.code } });
      }
      const { changes } = stores.pendingChanges.getState();
      stores.pendingChanges.setState({ changes: changes.filter(pending => pending !== change) });
    }
  }

  async function pullProfile(): Promise<void> {
    const [{ teamLinks }, { items }, prefs] = await Promise.all([
      readBody(api.GET('/team-links')),
      readBody(api.GET('/watchlist')),
      readBody(api.GET('/prefs')),
    ]);
    // The responses lack a change made in the meantime, and that change has queued another run.
    if (getNextChange()) {
      return;
    }
    stores.teamLinks.setState(state => ({
      teamLinks: replaceEqualDeep(state.teamLinks, teamLinkSchema.array().parse(teamLinks)),
    }));
    stores.watchlist.setState(state => ({
      items: replaceEqualDeep(state.items, watchItemSchema.array().parse(items)),
    }));
    stores.alertSettings.setState(alertSettingsSchema.parse(prefs));
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
  }

  async function runOnce(): Promise<void> {
    queuedRun = null;
    cancelRetry();
    try {
      await device.runAuthenticated(async credential => {
        await pushChanges();
        await pullProfile();
        await device.uploadDetails(credential);
      });
      await onSynchronized();
    } catch (error) {
      reportError(error);
      if (!isRejection(error) && stores.runtime.getState().isForeground) {
        retryTimer = setTimeout(() => void synchronize(), RETRY_DELAY_MS);
      }
    }
  }

  /** Never rejects. Calls made during a run share one further run. */
  function synchronize(): Promise<void> {
    if (!stores.runtime.getState().isOnline) {
      return Promise.resolve();
    }
    queuedRun ??= runExclusively(runOnce);
    return queuedRun;
  }

  /** Runs `request`, which replaces the server-side profile, after the pending changes are sent. */
  function switchProfile(request: () => Promise<void>): Promise<void> {
    return runExclusively(() =>
      device.runAuthenticated(async () => {
        await pushChanges();
        await request();
      }),
    ).then(synchronize);
  }

  return { synchronize, switchProfile, cancelRetry };
}
