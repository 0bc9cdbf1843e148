import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ENTRY_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { getPrefsContract, updatePrefsContract } from '../../../src/http/contracts/prefs.js';
import { removeTeamLinkContract } from '../../../src/http/contracts/teamLinks.js';
import { addWatchItemContract } from '../../../src/http/contracts/watchlist.js';
import {
  listLinkedEntryIds,
  listWatchedPlayerIds,
  registerDeviceWithTeams,
  selectWatchTarget,
  signIn,
} from '../../support/deviceActions.js';
import { openDeviceSocket } from '../../support/socketClient.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const entryId = ENTRY_IDS.headToHead;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function signInWithTeams(entryIds: number[], email?: string) {
  return signIn(server, await registerDeviceWithTeams(server.api, entryIds), email);
}

describe('signing in', () => {
  it("gives a second device the first one's teams, watchlist and settings", async () => {
    const firstDevice = await registerDeviceWithTeams(server.api, [entryId]);
    const target = selectWatchTarget(server);
    await firstDevice.call(addWatchItemContract, { body: target });
    await firstDevice.call(updatePrefsContract, { body: { teamNews: false } });
    const { email } = await signIn(server, firstDevice);

    const secondSession = await signInWithTeams([], email);

    expect(await listLinkedEntryIds(secondSession)).toEqual([entryId]);
    expect(await listWatchedPlayerIds(secondSession)).toEqual([target.playerId]);
    expect(await secondSession.call(getPrefsContract)).toMatchObject({ teamNews: false });
  });

  it("adds the second device's teams after the account's", async () => {
    const firstSession = await signInWithTeams([ENTRY_IDS.classic]);

    await signInWithTeams([entryId, ENTRY_IDS.classic], firstSession.email);

    expect(await listLinkedEntryIds(firstSession)).toEqual([ENTRY_IDS.classic, entryId]);
  });

  it('returns the teams past the limit with their watch items', async () => {
    const { email } = await signInWithTeams(range(ENTRY_IDS.large, ENTRY_IDS.large + 5));
    const device = await registerDeviceWithTeams(server.api, [entryId]);
    const target = selectWatchTarget(server);
    await device.call(addWatchItemContract, { body: target });

    const session = await signIn(server, device, email);

    expect(session.overflowTeamLinks).toMatchObject([{ entryId, isExpired: false }]);
    expect(session.overflowWatchItems).toMatchObject([target]);
  });

  it('attaches a device when it first presents a session that was created without one', async () => {
    const firstSession = await signInWithTeams([entryId]);
    const { token } = await signIn(server, server.api, firstSession.email);
    const device = await registerDeviceWithTeams(server.api, [ENTRY_IDS.classic]);

    const entryIds = await listLinkedEntryIds(
      device.withHeaders({ authorization: `Bearer ${token}` }),
    );

    expect(entryIds).toEqual([entryId, ENTRY_IDS.classic]);
  });

  it('attaches a device that is created with a session token', async () => {
    const { email } = await signInWithTeams([entryId]);
    const session = await signIn(server, server.api, email);

    const device = await session.registerDevice();

    expect(await listLinkedEntryIds(device)).toEqual([entryId]);
  });

  it('shares nothing between two accounts', async () => {
    await signInWithTeams([entryId]);

    const otherAccountSession = await signInWithTeams([]);

    expect(await listLinkedEntryIds(otherAccountSession)).toEqual([]);
  });
});

describe('a change on one device of an account', () => {
  it('removes the team on the other device', async () => {
    const firstSession = await signInWithTeams([entryId]);
    const secondSession = await signInWithTeams([entryId], firstSession.email);

    await firstSession.call(removeTeamLinkContract, { query: { entryId } });

    expect(await listLinkedEntryIds(secondSession)).toEqual([]);
  });

  it("sends profileChanged to the other device's socket", async () => {
    const firstSession = await signInWithTeams([]);
    const secondDevice = await server.api.registerDevice();
    await signIn(server, secondDevice, firstSession.email);
    const socket = await openDeviceSocket(server.url, secondDevice);

    await firstSession.call(updatePrefsContract, { body: { waivers: false } });

    expect(await socket.waitForMessage('profileChanged')).toEqual({ type: 'profileChanged' });
  });
});
