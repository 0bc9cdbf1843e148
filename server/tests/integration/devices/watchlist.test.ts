import { invariant } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ENTRY_IDS, LEAGUE_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { MAX_WATCH_ITEM_COUNT } from '../../../src/domain/devices/profile.js';
import { getMatchupContract } from '../../../src/http/contracts/matchup.js';
import { removeTeamLinkContract } from '../../../src/http/contracts/teamLinks.js';
import {
  addWatchItemContract,
  removeWatchItemContract,
} from '../../../src/http/contracts/watchlist.js';
import {
  listWatchedPlayerIds,
  registerDeviceWithTeams,
  selectWatchTarget,
} from '../../support/deviceActions.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const entryId = ENTRY_IDS.headToHead;
const leagueId = LEAGUE_IDS.headToHead;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function registerWatchingDevice(entryIds: number[] = [entryId]) {
  const device = await registerDeviceWithTeams(server.api, entryIds);
  const target = selectWatchTarget(server);
  await device.call(addWatchItemContract, { body: target });
  return { device, target };
}

describe('POST /watchlist', () => {
  it("names the player's owner in the league", async () => {
    const device = await registerDeviceWithTeams(server.api, [entryId + 1]);
    const target = selectWatchTarget(server);

    const { items } = await device.call(addWatchItemContract, { body: target });

    expect(items).toMatchObject([
      { ...target, lastOwnerEntryId: entryId, ownerTeamName: 'Net Six and Chill' },
    ]);
  });

  it('marks a player whom his owner won in the latest waivers', async () => {
    const device = await registerDeviceWithTeams(server.api, [entryId]);
    const { team } = await server.api.call(getMatchupContract, { params: { entryId } });
    const wonPlayer = team.players.find(player => player.viaWaiver);
    invariant(wonPlayer, `Entry ${entryId} won no player in the latest waivers`);

    const { items } = await device.call(addWatchItemContract, {
      body: { leagueId, playerId: wonPlayer.id },
    });

    expect(items).toMatchObject([{ player: { viaWaiver: true } }]);
  });

  it('lists a player once when he is added twice', async () => {
    const { device, target } = await registerWatchingDevice();

    await device.call(addWatchItemContract, { body: target });

    expect(await listWatchedPlayerIds(device)).toEqual([target.playerId]);
  });

  it('refuses a league in which the device has no team', async () => {
    const device = await registerDeviceWithTeams(server.api, [ENTRY_IDS.classic]);

    const error = await device.callExpectingError(addWatchItemContract, {
      body: selectWatchTarget(server),
    });

    expect(error).toMatchObject({ status: 404, code: 'leagueNotFound' });
  });

  it('refuses an unknown player', async () => {
    const device = await registerDeviceWithTeams(server.api, [entryId]);

    const error = await device.callExpectingError(addWatchItemContract, {
      body: { leagueId, playerId: 999_999 },
    });

    expect(error).toMatchObject({ status: 404, code: 'playerNotFound' });
  });

  it('refuses a player past the limit', async () => {
    const device = await registerDeviceWithTeams(server.api, [entryId]);
    for (const { id } of server.feed.listFreeAgents(leagueId).slice(0, MAX_WATCH_ITEM_COUNT)) {
      await device.call(addWatchItemContract, { body: { leagueId, playerId: id } });
    }

    const error = await device.callExpectingError(addWatchItemContract, {
      body: selectWatchTarget(server),
    });

    expect(error).toMatchObject({ status: 409, code: 'watchlistLimitReached' });
  });
});

describe('DELETE /watchlist', () => {
  it("removes the player from the caller's watchlist only", async () => {
    const { device, target } = await registerWatchingDevice();
    const { device: otherDevice } = await registerWatchingDevice();

    await device.call(removeWatchItemContract, { query: target });

    expect(await listWatchedPlayerIds(device)).toEqual([]);
    expect(await listWatchedPlayerIds(otherDevice)).toEqual([target.playerId]);
  });
});

describe('removing a team', () => {
  it("deletes the league's watch items with its last link", async () => {
    const { device } = await registerWatchingDevice([entryId, ENTRY_IDS.classic]);

    await device.call(removeTeamLinkContract, { query: { entryId } });

    expect(await listWatchedPlayerIds(device)).toEqual([]);
  });

  it('keeps the watch items while another team of the league is linked', async () => {
    const { device, target } = await registerWatchingDevice([entryId, entryId + 1]);

    await device.call(removeTeamLinkContract, { query: { entryId } });

    expect(await listWatchedPlayerIds(device)).toEqual([target.playerId]);
  });
});
