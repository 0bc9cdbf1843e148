import { noop, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import type { FeedFault } from '../../../dev/feed/feedFaults.js';
import { ALL_PATHS } from '../../../dev/feed/feedServer.js';
import {
  DEMO_ENTRY_ID,
  ENTRY_IDS,
  LEAGUE_IDS,
} from '../../../dev/simulator/leagues/leagueCatalog.js';
import type { Phase } from '../../../dev/simulator/phases.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import { GAMEWEEK, startGameProcess, startServerAt } from '../../support/gameProcess.js';

const LEAGUE_ID = LEAGUE_IDS.headToHead;
const LEAGUE_SIZE = 8;
const LEAGUE_MAX_AGE_MS = 2 * MINUTE_MS;
const OUTAGE: FeedFault = { kind: 'status', status: 503 };

async function startReader(phase: Phase) {
  const server = await startServerAt(phase);
  return { server, feed: server.feed, ...(await startGameProcess(server)) };
}

describe('a league that was never seen', () => {
  it('is read once for concurrent requests', async () => {
    const { feed, leagueReader } = await startReader('live');
    feed.clearRequests();

    await Promise.all(range(5).map(() => leagueReader.getLeague(LEAGUE_ID)));

    expect(feed.countRequests(/\/details$/)).toBe(1);
  });

  it('is the same after storage as when it was read', async () => {
    const { server, leagueReader } = await startReader('live');

    const fromFeed = await leagueReader.getLeague(LEAGUE_ID);

    const otherProcess = await startGameProcess(server);
    expect(await otherProcess.leagueReader.getLeague(LEAGUE_ID)).toEqual(fromFeed);
  });

  it('has lineups while its squads, transactions and trades are down', async () => {
    const { feed, leagueReader } = await startReader('live');
    feed.addFault(/\/(element-status|transactions|trades)$/, OUTAGE);

    const lineups = await leagueReader.getLineups(LEAGUE_ID, GAMEWEEK);

    expect(lineups.size).toBe(LEAGUE_SIZE);
  });

  it('is unavailable, not missing, while the feed is down', async () => {
    const { feed, leagueReader } = await startReader('live');

    feed.addFault(ALL_PATHS, OUTAGE);

    await expect(leagueReader.getLeagueByEntry(DEMO_ENTRY_ID)).rejects.toMatchObject({
      code: 'feedUnavailable',
    });
  });

  it.each([
    ['an unknown entry id', 999_999],
    ['an entry in a mock draft', ENTRY_IDS.mock],
  ])('is not found for %s', async (_description, entryId) => {
    const { leagueReader } = await startReader('live');

    await expect(leagueReader.getLeagueByEntry(entryId)).rejects.toMatchObject({
      code: 'teamNotFound',
    });
  });
});

describe('a stored league', () => {
  it('is served to all its teams without a feed request', async () => {
    const { feed, leagueReader } = await startReader('live');
    await leagueReader.getLineups(LEAGUE_ID, GAMEWEEK);
    feed.clearRequests();

    await leagueReader.getLeagueByEntry(DEMO_ENTRY_ID + 1);
    await leagueReader.getLineups(LEAGUE_ID, GAMEWEEK);

    expect(feed.requests).toEqual([]);
  });

  it('is read again on request after waivers', async () => {
    const { server, leagueReader, fanOutReader } = await startReader('beforeWaivers');
    await leagueReader.getLeague(LEAGUE_ID);

    await server.advanceTo('waiversProcessed');
    await fanOutReader.getLatestSeason();

    expect(await leagueReader.getLeague(LEAGUE_ID)).toMatchObject({
      processedWaiverGameweek: GAMEWEEK,
    });
  });

  it('is not replaced by strangers before a poll has detected the new season', async () => {
    const { feed, leagueReader } = await startReader('live');
    const stored = await leagueReader.getLeague(LEAGUE_ID);

    feed.startNextSeason();

    expect(await leagueReader.getLeague(LEAGUE_ID)).toEqual(stored);
  });

  it('keeps its version when a later read finds no change', async () => {
    const { server, feed, leagueReader } = await startReader('final');
    const { version } = await leagueReader.getLeague(LEAGUE_ID);

    server.clock.advanceBy(LEAGUE_MAX_AGE_MS);

    expect(await leagueReader.getLeague(LEAGUE_ID)).toMatchObject({ version });
    expect(feed.countRequests(/\/details$/)).toBe(2);
  });

  it.each<FeedFault>([OUTAGE, { kind: 'hang' }])(
    'is served when its refresh fails with %j',
    async fault => {
      const { server, feed, leagueReader } = await startReader('final');
      const stored = await leagueReader.getLeague(LEAGUE_ID);

      feed.addFault(ALL_PATHS, fault);
      server.clock.advanceBy(LEAGUE_MAX_AGE_MS);

      expect(await leagueReader.getLeague(LEAGUE_ID)).toEqual(stored);
    },
  );
});

describe('a change that another process stores', () => {
  async function startTwoProcesses() {
    const { server, leagueReader: writer } = await startReader('live');
    const { version } = await writer.getLeague(LEAGUE_ID);
    const observer = await startGameProcess(server);
    await observer.leagueReader.getLeague(LEAGUE_ID);
    const changedLeagueId = new Promise(resolve => observer.leagueReader.onLeagueChange(resolve));
    return { writer, observer, version, changedLeagueId };
  }

  it('replaces the cached league', async () => {
    const { writer, observer, version, changedLeagueId } = await startTwoProcesses();

    await writer.getLineups(LEAGUE_ID, GAMEWEEK);

    expect(await changedLeagueId).toBe(LEAGUE_ID);
    expect((await observer.leagueReader.getLeague(LEAGUE_ID)).version).toBeGreaterThan(version);
  });

  it('is detected on reconnection when its notification was lost', async () => {
    const { writer, observer, version, changedLeagueId } = await startTwoProcesses();

    await observer.notifications.stop();
    await writer.getLineups(LEAGUE_ID, GAMEWEEK);
    await observer.notifications.start();

    expect(await changedLeagueId).toBe(LEAGUE_ID);
    expect((await observer.leagueReader.getLeague(LEAGUE_ID)).version).toBeGreaterThan(version);
  });
});

describe('lineups', () => {
  const PICKS_PATH = `/entry/${DEMO_ENTRY_ID}/event/${GAMEWEEK}`;

  it('are unavailable while one has never been readable', async () => {
    const { feed, leagueReader } = await startReader('live');

    feed.addFault(PICKS_PATH, OUTAGE);

    await expect(leagueReader.getLineups(LEAGUE_ID, GAMEWEEK)).rejects.toMatchObject({
      code: 'feedUnavailable',
    });
  });

  it('that were read before a failure are not requested again', async () => {
    const { feed, leagueReader } = await startReader('live');
    feed.addFault(PICKS_PATH, OUTAGE);
    await leagueReader.getLineups(LEAGUE_ID, GAMEWEEK).catch(noop);
    feed.clearFaults();
    feed.clearRequests();

    await leagueReader.getLineups(LEAGUE_ID, GAMEWEEK);

    expect(feed.requests).toMatchObject([{ path: PICKS_PATH }]);
  });

  it('keep their stored copy when the read at settlement fails', async () => {
    const { server, feed, leagueReader, fanOutReader } = await startReader('fullTime');
    const before = await leagueReader.getLineups(LEAGUE_ID, GAMEWEEK);
    feed.addFault(PICKS_PATH, OUTAGE);

    await server.advanceTo('final');
    await fanOutReader.getLatestSeason();

    const after = await leagueReader.getLineups(LEAGUE_ID, GAMEWEEK);
    expect(after.get(DEMO_ENTRY_ID)).toEqual(before.get(DEMO_ENTRY_ID));
    expect(after.get(DEMO_ENTRY_ID + 1)?.officialSubs).toBeInstanceOf(Array);
  });

  it('are empty for a league that has not drafted', async () => {
    const { leagueReader } = await startReader('live');

    const lineups = await leagueReader.getLineups(LEAGUE_IDS.notDrafted, GAMEWEEK);

    expect(lineups.size).toBe(0);
  });
});
