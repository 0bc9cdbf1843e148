import { invariant, meanBy, sumBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID, ENTRY_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { AVERAGE_ENTRY_ID } from '../../../src/domain/league.js';
import { getMatchupContract } from '../../../src/http/contracts/matchup.js';
import { getReviewContract } from '../../../src/http/contracts/review.js';
import { fetchMatchup } from '../../support/matchupRequests.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const DOUBLE_GAMEWEEK = 19;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe('a live head-to-head matchup', () => {
  it('pairs the team with its opponent in the current gameweek', async () => {
    const matchup = await fetchMatchup(server, DEMO_ENTRY_ID);

    expect(matchup).toMatchObject({
      gameweek: 21,
      state: 'live',
      hasLiveFixture: true,
      team: { entryId: DEMO_ENTRY_ID },
      opponent: { entryId: server.feed.getOpponentEntryId(DEMO_ENTRY_ID) },
    });
  });

  it("gives each player the feed's points and minutes", async () => {
    const expectedPlayers = server.feed
      .getLineup(DEMO_ENTRY_ID)
      .map(({ id, slot, points, minutes }) => ({ id, slot, points, minutes }));

    const { team } = await fetchMatchup(server, DEMO_ENTRY_ID);

    expect(team.players.toSorted((first, second) => first.slot - second.slot)).toMatchObject(
      expectedPlayers,
    );
  });

  it('mirrors the win chance for the opponent', async () => {
    const { opponent, winChance } = await fetchMatchup(server, DEMO_ENTRY_ID);
    invariant(opponent && winChance, 'The matchup has no opponent or win chance');

    const mirrored = await fetchMatchup(server, opponent.entryId);

    expect(mirrored.winChance).toEqual({
      win: winChance.loss,
      draw: winChance.draw,
      loss: winChance.win,
    });
  });

  it('serves every team of the league without further feed requests', async () => {
    const { standings } = await fetchMatchup(server, DEMO_ENTRY_ID);
    server.feed.clearRequests();

    await Promise.all(standings.map(({ entryId }) => fetchMatchup(server, entryId)));

    expect(server.feed.countRequests()).toBe(0);
  });

  it('sums both fixtures of a double gameweek', async () => {
    const { team, opponent } = await fetchMatchup(server, DEMO_ENTRY_ID, DOUBLE_GAMEWEEK);

    const players = [...team.players, ...(opponent?.players ?? [])];
    const player = players.find(({ fixtures }) => fixtures.length === 2);
    const statLines = player?.fixtures.flatMap(fixture => fixture.breakdown) ?? [];
    expect(player?.points).toBe(sumBy(statLines, line => line.points));
  });

  it('has no review before full time', async () => {
    const error = await server.api.callExpectingError(getReviewContract, {
      params: { entryId: DEMO_ENTRY_ID },
    });

    expect(error).toMatchObject({ status: 409, code: 'reviewNotReady' });
  });
});

describe('other kinds of league', () => {
  it('gives a classic team no opponent, result or win chance', async () => {
    const matchup = await fetchMatchup(server, ENTRY_IDS.classic);

    expect(matchup).toMatchObject({
      scoring: 'classic',
      opponent: null,
      result: null,
      winChance: null,
      otherMatches: [],
    });
  });

  it('ranks the league average in an odd-sized league', async () => {
    const { standings } = await fetchMatchup(server, ENTRY_IDS.oddSized);

    const realTeams = standings.filter(row => row.entryId !== AVERAGE_ENTRY_ID);
    expect(standings.find(row => row.entryId === AVERAGE_ENTRY_ID)).toMatchObject({
      teamName: 'League average',
      gameweekPoints: Math.floor(meanBy(realTeams, row => row.gameweekPoints)),
    });
  });

  it('gives a win chance against the league average', async () => {
    const { standings } = await fetchMatchup(server, ENTRY_IDS.oddSized);
    const realTeams = standings.filter(row => row.entryId !== AVERAGE_ENTRY_ID);

    const matchups = await Promise.all(realTeams.map(row => fetchMatchup(server, row.entryId)));

    const matchup = matchups.find(({ opponent }) => opponent?.isAverage);
    expect(matchup?.winChance?.win).toBeGreaterThan(0);
  });

  it('has no players or table before the draft', async () => {
    const matchup = await fetchMatchup(server, ENTRY_IDS.notDrafted);

    expect(matchup).toMatchObject({
      seasonPhase: 'notDrafted',
      state: 'upcoming',
      team: { players: [], projectedScore: null },
      winChance: null,
      standings: [],
    });
  });
});

describe('a rejected matchup request', () => {
  it.each([
    [404, 'teamNotFound', 999_999, {}],
    [404, 'gameweekNotFound', DEMO_ENTRY_ID, { gameweek: 30 }],
    [400, 'invalidRequest', DEMO_ENTRY_ID, { gameweek: 39 }],
    [400, 'invalidRequest', 'abc', {}],
    [410, 'seasonEnded', DEMO_ENTRY_ID, { season: 2025 }],
  ])('gets %i %s for entry %s and query %o', async (status, code, entryId, query) => {
    const error = await server.api.callExpectingError(getMatchupContract, {
      params: { entryId },
      query,
    });

    expect(error).toMatchObject({ status, code });
  });
});
