import { round } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID, LEAGUE_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import {
  getPlayerContract,
  getSquadContract,
  listPlayersContract,
  listSuggestionsContract,
} from '../../../src/http/contracts/players.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const leagueId = LEAGUE_IDS.headToHead;
const UNKNOWN_ID = 999_999;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function toIdSet(players: readonly { id: number }[]): Set<number> {
  return new Set(players.map(player => player.id));
}

function getFirstPlayerDetail([player]: readonly { id: number }[]) {
  return server.api.call(getPlayerContract, {
    params: { id: player?.id ?? UNKNOWN_ID },
    query: { leagueId },
  });
}

describe('GET /players', () => {
  it.each(['headToHead', 'classic', 'large'] as const)(
    'lists as not locked exactly the players who can be signed in the %s league',
    async leagueName => {
      const query = { leagueId: LEAGUE_IDS[leagueName] };

      const { players } = await server.api.call(listPlayersContract, { query });

      const unlockedPlayers = players.filter(player => !player.isLocked);
      expect(toIdSet(unlockedPlayers)).toEqual(toIdSet(server.feed.listFreeAgents(query.leagueId)));
    },
  );

  it('filters by position', async () => {
    const { players } = await server.api.call(listPlayersContract, {
      query: { leagueId, position: 'DEF' },
    });

    expect(new Set(players.map(player => player.position))).toEqual(new Set(['DEF']));
  });

  it.each([
    ['form', 'form'],
    ['minutes', 'minutesSeason'],
    ['points', 'pointsSeason'],
    ['projected', 'projectedPoints'],
  ] as const)('sorts by %s, highest first', async (sort, field) => {
    const { players } = await server.api.call(listPlayersContract, { query: { leagueId, sort } });

    const values = players.map(player => player[field]);
    expect(values).toEqual(values.toSorted((first, second) => second - first));
  });

  it('features a few players of a position', async () => {
    const { players } = await server.api.call(listPlayersContract, {
      query: { leagueId, position: 'MID' },
    });

    expect(players.filter(player => player.featured && player.featuredReason)).toHaveLength(3);
  });

  it('gives every player at least three fixtures with a difficulty', async () => {
    const { players } = await server.api.call(listPlayersContract, { query: { leagueId } });

    const ratedFixtureCounts = players.map(
      player =>
        player.upcoming
          .flatMap(gameweek => gameweek.fixtures)
          .filter(fixture => fixture.difficulty !== null).length,
    );
    expect(Math.min(...ratedFixtureCounts)).toBe(3);
  });

  it('answers 404 for an unknown league', async () => {
    const error = await server.api.callExpectingError(listPlayersContract, {
      query: { leagueId: UNKNOWN_ID },
    });

    expect(error).toMatchObject({ status: 404, code: 'leagueNotFound' });
  });

  it('answers 400 for an unknown position', async () => {
    const response = await fetch(`${server.url}/players?leagueId=${leagueId}&position=WING`);

    expect(response.status).toBe(400);
  });
});

describe('GET /players/{id}', () => {
  it('names the owner of an owned player', async () => {
    const player = await getFirstPlayerDetail(server.feed.getSquad(DEMO_ENTRY_ID));

    expect(player.owner?.entryId).toBe(DEMO_ENTRY_ID);
  });

  it('has no owner for a free agent', async () => {
    const player = await getFirstPlayerDetail(server.feed.listFreeAgents(leagueId));

    expect(player.owner).toBeNull();
  });

  it("ends the history with the current gameweek's points", async () => {
    const scorers = server.feed.getLineup(DEMO_ENTRY_ID).filter(player => player.points > 0);

    const player = await getFirstPlayerDetail(scorers);

    expect(player.history.at(-1)).toMatchObject({ gameweek: 21, points: scorers[0]?.points });
  });

  it('answers 404 for an unknown player', async () => {
    const error = await server.api.callExpectingError(getPlayerContract, {
      params: { id: UNKNOWN_ID },
    });

    expect(error).toMatchObject({ status: 404, code: 'playerNotFound' });
  });
});

describe('GET /teams/{entryId}', () => {
  const params = { entryId: DEMO_ENTRY_ID };

  it('lists the squad', async () => {
    const { players } = await server.api.call(getSquadContract, { params });

    expect(toIdSet(players)).toEqual(toIdSet(server.feed.getSquad(DEMO_ENTRY_ID)));
  });

  it('suggests a free agent for a squad player', async () => {
    const { suggestions } = await server.api.call(listSuggestionsContract, { params });

    expect(toIdSet(server.feed.listFreeAgents(leagueId))).toContain(suggestions[0]?.inPlayer.id);
    expect(toIdSet(server.feed.getSquad(DEMO_ENTRY_ID))).toContain(suggestions[0]?.outPlayer.id);
  });

  it('gives each suggestion the difference between its two projections as its gain', async () => {
    const { suggestions } = await server.api.call(listSuggestionsContract, { params });

    const differences = suggestions.map(({ inPlayer, outPlayer }) =>
      round(inPlayer.projectedPoints - outPlayer.projectedPoints, 1),
    );
    expect(suggestions.map(suggestion => suggestion.projectedGain)).toEqual(differences);
  });
});
