import { invariant, range, sortBy } from 'es-toolkit';
import { Registry } from 'prom-client';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { scoreLeague } from '../../../src/domain/matchup/leagueScores.js';
import { getGameweekProgress } from '../../../src/domain/scoring/gameweekProgress.js';
import { createGameModule } from '../../../src/modules/gameModule.js';
import { fetchMatchup } from '../../support/matchupRequests.js';
import { readOfficialLeague, readOfficialScores } from '../../support/officialResults.js';
import { startReplayServer, type ReplayServer } from '../../support/replayServer.js';

const SEASONS = [
  { leagueId: 486, settledCount: 38, recordings: ['2025-26-h2h-6-trades', '2025-26-h2h-8'] },
  { leagueId: 40315, settledCount: 38, recordings: ['2025-26-h2h-8', '2025-26-h2h-6-trades'] },
  { leagueId: 54697, settledCount: 18, recordings: ['2026-27-h2h-10'] },
  { leagueId: 7894, settledCount: 18, recordings: ['2026-27-h2h-7-average'] },
  { leagueId: 6821, settledCount: 18, recordings: ['2026-27-classic-4'], tableGameweek: 19 },
];

describe.each(SEASONS)('the recorded season of league $leagueId', season => {
  // A classic table includes the gameweek in progress; a head-to-head table does not.
  const { leagueId, recordings, settledCount, tableGameweek = settledCount } = season;
  const gameweeks = range(1, settledCount + 1);
  let server: ReplayServer;

  beforeAll(async () => {
    server = await startReplayServer(recordings);
  });
  afterAll(() => server.stop());

  function fetchLeagueMatchup(gameweek: number) {
    const [entryId] = readOfficialLeague(server, leagueId).entryIds;
    invariant(entryId, `League ${leagueId} has no entries`);
    return fetchMatchup(server, entryId, gameweek);
  }

  it('has every official score', async () => {
    for (const gameweek of gameweeks) {
      const { standings } = await fetchLeagueMatchup(gameweek);

      const scores = new Map(standings.map(row => [row.entryId, row.gameweekPoints]));
      expect(scores, `gameweek ${gameweek}`).toEqual(
        readOfficialScores(server, leagueId, gameweek),
      );
    }
  });

  it('reaches every official score from the lineups before the official subs', async () => {
    const infrastructure = { ...server.infrastructure, metrics: new Registry() };
    const { seasonReader, leagueReader } = createGameModule({ infrastructure });
    const { snapshot } = await seasonReader.getSeason();
    const { league } = await leagueReader.attachGameweeks(
      await leagueReader.getLeague(leagueId),
      gameweeks,
    );

    for (const gameweek of gameweeks) {
      const storedLineups = await leagueReader.getLineups(leagueId, gameweek);
      const lineups = [...storedLineups.values()].map(lineup => ({
        ...lineup,
        officialSubs: null,
      }));
      const matches = league.matches.filter(match => match.gameweek === gameweek);

      const { matchupByEntryId } = scoreLeague(
        { matches, lineups },
        getGameweekProgress(snapshot, gameweek),
      );

      const scores = new Map([...matchupByEntryId].map(([id, { team }]) => [id, team.score]));
      expect(scores, `gameweek ${gameweek}`).toEqual(
        readOfficialScores(server, leagueId, gameweek),
      );
    }
  });

  it('has the official table', async () => {
    const { standings } = await fetchLeagueMatchup(tableGameweek);

    expect(sortBy(standings, ['entryId'])).toMatchObject(
      readOfficialLeague(server, leagueId).table,
    );
  });

  it('has a table after each gameweek that totals the official scores so far', async () => {
    const expectedTotals = new Map<number, number>();
    for (const gameweek of gameweeks) {
      for (const [entryId, score] of readOfficialScores(server, leagueId, gameweek)) {
        expectedTotals.set(entryId, (expectedTotals.get(entryId) ?? 0) + score);
      }

      const { standings } = await fetchLeagueMatchup(gameweek);

      const totals = new Map(standings.map(row => [row.entryId, row.totalPoints]));
      expect(totals, `gameweek ${gameweek}`).toEqual(expectedTotals);
    }
  });
});
