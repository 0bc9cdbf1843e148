import pg from 'pg';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startDevServer } from '../../../dev/devServer.js';
import { DEMO_ENTRY_ID } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { getMatchupContract } from '../../../src/http/contracts/matchup.js';
import {
  addTeamLinkContract,
  listTeamLinksContract,
} from '../../../src/http/contracts/teamLinks.js';
import { searchTeamsContract } from '../../../src/http/contracts/teams.js';
import { createApiClient } from '../../support/apiClient.js';
import { createTestDatabase, type TestDatabase } from '../../support/testDatabase.js';

const FROZEN_SIMULATION = { feedSource: undefined, clockRate: 0 };

let database: TestDatabase;
let server: Awaited<ReturnType<typeof startDevServer>>;
const api = createApiClient(() => server.apiUrl);

beforeEach(async () => {
  database = await createTestDatabase();
  vi.stubEnv('DATABASE_URL', database.url).stubEnv('PORT', '0').stubEnv('LOG_LEVEL', 'silent');
  server = await startDevServer(FROZEN_SIMULATION);
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await server.stop();
  await database.drop();
});

function postControl(path: string, body: object = {}) {
  return fetch(server.controlsUrl + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

function fetchDemoMatchup() {
  return api.call(getMatchupContract, { params: { entryId: DEMO_ENTRY_ID } });
}

async function restartServer() {
  await server.stop();
  server = await startDevServer(FROZEN_SIMULATION);
}

describe('dev server', () => {
  it('finds every team name that it suggests', async () => {
    const responses = await Promise.all(
      server.teamNames.map(q => api.call(searchTeamsContract, { query: { q } })),
    );

    expect(responses.map(({ teams }) => teams[0]?.teamName)).toEqual(server.teamNames);
  });

  it('has counted a goal by the time the control responds', async () => {
    const { team: teamBeforeGoal } = await fetchDemoMatchup();

    await postControl('/goal');

    const { team } = await fetchDemoMatchup();
    expect(team.score).toBeGreaterThan(teamBeforeGoal.score);
  });

  it('has settled the gameweek by the time a jump to final responds', async () => {
    await postControl('/jump', { phase: 'final' });

    expect(await fetchDemoMatchup()).toMatchObject({ state: 'final', isSettled: true });
  });

  it('returns to the opening Saturday after a restart', async () => {
    const openingMatchup = await fetchDemoMatchup();
    await postControl('/jump', { phase: 'final' });

    await restartServer();

    expect(await fetchDemoMatchup()).toEqual(openingMatchup);
  });

  it('keeps a device and its team links across a restart', async () => {
    const device = await api.registerDevice();
    await device.call(addTeamLinkContract, { body: { entryId: DEMO_ENTRY_ID } });

    await restartServer();

    const { teamLinks } = await device.call(listTeamLinksContract);
    expect(teamLinks).toMatchObject([{ entryId: DEMO_ENTRY_ID, isExpired: false }]);
  });

  it("keeps the rows of another project's table across a restart", async () => {
    const client = new pg.Client(database.url);
    await client.connect();
    await client.query('create table invoices as select 1 as id');

    await restartServer();

    const { rowCount } = await client.query('select from invoices').finally(() => client.end());
    expect(rowCount).toBe(1);
  });
});
