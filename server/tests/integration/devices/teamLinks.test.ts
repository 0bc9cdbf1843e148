import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ENTRY_IDS, LEAGUE_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { registerDeviceContract } from '../../../src/http/contracts/device.js';
import { getPrefsContract, updatePrefsContract } from '../../../src/http/contracts/prefs.js';
import {
  addTeamLinkContract,
  listTeamLinksContract,
  removeTeamLinkContract,
} from '../../../src/http/contracts/teamLinks.js';
import { listLinkedEntryIds, registerDeviceWithTeams } from '../../support/deviceActions.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const entryId = ENTRY_IDS.headToHead;
const FIVE_ENTRY_IDS = range(entryId, entryId + 5);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe('POST /team-links', () => {
  it('describes the team from its league', async () => {
    const device = await server.api.registerDevice();

    const { teamLinks } = await device.call(addTeamLinkContract, { body: { entryId } });

    expect(teamLinks).toMatchObject([
      {
        entryId,
        teamName: 'Net Six and Chill',
        leagueId: LEAGUE_IDS.headToHead,
        leagueName: 'Sunday Roast League',
        scoring: 'h2h',
        isActive: true,
        isExpired: false,
      },
    ]);
  });

  it('leaves the links unchanged when a linked team is added again, even at the limit', async () => {
    const device = await registerDeviceWithTeams(server.api, FIVE_ENTRY_IDS);
    const { teamLinks: originalLinks } = await device.call(listTeamLinksContract);

    const { teamLinks } = await device.call(addTeamLinkContract, { body: { entryId } });

    expect(teamLinks).toEqual(originalLinks);
  });

  it('refuses a sixth team', async () => {
    const device = await registerDeviceWithTeams(server.api, FIVE_ENTRY_IDS);

    const error = await device.callExpectingError(addTeamLinkContract, {
      body: { entryId: ENTRY_IDS.classic },
    });

    expect(error).toMatchObject({ status: 409, code: 'teamLimitReached' });
    expect(await listLinkedEntryIds(device)).toEqual(FIVE_ENTRY_IDS);
  });

  it('accepts five of eight concurrent requests', async () => {
    const device = await server.api.registerDevice();

    const responses = await Promise.all(
      range(8).map(index =>
        device.send(addTeamLinkContract, { body: { entryId: entryId + index } }),
      ),
    );

    expect(responses.filter(response => response.status === 409)).toHaveLength(3);
    expect(await listLinkedEntryIds(device)).toHaveLength(5);
  });

  it('refuses an unknown team', async () => {
    const device = await server.api.registerDevice();

    const error = await device.callExpectingError(addTeamLinkContract, {
      body: { entryId: 999_999 },
    });

    expect(error).toMatchObject({ status: 404, code: 'teamNotFound' });
  });

  it('refuses an id from an earlier season', async () => {
    const device = await server.api.registerDevice();

    const error = await device.callExpectingError(addTeamLinkContract, {
      body: { entryId, season: 2025 },
    });

    expect(error).toMatchObject({ status: 410, code: 'seasonEnded' });
  });
});

describe('GET /team-links', () => {
  it('marks the team that the device chose as active', async () => {
    const device = await registerDeviceWithTeams(server.api, [entryId, ENTRY_IDS.classic]);
    await device.call(registerDeviceContract, {
      body: { platform: 'android', activeEntryId: entryId },
    });

    const { teamLinks } = await device.call(listTeamLinksContract);

    expect(teamLinks.map(link => link.isActive)).toEqual([true, false]);
  });
});

describe('DELETE /team-links', () => {
  it('removes only the named team', async () => {
    const device = await registerDeviceWithTeams(server.api, [entryId, ENTRY_IDS.classic]);

    await device.call(removeTeamLinkContract, { query: { entryId } });

    expect(await listLinkedEntryIds(device)).toEqual([ENTRY_IDS.classic]);
  });

  it('unmutes the removed team', async () => {
    const device = await registerDeviceWithTeams(server.api, [entryId]);
    await device.call(updatePrefsContract, { body: { mutedEntryIds: [entryId] } });

    await device.call(removeTeamLinkContract, { query: { entryId } });

    expect(await device.call(getPrefsContract)).toMatchObject({ mutedEntryIds: [] });
  });

  it("leaves another device's link to the team in place", async () => {
    const otherDevice = await registerDeviceWithTeams(server.api, [entryId]);
    const device = await server.api.registerDevice();

    await device.call(removeTeamLinkContract, { query: { entryId } });

    expect(await listLinkedEntryIds(otherDevice)).toEqual([entryId]);
  });
});
