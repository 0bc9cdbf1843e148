import { invariant } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import type { FeedFault } from '../../../dev/feed/feedFaults.js';
import { ALL_PATHS } from '../../../dev/feed/feedServer.js';
import { DEMO_ENTRY_ID, FIRST_SEASON_YEAR } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import type { SeasonSnapshot } from '../../../src/domain/season.js';
import {
  GAMEWEEK,
  listFeedEvents,
  listIncidents,
  readSeason,
  startGameProcess,
  startServerAt,
} from '../../support/gameProcess.js';
import type { TestServer } from '../../support/testServer.js';

const LIVE_PATH = `/event/${GAMEWEEK}/live`;
const OUTAGE: FeedFault = { kind: 'status', status: 503 };

describe('the first poll', () => {
  it('stores every gameweek so far', async () => {
    const server = await startServerAt('live', { skipInitialPoll: true });

    await server.runJob('pollGame');

    const { snapshot } = await readSeason(server);
    expect([...snapshot.gameweekStats.values()].map(stats => stats.isSettled)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('stores the pre-season state without reading live data', async () => {
    const server = await startServerAt('beforeWaivers', { gameweek: 1 });

    const { snapshot } = await readSeason(server);

    expect(snapshot.status).toMatchObject({ currentGameweek: null, nextGameweek: 1 });
    expect(server.feed.countRequests(/\/live$/)).toBe(0);
  });

  it('succeeds without the classic feed and earlier gameweeks, which are added later', async () => {
    const server = await startServerAt('live', { skipInitialPoll: true });
    server.feed.addFault(/^\/(classic|event\/[12]\/)/, OUTAGE);
    await server.runJob('pollGame');
    const partial = await readSeason(server);

    server.feed.clearFaults();
    await server.poll();

    const { snapshot } = await readSeason(server);
    expect([...partial.snapshot.gameweekStats.keys()]).toEqual([3]);
    expect([...snapshot.gameweekStats.keys()]).toEqual([1, 2, 3]);
    expect(snapshot.fixtures).toHaveLength(380);
  });
});

describe('a poll during play', () => {
  it('stores one incident for a goal, also when two runs overlap', async () => {
    const server = await startServerAt('live');
    const { scorerId } = server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);

    await Promise.all([server.runJob('pollGame'), server.runJob('pollGame')]);

    expect(await listIncidents(server)).toMatchObject([
      { playerId: scorerId, stat: 'goals', change: 'added' },
    ]);
  });

  it('reaches another process, which keeps the parts that did not change', async () => {
    const server = await startServerAt('live');
    const { seasonReader } = await startGameProcess(server);
    const { snapshot: before } = await seasonReader.getSeason();
    const nextSnapshot = new Promise<SeasonSnapshot>(resolve => {
      seasonReader.onPoll(({ snapshot }) => {
        if (snapshot !== before) {
          resolve(snapshot);
        }
      });
    });

    server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await server.runJob('pollGame');

    const after = await nextSnapshot;
    expect(after.gameweekStats.get(GAMEWEEK)).not.toEqual(before.gameweekStats.get(GAMEWEEK));
    expect(after.gameweekStats.get(1)).toBe(before.gameweekStats.get(1));
    expect(after.players).toBe(before.players);
  });

  it('stores observations that add up to the current stats', async () => {
    const server = await startServerAt('live');
    const { seasonReader, fanOutReader } = await startGameProcess(server);
    await seasonReader.listObservations(GAMEWEEK);

    server.feed.scoreGoalForEntry(DEMO_ENTRY_ID);
    await server.poll();

    const { snapshot } = await fanOutReader.getLatestSeason();
    const observations = await seasonReader.listObservations(GAMEWEEK);
    const changes = observations.flatMap(observation => observation.changedPlayerStats);
    expect(observations).toHaveLength(2);
    expect(new Map(changes.map(stats => [stats.playerId, stats]))).toEqual(
      snapshot.gameweekStats.get(GAMEWEEK)?.playerStats,
    );
  });

  it.each<FeedFault>([
    OUTAGE,
    { kind: 'html' },
    { kind: 'body', body: 'The game is being updated.' },
    { kind: 'olderSnapshot', ageMs: 30 * MINUTE_MS },
  ])('keeps the last data and its updatedAt when live data is %j', async fault => {
    const server = await startServerAt('live');
    const { snapshot, updatedAt } = await readSeason(server);

    server.feed.addFault(LIVE_PATH, fault);
    await server.poll();
    await server.poll();

    expect(await readSeason(server)).toMatchObject({
      updatedAt,
      snapshot: { gameweekStats: snapshot.gameweekStats },
    });
    expect(await listFeedEvents(server, 'liveUpdated')).toEqual([]);
  });

  it.each([
    ['the feed age', 'draftside_feed_age_seconds 10'],
    ['a failed request', 'draftside_upstream_requests_total{priority="live",outcome="failure"} 1'],
  ])('reports %s as a metric', async (_description, expectedLine) => {
    const server = await startServerAt('live');

    server.feed.addFault(LIVE_PATH, OUTAGE);
    await server.poll();

    expect(await server.infrastructure.metrics.metrics()).toContain(`${expectedLine}\n`);
  });
});

describe('a poll after settlement', () => {
  it('advances updatedAt without reading any gameweek again', async () => {
    const server = await startServerAt('final');
    server.feed.clearRequests();

    server.clock.advanceBy(10 * MINUTE_MS);
    await server.runJobs();

    expect((await readSeason(server)).updatedAt).toBe(server.clock.now().toISOString());
    expect(server.feed.countRequests(/\/live$/)).toBe(0);
  });
});

describe('an injury', () => {
  function injureAvailablePlayer({ feed }: TestServer): number {
    const player = feed.getSquad(DEMO_ENTRY_ID).find(({ status }) => status === 'a');
    invariant(player, `Entry ${DEMO_ENTRY_ID} has no available player`);
    feed.setAvailability(player.id, { status: 'i' });
    return player.id;
  }

  it('raises one event when it is reported across a restart', async () => {
    const server = await startServerAt('final');

    const playerId = injureAvailablePlayer(server);
    await server.restart();
    await server.poll();
    await server.poll();

    expect(await listFeedEvents(server, 'availabilityChanged')).toMatchObject([
      { changes: [{ playerId, status: 'injured' }] },
    ]);
  });

  it('is not reverted by an older snapshot', async () => {
    const server = await startServerAt('final');
    injureAvailablePlayer(server);
    await server.poll();

    server.feed.addFault(ALL_PATHS, { kind: 'olderSnapshot', ageMs: 5 * MINUTE_MS });
    await server.poll();

    expect(await listFeedEvents(server, 'availabilityChanged')).toHaveLength(1);
  });
});

describe('a season rollover', () => {
  it('ends the stored season and raises no incident', async () => {
    const server = await startServerAt('live');

    server.feed.startNextSeason();
    await server.runJob('pollGame');

    const { seasonReader } = await startGameProcess(server);
    await expect(seasonReader.getSeason(FIRST_SEASON_YEAR)).rejects.toMatchObject({
      code: 'seasonEnded',
    });
    expect(await listIncidents(server)).toEqual([]);
  });
});
