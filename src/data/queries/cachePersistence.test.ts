import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildPlayerDetail } from '../../../dev/inMemoryApi/fixtures/players';
import { USER_TEAM } from '../../../dev/inMemoryApi/fixtures/teams';
import {
  launchDataLayer,
  restartDataLayer,
  startDataLayer,
  stopDataLayer,
} from '../../../tests/support/testDevice';
import { advanceTime, SECOND_MS } from '../../../tests/support/time';
import type { DataLayer } from '../dataLayer';

const CACHE_KEY = 'draftside.queryCache';

function loadMatchup({ queryClient, queries }: DataLayer) {
  return queryClient.query({ ...queries.getMatchup(USER_TEAM), staleTime: 0 });
}

function getCachedScore({ queryClient, queries }: DataLayer): number | undefined {
  return queryClient.getQueryData(queries.getMatchup(USER_TEAM).queryKey)?.team.score;
}

async function readStoredCache(): Promise<string> {
  return (await AsyncStorage.getItem(CACHE_KEY)) ?? '';
}

it('restores the last data of a query whose latest request failed', async () => {
  const { api, dataLayer } = await startDataLayer();
  await loadMatchup(dataLayer);
  api.setFault({ type: 'unreachable' });
  await Promise.allSettled([loadMatchup(dataLayer)]);

  const restarted = await restartDataLayer(api, { isOnline: false });

  expect(getCachedScore(restarted.dataLayer)).toBe(47);
});

it('keeps the matchup and stays within its size limit when large lists are cached', async () => {
  const players = Array.from({ length: 700 }, (_, id) => buildPlayerDetail({ id }));
  const { api, dataLayer } = await startDataLayer({ apiState: { players } });
  await loadMatchup(dataLayer);
  await advanceTime(SECOND_MS);
  for (const leagueId of [1, 2, 3, 4]) {
    await dataLayer.queryClient.query(dataLayer.queries.listPlayers({ ...USER_TEAM, leagueId }));
  }

  const restarted = await restartDataLayer(api, { isOnline: false });

  expect((await readStoredCache()).length).toBeLessThan(1_201_000);
  expect(getCachedScore(restarted.dataLayer)).toBe(47);
});

it('restores a free-agent list of 700 players', async () => {
  const players = Array.from({ length: 700 }, (_, id) => buildPlayerDetail({ id }));
  const { api, dataLayer } = await startDataLayer({ apiState: { players } });
  const query = dataLayer.queries.listPlayers(USER_TEAM);
  await dataLayer.queryClient.query(query);

  const restarted = await restartDataLayer(api, { isOnline: false });

  expect(restarted.dataLayer.queryClient.getQueryData(query.queryKey)?.players).toHaveLength(700);
});

it('stores no search', async () => {
  const { dataLayer } = await startDataLayer();
  await dataLayer.queryClient.query(dataLayer.queries.searchTeams('kestrel'));

  await stopDataLayer();

  expect(await readStoredCache()).not.toMatch(/kestrel/i);
});

it.each([
  ['truncated', (json: string) => json.slice(0, 200)],
  ['malformed', (json: string) => json.replaceAll('"updatedAt"', '"other"')],
  ['of another version', (json: string) => json.replace(/"buster":"\w+"/, '"buster":"0"')],
])('discards a cache that is %s and keeps the teams', async (_condition, corruptCache) => {
  // TanStack Query logs a failed restoration.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const { api, dataLayer } = await startDataLayer();
  await loadMatchup(dataLayer);
  await stopDataLayer();
  await AsyncStorage.setItem(CACHE_KEY, corruptCache(await readStoredCache()));

  const restarted = await launchDataLayer(api, { isOnline: false });

  expect(getCachedScore(restarted.dataLayer)).toBeUndefined();
  expect(restarted.getTeamNames()).toEqual(['Harbour Rovers']);
});
