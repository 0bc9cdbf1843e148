import {
  buildTeam,
  CLASSIC_TEAM,
  OPPONENT_TEAM,
  SEASON,
  USER_TEAM,
} from '../../../dev/inMemoryApi/fixtures/teams';
import { buildWatchItem } from '../../../dev/inMemoryApi/fixtures/watchlist';
import { startDataLayer } from '../../../tests/support/testDevice';

async function removeUserTeamOffline(otherTeam: typeof USER_TEAM) {
  const { dataLayer } = await startDataLayer({
    teams: [USER_TEAM, otherTeam],
    watchItems: [buildWatchItem()],
    isOnline: false,
  });
  dataLayer.profile.removeTeam({ ...USER_TEAM, isExpired: false });
  return dataLayer.stores;
}

it("deletes a league's watch items with its last team", async () => {
  const { watchlist } = await removeUserTeamOffline(CLASSIC_TEAM);

  expect(watchlist.getState().items).toEqual([]);
});

it("keeps a league's watch items while another of its teams is connected", async () => {
  const { watchlist } = await removeUserTeamOffline(OPPONENT_TEAM);

  expect(watchlist.getState().items).toEqual([buildWatchItem()]);
});

it("does not select last season's team by its entry id", async () => {
  const expiredTeam = buildTeam({ entryId: 7, season: SEASON - 1 });
  const { dataLayer } = await startDataLayer({ teams: [USER_TEAM, expiredTeam] });

  expect(dataLayer.profile.selectTeam(expiredTeam.entryId)).toBe(false);
});
