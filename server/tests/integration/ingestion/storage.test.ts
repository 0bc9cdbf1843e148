import { describe, expect, it } from 'vitest';
import {
  DEMO_ENTRY_ID,
  ENTRY_IDS,
  FIRST_SEASON_YEAR,
  LEAGUE_IDS,
} from '../../../dev/simulator/leagues/leagueCatalog.js';
import {
  insertFeedEvents,
  listPendingFeedEvents,
  markFeedEventsProcessed,
  saveFeedEventCursor,
} from '../../../src/db/feedEventRepository.js';
import { leagues } from '../../../src/db/schema/leagues.js';
import { gameweekStats } from '../../../src/db/schema/seasons.js';
import { DAY_MS } from '../../../src/domain/durations.js';
import { registerDeviceWithTeams } from '../../support/deviceActions.js';
import { readSeason, startServerAt } from '../../support/gameProcess.js';
import { fetchMatchup } from '../../support/matchupRequests.js';

describe('feed events', () => {
  it('commit with the state that they describe, or not at all', async () => {
    const server = await startServerAt('live');
    const { snapshot } = await readSeason(server);
    await server.infrastructure.pool.query('alter table feed_events add check (false)');

    server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);

    await expect(server.runJob('pollGame')).rejects.toThrow('feed_events');
    expect((await readSeason(server)).snapshot).toEqual(snapshot);
  });

  it('stay pending, with their cursor, until they are marked as processed', async () => {
    const { infrastructure, clock } = await startServerAt('live', { skipInitialPoll: true });
    const { database } = infrastructure;
    const events = [1, 2].map(gameweek => ({ type: 'waiversProcessed' as const, gameweek }));
    await insertFeedEvents(
      database,
      { season: FIRST_SEASON_YEAR, version: 1 },
      events,
      clock.now(),
    );

    await markFeedEventsProcessed(database, [1], clock.now());
    await saveFeedEventCursor(database, 2, 500);

    expect(await listPendingFeedEvents(database, ['waiversProcessed'], 10)).toMatchObject([
      { event: { gameweek: 2 }, resumeAfterLeagueId: 500 },
    ]);
  });
});

describe('pruning', () => {
  it('deletes a league that nobody follows or has opened for a month', async () => {
    const server = await startServerAt('live');
    await registerDeviceWithTeams(server.api, [DEMO_ENTRY_ID]);
    await fetchMatchup(server, ENTRY_IDS.classic);

    server.clock.advanceBy(31 * DAY_MS);
    await server.runJob('pruneGameData');

    const rows = await server.infrastructure.database
      .select({ id: leagues.leagueId })
      .from(leagues);
    expect(rows).toEqual([{ id: LEAGUE_IDS.headToHead }]);
  });

  it('deletes earlier seasons', async () => {
    const server = await startServerAt('live');

    server.feed.startNextSeason();
    await server.runJobs();

    const rows = await server.infrastructure.database
      .selectDistinct({ season: gameweekStats.season })
      .from(gameweekStats);
    expect(rows).toEqual([{ season: FIRST_SEASON_YEAR + 1 }]);
  });
});
