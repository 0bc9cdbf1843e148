import { invariant, sortBy, sumBy, uniq } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { fetchMatchup, fetchTimeline, type Matchup } from '../../support/matchupRequests.js';
import {
  readOfficialLeague,
  readOfficialScores,
  readPicks,
} from '../../support/officialResults.js';
import { startReplayServer, type ReplayServer } from '../../support/replayServer.js';

const SERIES = [
  { recording: '2026-27-gw17-h2h-lifecycle', leagueId: 54697, entryId: 103641, gameweek: 17 },
  { recording: '2026-27-gw16-classic-full', leagueId: 6821, entryId: 13464, gameweek: 16 },
];

function describeStage({ gameweek, state, isSettled, isExpectedLineup }: Matchup): string {
  if (isSettled) {
    return `${gameweek} settled`;
  }
  return `${gameweek} ${isExpectedLineup ? 'expected' : state}`;
}

function listPlayerIds(matchup: Matchup | undefined): number[] {
  invariant(matchup, 'The recording has no such snapshot');
  return matchup.team.players.map(player => player.id).sort();
}

describe.each(SERIES)('$recording, snapshot by snapshot', series => {
  const { recording, leagueId, entryId, gameweek } = series;
  const matchups: Matchup[] = [];
  let server: ReplayServer;

  beforeAll(async () => {
    server = await startReplayServer([recording]);
    do {
      matchups.push(await fetchMatchup(server, entryId));
    } while (await server.stepSnapshot());
  });
  afterAll(() => server.stop());

  it('passes through each stage of the week once', () => {
    const stages = matchups.map(describeStage);

    expect(stages.filter((stage, index) => stage !== stages[index - 1])).toEqual([
      `${gameweek - 1} settled`,
      `${gameweek} expected`,
      `${gameweek} upcoming`,
      `${gameweek} live`,
      `${gameweek} final`,
      `${gameweek} settled`,
    ]);
  });

  it('expects the squad that the deadline reveals', () => {
    const expected = matchups.findLast(matchup => matchup.isExpectedLineup);

    expect(listPlayerIds(expected)).toEqual(listPlayerIds(matchups.at(-1)));
  });

  it('counts the live score once in the season total', () => {
    const totalsBefore = matchups
      .filter(matchup => matchup.gameweek === gameweek)
      .flatMap(matchup => matchup.standings.filter(row => row.entryId === entryId))
      .map(row => row.totalPoints - row.gameweekPoints);

    const officialRow = matchups[0]?.standings.find(row => row.entryId === entryId);
    expect(uniq(totalsBefore)).toEqual([officialRow?.totalPoints]);
  });

  it('ends on the official table', async () => {
    const { standings } = await fetchMatchup(server, entryId);

    expect(sortBy(standings, ['entryId'])).toMatchObject(
      readOfficialLeague(server, leagueId).table,
    );
  });

  it('ends on the official subs of every team', async () => {
    for (const id of readOfficialLeague(server, leagueId).entryIds) {
      const { team } = await fetchMatchup(server, id);

      expect(team.autoSubs.map(sub => [sub.outPlayerId, sub.inPlayerId])).toEqual(
        readPicks(server, id, gameweek).subs.map(sub => [sub.element_out, sub.element_in]),
      );
    }
  });

  it('has a timeline for every team that sums to its official score', async () => {
    for (const [id, score] of readOfficialScores(server, leagueId, gameweek)) {
      const { items } = await fetchTimeline(server, id);

      const teamItems = items.filter(item => item.entryId === id);
      expect(sumBy(teamItems, item => item.points)).toBe(score);
    }
  });
});

describe('2026-27-gw16-saturday', () => {
  let server: ReplayServer;

  beforeAll(async () => {
    server = await startReplayServer(['2026-27-gw16-saturday']);
    await Promise.all(SERIES.map(({ entryId }) => fetchMatchup(server, entryId)));
    await server.replayUntil('2026-12-23T00:00:00Z');
  });
  afterAll(() => server.stop());

  it.each(SERIES)(
    'ends on the official table of league $leagueId',
    async ({ leagueId, entryId }) => {
      const { standings } = await fetchMatchup(server, entryId, 16);

      expect(sortBy(standings, ['entryId'])).toMatchObject(
        readOfficialLeague(server, leagueId).table,
      );
    },
  );
});
