import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { ENTRY_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import {
  addTeamLinkContract,
  listTeamLinksContract,
  removeTeamLinkContract,
} from '../../../src/http/contracts/teamLinks.js';
import { addWatchItemContract } from '../../../src/http/contracts/watchlist.js';
import {
  listWatchedPlayerIds,
  registerDeviceWithTeams,
  selectWatchTarget,
} from '../../support/deviceActions.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const entryId = ENTRY_IDS.headToHead;

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

async function startNextSeason() {
  server.feed.startNextSeason();
  await server.poll();
}

describe('after a season rollover', () => {
  it("flags last season's link as expired", async () => {
    const device = await registerDeviceWithTeams(server.api, [entryId]);

    await startNextSeason();

    const { teamLinks } = await device.call(listTeamLinksContract);
    expect(teamLinks).toMatchObject([
      { teamName: 'Net Six and Chill', isExpired: true, isActive: false },
    ]);
  });

  it("omits last season's watch items", async () => {
    const device = await registerDeviceWithTeams(server.api, [entryId]);
    await device.call(addWatchItemContract, { body: selectWatchTarget(server) });

    await startNextSeason();

    expect(await listWatchedPlayerIds(device)).toEqual([]);
  });

  it('replaces an expired link when a team is added at the limit', async () => {
    const device = await registerDeviceWithTeams(server.api, range(entryId, entryId + 5));
    await startNextSeason();

    await device.call(addTeamLinkContract, { body: { entryId } });

    const { teamLinks } = await device.call(listTeamLinksContract);
    expect(teamLinks.map(link => link.isExpired)).toEqual([true, true, true, true, false]);
  });

  it('removes the expired link and keeps the new one with the same entry id', async () => {
    const device = await registerDeviceWithTeams(server.api, [entryId]);
    await startNextSeason();
    await device.call(addTeamLinkContract, { body: { entryId } });

    await device.call(removeTeamLinkContract, { query: { entryId, season: 2026 } });

    const { teamLinks } = await device.call(listTeamLinksContract);
    expect(teamLinks).toMatchObject([{ entryId, season: 2027 }]);
  });
});
