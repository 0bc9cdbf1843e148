import { countBy, range, sumBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { registerDeviceWithTeams } from '../../support/deviceActions.js';
import { listFeedEvents, listIncidents, readSeason } from '../../support/gameProcess.js';
import { startReplayServer, type ReplayServer } from '../../support/replayServer.js';

/** Snapshots are minutes apart, so the real server would poll each of them more than once. */
async function replayWithRepeatedPolls(server: ReplayServer) {
  while (await server.stepSnapshot()) {
    await server.runJob('pollGame');
  }
}

describe('2026-27-gw16-classic-full', () => {
  let server: ReplayServer;

  beforeAll(async () => {
    server = await startReplayServer(['2026-27-gw16-classic-full']);
    await registerDeviceWithTeams(server.api, [48932]);
    await replayWithRepeatedPolls(server);
  });
  afterAll(() => server.stop());

  it("raises player 483's goal, its withdrawal and a new goal", async () => {
    const incidents = await listIncidents(server);

    expect(
      incidents.filter(({ playerId, stat }) => playerId === 483 && stat === 'goals'),
    ).toMatchObject([
      { change: 'added', incidentNumber: 1 },
      { change: 'withdrawn', incidentNumber: 1 },
      { change: 'added', incidentNumber: 2 },
    ]);
  });

  it('withdraws two goals and two assists', async () => {
    const withdrawals = (await listIncidents(server)).filter(
      ({ change }) => change === 'withdrawn',
    );

    expect(countBy(withdrawals, incident => incident.stat)).toEqual({ goals: 2, assists: 2 });
  });

  it('raises incidents that net to the settled goals and assists', async () => {
    const { snapshot } = await readSeason(server);
    const scoringLines = [...(snapshot.gameweekStats.get(16)?.playerStats.values() ?? [])]
      .flatMap(stats => stats.fixtures.flatMap(fixture => fixture.statLines))
      .filter(({ stat }) => stat === 'goals' || stat === 'assists');

    const netCount = sumBy(await listIncidents(server), ({ change }) =>
      change === 'added' ? 1 : -1,
    );

    expect(netCount).toBe(sumBy(scoringLines, line => line.value));
  });

  it.each(['lineupsConfirmedFixtureIds', 'finishedFixtureIds'] as const)(
    'lists each of the ten fixtures once in %s',
    async field => {
      const fixtureIds = (await listFeedEvents(server, 'liveUpdated')).flatMap(
        event => event[field],
      );

      expect(fixtureIds.toSorted()).toEqual(range(151, 161));
    },
  );

  it.each(['waiversProcessed', 'leagueWaiversRead', 'leagueSettled'] as const)(
    'raises %s once',
    async type => {
      expect(await listFeedEvents(server, type)).toMatchObject([{ gameweek: 16 }]);
    },
  );
});

it('2026-27-gw02-stale-stats: fixture scores advance while the score fields are frozen', async () => {
  const server = await startReplayServer(['2026-27-gw02-stale-stats']);
  onTestFinished(server.stop);

  await server.replayUntil('2026-08-30T17:17:27Z');

  const { snapshot } = await readSeason(server);
  expect(snapshot.fixtures.find(({ id }) => id === 16)).toMatchObject({
    homeGoals: 4,
    awayGoals: 3,
  });
});
