import { buildListedPlayer } from '../../../../dev/inMemoryApi/fixtures/players';
import { CLASSIC_TEAM, USER_TEAM } from '../../../../dev/inMemoryApi/fixtures/teams';
import { buildWatchItem } from '../../../../dev/inMemoryApi/fixtures/watchlist';
import { renderDataHook } from '../../../../tests/support/renderDataHook';
import { type InstallOptions, startDataLayer } from '../../../../tests/support/testDevice';
import { flushUpdates } from '../../../../tests/support/time';
import { useWatchlist } from './useWatchlist';

async function renderWatchlist(options?: InstallOptions) {
  const { api, dataLayer } = await startDataLayer(options);
  return { api, ...renderDataHook(dataLayer, () => useWatchlist(USER_TEAM)) };
}

it('watches an unwatched player', async () => {
  const { api, result } = await renderWatchlist();

  await flushUpdates(() => result.current.toggleWatch(buildListedPlayer()));

  expect(api.state.profile.watchItems).toMatchObject([buildWatchItem()]);
});

it('stops watching a watched player', async () => {
  const { api, result } = await renderWatchlist({ watchItems: [buildWatchItem()] });

  await flushUpdates(() => result.current.toggleWatch(buildListedPlayer()));

  expect(api.state.profile.watchItems).toEqual([]);
});

it('omits the players watched in another league', async () => {
  const watchItems = [
    buildWatchItem({ playerId: 1 }),
    buildWatchItem({ playerId: 2, leagueId: CLASSIC_TEAM.leagueId }),
  ];

  const { result } = await renderWatchlist({ teams: [USER_TEAM, CLASSIC_TEAM], watchItems });

  expect([...result.current.watchedPlayerIds]).toEqual([1]);
});
