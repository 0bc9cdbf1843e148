import { afterAll, beforeAll, expect, it } from 'vitest';
import { LEAGUE_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { listAutoSubLeagueIds } from '../../../src/db/fanOutRepository.js';
import { followTeams, selectPick } from '../../support/alertActions.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await followTeams(server);
});
afterAll(() => server.stop());

function listMatchingLeagueIds(absentSlot: number, appearedSlot: number) {
  const listPlayerIds = (slot: number) => [selectPick(server, pick => pick.slot === slot).id];
  return listAutoSubLeagueIds(
    server.infrastructure.database,
    { season: 2026, gameweek: 21 },
    { absentPlayerIds: listPlayerIds(absentSlot), appearedPlayerIds: listPlayerIds(appearedSlot) },
  );
}

it('selects a league in which a starter is absent and a bench player has come on', async () => {
  expect(await listMatchingLeagueIds(11, 12)).toEqual([LEAGUE_IDS.headToHead]);
});

it('skips a league in which the absent player is on the bench', async () => {
  expect(await listMatchingLeagueIds(12, 13)).toEqual([]);
});

it('skips a league in which the player who has come on is a starter', async () => {
  expect(await listMatchingLeagueIds(10, 11)).toEqual([]);
});
