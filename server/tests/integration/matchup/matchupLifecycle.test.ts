import { difference } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { DEMO_ENTRY_ID, ENTRY_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { getMatchupContract } from '../../../src/http/contracts/matchup.js';
import { getReviewContract } from '../../../src/http/contracts/review.js';
import { fetchMatchup } from '../../support/matchupRequests.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

function listIds(players: { id: number }[]): number[] {
  return players.map(player => player.id).sort();
}

function failOpponentPicks() {
  const opponentEntryId = String(server.feed.getOpponentEntryId(DEMO_ENTRY_ID));
  server.feed.addFault(`/entry/${opponentEntryId}/event/21`, { kind: 'html' });
}

describe('a matchup through the week', () => {
  it('shows a goal after the next poll', async () => {
    const before = await fetchMatchup(server, DEMO_ENTRY_ID);

    server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await server.poll();

    const after = await fetchMatchup(server, DEMO_ENTRY_ID);
    expect(after.team.score).toBeGreaterThan(before.team.score);
  });

  it('is final but unsettled at the last whistle', async () => {
    await server.advanceTo('fullTime');

    const matchup = await fetchMatchup(server, DEMO_ENTRY_ID);

    expect(matchup).toMatchObject({ state: 'final', isSettled: false, team: { playersLeft: 0 } });
  });

  it('has the official score once settled', async () => {
    await fetchMatchup(server, DEMO_ENTRY_ID);

    await server.advanceTo('final');

    const { score } = server.feed.getOfficialResult(DEMO_ENTRY_ID);
    expect(await fetchMatchup(server, DEMO_ENTRY_ID)).toMatchObject({
      gameweek: 21,
      isSettled: true,
      team: { score },
      pendingPoints: [],
    });
  });

  it.each([
    ['head-to-head', ENTRY_IDS.headToHead],
    ['classic', ENTRY_IDS.classic],
  ])('has a %s review that agrees with it at full time', async (_scoring, entryId) => {
    await server.advanceTo('fullTime');
    const { team, result, standings } = await fetchMatchup(server, entryId);

    const review = await server.api.call(getReviewContract, { params: { entryId } });

    const eleven = team.players.filter(player => player.isCounted);
    expect(review).toMatchObject({
      result,
      team: { score: team.score },
      topScorer: { points: Math.max(...eleven.map(player => player.points)) },
      standing: standings.find(row => row.entryId === entryId),
    });
  });

  it('moves to the next gameweek with the new squad once waivers are processed', async () => {
    await server.advanceTo('waiversProcessed');

    const matchup = await fetchMatchup(server, DEMO_ENTRY_ID);

    expect(matchup).toMatchObject({ gameweek: 22, state: 'upcoming', isExpectedLineup: true });
    expect(listIds(matchup.team.players)).toEqual(listIds(server.feed.getSquad(DEMO_ENTRY_ID)));
  });

  it('marks the players gained through waivers', async () => {
    await server.advanceTo('beforeWaivers');
    const idsBefore = listIds(server.feed.getSquad(DEMO_ENTRY_ID));
    await server.advanceTo('waiversProcessed');
    const gainedIds = difference(listIds(server.feed.getSquad(DEMO_ENTRY_ID)), idsBefore);

    const { team } = await fetchMatchup(server, DEMO_ENTRY_ID);

    expect(gainedIds).not.toEqual([]);
    expect(listIds(team.players.filter(player => player.viaWaiver))).toEqual(gainedIds);
  });

  it('uses the picked lineup between the deadline and the first kickoff', async () => {
    await server.advanceTo('beforeKickoff');

    const matchup = await fetchMatchup(server, DEMO_ENTRY_ID);

    expect(matchup).toMatchObject({ state: 'upcoming', isExpectedLineup: false, result: null });
  });
});

describe("when the opponent's picks cannot be read", () => {
  it('invents no win for a league that has no stored lineups', async () => {
    failOpponentPicks();

    const error = await server.api.callExpectingError(getMatchupContract, {
      params: { entryId: DEMO_ENTRY_ID },
    });

    expect(error).toMatchObject({ status: 503, code: 'feedUnavailable' });
  });

  it('keeps the last result, unsettled', async () => {
    await server.advanceTo('fullTime');
    const { result } = await fetchMatchup(server, DEMO_ENTRY_ID);

    failOpponentPicks();
    await server.advanceTo('final');

    expect(await fetchMatchup(server, DEMO_ENTRY_ID)).toMatchObject({ result, isSettled: false });
  });

  it('settles after the feed recovers', async () => {
    await fetchMatchup(server, DEMO_ENTRY_ID);
    failOpponentPicks();
    await server.advanceTo('final');
    // The first request advances the league's version, so only the second one could be cached.
    await fetchMatchup(server, DEMO_ENTRY_ID);
    await fetchMatchup(server, DEMO_ENTRY_ID);

    server.feed.clearFaults();
    await server.poll();

    expect((await fetchMatchup(server, DEMO_ENTRY_ID)).isSettled).toBe(true);
  });
});
