import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { ENTRY_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { accounts, sessions, signInCodes } from '../../../src/db/schema/accounts.js';
import { DAY_MS } from '../../../src/domain/durations.js';
import { deleteAccountContract, deleteSessionContract } from '../../../src/http/contracts/auth.js';
import { registerDeviceContract } from '../../../src/http/contracts/device.js';
import { getPrefsContract, updatePrefsContract } from '../../../src/http/contracts/prefs.js';
import { addWatchItemContract } from '../../../src/http/contracts/watchlist.js';
import type { ApiClient } from '../../support/apiClient.js';
import {
  listLinkedEntryIds,
  listWatchedPlayerIds,
  registerDeviceWithTeams,
  selectWatchTarget,
  signIn,
} from '../../support/deviceActions.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const entryId = ENTRY_IDS.headToHead;
const SESSION_EXPIRED = { status: 401, code: 'sessionExpired' };

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

/** `device` sends the device secret alone; `session` adds the bearer token. */
async function registerSignedInDevice(email?: string) {
  const device = await registerDeviceWithTeams(server.api, [entryId]);
  return { device, session: await signIn(server, device, email) };
}

function renewRegistration(client: ApiClient) {
  return client.call(registerDeviceContract, { body: { platform: 'android' } });
}

describe('DELETE /auth/session', () => {
  it('revokes the token', async () => {
    const { session } = await registerSignedInDevice();

    await session.call(deleteSessionContract);

    expect(await session.callExpectingError(getPrefsContract)).toMatchObject(SESSION_EXPIRED);
  });

  it('leaves the device its teams, watchlist and settings', async () => {
    const { device, session } = await registerSignedInDevice();
    const target = selectWatchTarget(server);
    await session.call(addWatchItemContract, { body: target });
    await session.call(updatePrefsContract, { body: { fullTime: false } });

    await session.call(deleteSessionContract);

    expect(await listLinkedEntryIds(device)).toEqual([entryId]);
    expect(await listWatchedPlayerIds(device)).toEqual([target.playerId]);
    expect(await device.call(getPrefsContract)).toMatchObject({ fullTime: false });
  });

  it("keeps the device's later changes out of the account", async () => {
    const { device, session } = await registerSignedInDevice();
    const { session: otherSession } = await registerSignedInDevice(session.email);
    await session.call(deleteSessionContract);

    await device.call(updatePrefsContract, { body: { scoring: false } });

    expect(await otherSession.call(getPrefsContract)).toMatchObject({ scoring: true });
  });
});

describe('DELETE /account', () => {
  it('deletes the address, its sessions and its codes', async () => {
    const { database } = server.infrastructure;
    const { session } = await registerSignedInDevice();

    await session.call(deleteAccountContract);

    const rowCounts = await Promise.all(
      [accounts, sessions, signInCodes].map(table => database.$count(table)),
    );
    expect(rowCounts).toEqual([0, 0, 0]);
  });

  it('signs out the other devices, which keep their teams', async () => {
    const { session } = await registerSignedInDevice();
    const other = await registerSignedInDevice(session.email);

    await session.call(deleteAccountContract);

    expect(await other.session.callExpectingError(getPrefsContract)).toMatchObject(SESSION_EXPIRED);
    expect(await listLinkedEntryIds(other.device)).toEqual([entryId]);
  });

  it('accepts a session that has no device', async () => {
    const { session } = await registerSignedInDevice();
    const browserSession = await signIn(server, server.api, session.email);

    await browserSession.call(deleteAccountContract);

    expect(await server.infrastructure.database.$count(accounts)).toBe(0);
  });

  it('requires the session token', async () => {
    const { device } = await registerSignedInDevice();

    const error = await device.callExpectingError(deleteAccountContract);

    expect(error).toMatchObject(SESSION_EXPIRED);
  });
});

describe('a session', () => {
  it('expires after 180 days without a registration', async () => {
    const { session } = await registerSignedInDevice();

    server.clock.advanceBy(180 * DAY_MS);

    expect(await session.callExpectingError(getPrefsContract)).toMatchObject(SESSION_EXPIRED);
  });

  it('leaves the device signed out with its teams when it expires', async () => {
    const { device } = await registerSignedInDevice();

    server.clock.advanceBy(180 * DAY_MS);

    expect(await renewRegistration(device)).toMatchObject({ accountEmail: null });
    expect(await listLinkedEntryIds(device)).toEqual([entryId]);
  });

  it('is extended by each registration', async () => {
    const { session } = await registerSignedInDevice();
    server.clock.advanceBy(100 * DAY_MS);
    await renewRegistration(session);

    server.clock.advanceBy(100 * DAY_MS);

    expect(await renewRegistration(session)).toMatchObject({ accountEmail: session.email });
  });

  it('is revoked when its device signs in to another account', async () => {
    const { device, session } = await registerSignedInDevice();

    await signIn(server, device);

    expect(await session.callExpectingError(getPrefsContract)).toMatchObject(SESSION_EXPIRED);
  });

  it('is detached from a device that presents an unknown token', async () => {
    const { device } = await registerSignedInDevice();

    await device
      .withHeaders({ authorization: 'Bearer unknown' })
      .callExpectingError(getPrefsContract);

    expect(await renewRegistration(device)).toMatchObject({ accountEmail: null });
  });
});
