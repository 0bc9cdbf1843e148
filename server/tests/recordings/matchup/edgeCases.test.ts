import { sumBy, uniq } from 'es-toolkit';
import { afterEach, describe, expect, it } from 'vitest';
import { liveSchema } from '../../../src/feed/schemas/live.js';
import { getMatchupContract } from '../../../src/http/contracts/matchup.js';
import { fetchMatchup } from '../../support/matchupRequests.js';
import { readOfficialLeague, readTotalPoints } from '../../support/officialResults.js';
import { startReplayServer, type ReplayServer } from '../../support/replayServer.js';

const DELAYED_FIXTURE_ID = 137;

let server: ReplayServer;

afterEach(() => server.stop());

async function fetchLeaguePlayers(leagueId: number) {
  const { entryIds } = readOfficialLeague(server, leagueId);
  const matchups = await Promise.all(entryIds.map(entryId => fetchMatchup(server, entryId)));
  return matchups.flatMap(matchup => matchup.team.players);
}

async function fetchDelayedFixtureStates() {
  const fixtures = (await fetchLeaguePlayers(6821)).flatMap(player => player.fixtures);
  const delayed = fixtures.filter(fixture => fixture.fixtureId === DELAYED_FIXTURE_ID);
  return uniq(delayed.map(fixture => fixture.state));
}

/** The single-response recordings have no `/game` of their own. */
async function startDuringGameweek(recordings: string[], gameweek: number | null) {
  const replayServer = await startReplayServer(recordings, { skipInitialPoll: true });
  const body = {
    current_event: gameweek,
    current_event_finished: false,
    next_event: (gameweek ?? 0) + 1,
    processing_status: 'n',
    waivers_processed: false,
  };
  replayServer.feed.addFault('/game', { kind: 'body', body });
  await replayServer.runJobs();
  return replayServer;
}

describe('recorded edge cases', () => {
  it('keeps scoring while the per-player totals are frozen', async () => {
    server = await startReplayServer(['2026-27-gw02-stale-stats']);
    await server.replayUntil('2026-08-30T16:32:23Z');
    const { elements } = liveSchema.parse(server.feed.readJson('/event/2/live'));
    const getFrozenPoints = readTotalPoints(server, 2);
    const getExplainedPoints = (id: number) =>
      sumBy(elements[id]?.explain.flatMap(([lines]) => lines) ?? [], line => line.points);

    const players = await fetchLeaguePlayers(54697);

    const points = players.map(player => player.points);
    expect(points).toEqual(players.map(player => getExplainedPoints(player.id)));
    expect(points).not.toEqual(players.map(player => getFrozenPoints(player.id)));
  });

  it('shows a delayed fixture as live only once a player has minutes', async () => {
    server = await startReplayServer(['2026-27-gw14-delayed-kickoff']);

    await server.replayUntil('2026-12-05T16:15:36Z');
    const statesDuringDelay = await fetchDelayedFixtureStates();
    await server.replayUntil('2026-12-05T16:45:38Z');

    expect(statesDuringDelay).toEqual(['scheduled']);
    expect(await fetchDelayedFixtureStates()).toEqual(['live']);
  });

  it('keeps a player unfinished during the second fixture of a double gameweek', async () => {
    server = await startDuringGameweek(['2025-26-h2h-8', 'edge-cases/double-gameweek-live'], 36);

    const players = (await fetchLeaguePlayers(486)).filter(player => player.fixtures.length === 2);

    const states = players.map(player => player.fixtures.map(fixture => fixture.state).join());
    expect(uniq(states)).toEqual(['finished,live']);
    expect(players.filter(player => player.playStatus === 'done')).toEqual([]);
  });

  it("shows gameweek 1's opponent before the season", async () => {
    server = await startDuringGameweek(['edge-cases/drafted-preseason'], null);

    expect(await fetchMatchup(server, 11080)).toMatchObject({
      seasonPhase: 'preSeason',
      gameweek: 1,
      state: 'upcoming',
      result: null,
      opponent: { score: 0 },
    });
  });

  it('shows a league that has not drafted', async () => {
    server = await startDuringGameweek(
      ['edge-cases/drafted-preseason', 'edge-cases/not-drafted'],
      null,
    );

    expect(await fetchMatchup(server, 298874)).toMatchObject({
      seasonPhase: 'notDrafted',
      team: { teamName: 'Offside Athletic', players: [] },
      opponent: null,
    });
  });

  it('has no matchup for a team in a mock draft', async () => {
    server = await startDuringGameweek(
      ['edge-cases/drafted-preseason', 'edge-cases/mock-league'],
      null,
    );

    const error = await server.api.callExpectingError(getMatchupContract, {
      params: { entryId: 140223 },
    });

    expect(error).toMatchObject({ status: 404, code: 'teamNotFound' });
  });

  it('shows the last result when the season is over', async () => {
    server = await startReplayServer(['2025-26-h2h-8']);

    expect(await fetchMatchup(server, 3463)).toMatchObject({
      seasonPhase: 'seasonOver',
      gameweek: 38,
      isSettled: true,
    });
  });
});
