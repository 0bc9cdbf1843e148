import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { LEAGUE_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import {
  getLatestWaiverRoundContract,
  getWaiverRoundContract,
} from '../../../src/http/contracts/waivers.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const LIVE_GAMEWEEK = 21;
const GAMEWEEK_WITHOUT_CLAIMS = 12;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function getRound(gameweek: number, leagueId = LEAGUE_IDS.headToHead) {
  return server.api.call(getWaiverRoundContract, { params: { leagueId, gameweek } });
}

function getLatestRound(leagueId = LEAGUE_IDS.headToHead) {
  return server.api.call(getLatestWaiverRoundContract, { params: { leagueId } });
}

describe('GET /waivers', () => {
  it("opens the next gameweek's round while a gameweek is live", async () => {
    expect(await getLatestRound()).toMatchObject({
      gameweek: LIVE_GAMEWEEK + 1,
      state: 'open',
      claims: [],
    });
  });

  it("has gameweek 6's claims when gameweek 5 is finished and waivers are processed", async () => {
    const earlierServer = await startTestServer({ startAt: { gameweek: 5, phase: 'final' } });
    onTestFinished(earlierServer.stop);
    await earlierServer.advanceTo('waiversProcessed');

    const round = await earlierServer.api.call(getLatestWaiverRoundContract, {
      params: { leagueId: LEAGUE_IDS.headToHead },
    });

    expect(round).toMatchObject({ gameweek: 6, state: 'processed' });
    expect(round.claims).not.toEqual([]);
  });

  it("marks the impact of a live gameweek's moves as not final", async () => {
    expect(await getLatestRound()).toMatchObject({
      impactGameweek: LIVE_GAMEWEEK,
      isImpactFinal: false,
    });
  });

  it('has no impact before the first gameweek', async () => {
    expect(await getRound(1)).toMatchObject({ impactGameweek: null, impacts: [] });
  });

  it.each(['headToHead', 'classic', 'large'] as const)(
    'gives the waiver badge to exactly the players won in the %s league',
    async leagueName => {
      const { claims, players } = await getRound(LIVE_GAMEWEEK, LEAGUE_IDS[leagueName]);

      const wonIds = claims
        .filter(claim => claim.result === 'success')
        .map(claim => claim.inPlayerId);
      const markedIds = players.filter(player => player.viaWaiver).map(player => player.id);
      expect(wonIds).not.toEqual([]);
      expect(new Set(markedIds)).toEqual(new Set(wonIds));
    },
  );

  it('returns a processed round for a week without claims', async () => {
    expect(await getRound(GAMEWEEK_WITHOUT_CLAIMS)).toMatchObject({
      state: 'processed',
      hasTransactions: true,
      claims: [],
    });
  });

  it('reports a league that has not drafted', async () => {
    expect(await getLatestRound(LEAGUE_IDS.notDrafted)).toMatchObject({ state: 'notDrafted' });
  });

  it('answers 400 for a gameweek outside the season', async () => {
    const params = { leagueId: LEAGUE_IDS.headToHead, gameweek: 39 };

    const error = await server.api.callExpectingError(getWaiverRoundContract, { params });

    expect(error).toMatchObject({ status: 400, code: 'invalidRequest' });
  });
});
