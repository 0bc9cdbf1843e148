import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  ENTRY_IDS,
  FIRST_SEASON_YEAR,
  LEAGUE_IDS,
} from '../../../dev/simulator/leagues/leagueCatalog.js';
import { teamIndex } from '../../../src/db/schema/teamIndex.js';
import { indexLeague } from '../../../src/db/teamIndexRepository.js';
import { searchTeamsContract } from '../../../src/http/contracts/teams.js';
import { buildEntry, buildLeague } from '../../support/leagueBuilders.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.feed.clearFaults();
  await server.infrastructure.database.delete(teamIndex);
});
afterAll(() => server.stop());

async function indexTeams(
  teamNames: string[],
  { id = 900, name = 'Test League', season = FIRST_SEASON_YEAR } = {},
) {
  const entries = teamNames.map((teamName, index) =>
    buildEntry(id * 1000 + index, { teamName, managerName: 'Rosalind K.' }),
  );
  await indexLeague(server.infrastructure.database, season, buildLeague({ id, name, entries }));
}

async function searchTeams(q: string) {
  const { teams } = await server.api.call(searchTeamsContract, { query: { q } });
  return teams;
}

async function searchTeamNames(q: string) {
  return (await searchTeams(q)).map(team => team.teamName);
}

describe('search by name', () => {
  it.each(['odegaards xi', "  ØDEGAARD'S   XI ", 'Ødegaard’s XI ⚽', 'gaard'])(
    'finds a team for %j and shows its name unchanged',
    async query => {
      await indexTeams(['Ødegaard’s XI ⚽', 'Other Team']);

      expect(await searchTeamNames(query)).toEqual(['Ødegaard’s XI ⚽']);
    },
  );

  it('ranks exact matches, then prefixes, then substrings', async () => {
    await indexTeams(['Ace Rovers', 'Rovers Return', 'Rovers']);

    expect(await searchTeamNames('rovers')).toEqual(['Rovers', 'Rovers Return', 'Ace Rovers']);
  });

  it('puts the exact match first among hundreds of prefixes', async () => {
    await indexTeams([...range(300).map(index => `United ${index}`), 'United']);

    const names = await searchTeamNames('united');

    expect(names[0]).toBe('United');
  });

  it.each(['real madrid lodgers', 'Real Madrid, League of Lodgers', 'madrid lodg'])(
    'narrows a common name by league for %j',
    async query => {
      await indexTeams(range(300).map(() => 'Real Madrid'));
      await indexTeams(['Real Madrid'], { id: 901, name: 'League of Lodgers' });

      expect(await searchTeams(query)).toMatchObject([{ leagueName: 'League of Lodgers' }]);
    },
  );

  it.each([
    ['100%', ['100% Pure_Football']],
    ['pure_f', ['100% Pure_Football']],
    ['%%%', []],
    ['___', []],
    ['1%l', []],
    ['\\\\\\', []],
  ])('treats %j as text', async (query, expectedNames) => {
    await indexTeams(['100% Pure_Football', '1000 Pure Football']);

    expect(await searchTeamNames(query)).toEqual(expectedNames);
  });

  it('finds a name that has only emoji', async () => {
    await indexTeams(['🔥🔥🔥']);

    expect(await searchTeamNames('🔥🔥🔥')).toEqual(['🔥🔥🔥']);
  });

  it("does not match a manager's name", async () => {
    await indexTeams(['Rovers']);

    expect(await searchTeamNames('Rosalind')).toEqual([]);
  });

  it('omits the teams of another season', async () => {
    await indexTeams(['Rovers'], { season: FIRST_SEASON_YEAR - 1 });

    expect(await searchTeamNames('rovers')).toEqual([]);
  });

  it('follows renames and departures when a league is indexed again', async () => {
    await indexTeams(['Old Rovers', 'Departed Rovers']);

    await indexTeams(['New Rovers']);

    expect(await searchTeamNames('rovers')).toEqual(['New Rovers']);
  });

  it('refuses fewer than three characters', async () => {
    const error = await server.api.callExpectingError(searchTeamsContract, { query: { q: 'ab' } });

    expect(error).toMatchObject({ status: 400, code: 'invalidRequest' });
  });
});

describe('search by link or id', () => {
  it('finds a team that is not indexed from its link', async () => {
    const teams = await searchTeams(
      `https://draft.premierleague.com/entry/${ENTRY_IDS.headToHead}/event/21`,
    );

    expect(teams).toMatchObject([
      { teamName: 'Net Six and Chill', leagueName: 'Sunday Roast League', scoring: 'h2h' },
    ]);
  });

  it('lists the real teams of a league from its id', async () => {
    expect(await searchTeams(String(LEAGUE_IDS.oddSized))).toHaveLength(7);
  });

  it('makes the rest of the league searchable by name', async () => {
    await searchTeams(String(ENTRY_IDS.classic));

    expect(await searchTeamNames('hot desk')).toEqual(['Hot Desk Hotspur']);
  });

  it.each([999_999, LEAGUE_IDS.mock])('finds nothing for id %i', async id => {
    expect(await searchTeams(String(id))).toEqual([]);
  });

  it('finds a numeric name while the feed is down', async () => {
    await indexTeams(['1966']);

    server.feed.addFault(/\/1966\//, { kind: 'status', status: 503 });

    expect(await searchTeamNames('1966')).toEqual(['1966']);
  });

  it('reports an outage, not an empty result, for an id that cannot be checked', async () => {
    server.feed.addFault(/\/1967\//, { kind: 'status', status: 503 });

    const error = await server.api.callExpectingError(searchTeamsContract, {
      query: { q: '1967' },
    });

    expect(error.code).toBe('feedUnavailable');
  });
});
