import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  DEMO_ENTRY_ID,
  ENTRY_IDS,
  getEntryId,
  LEAGUE_IDS,
  NAMED_LEAGUE_COUNT,
} from '../../../dev/simulator/leagues/leagueCatalog.js';
import type { Phase } from '../../../dev/simulator/phases.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import { addWatchItemContract } from '../../../src/http/contracts/watchlist.js';
import { registerDeviceWithTeams } from '../../support/deviceActions.js';
import {
  GAMEWEEK,
  listFeedEvents,
  startGameProcess,
  startServerAt,
} from '../../support/gameProcess.js';
import { fetchMatchup } from '../../support/matchupRequests.js';
import type { TestServer } from '../../support/testServer.js';

const LEAGUE_ID = LEAGUE_IDS.headToHead;
const LEAGUE_PATHS = /\/(league|entry)\//;

async function startWithLinkedTeams(phase: Phase, entryIds = [DEMO_ENTRY_ID]) {
  const server = await startServerAt(phase);
  const device = await registerDeviceWithTeams(server.api, entryIds);
  await server.runJobs();
  server.feed.clearRequests();
  return { server, device, feed: server.feed };
}

/** Runs only the jobs that react to a new phase. */
async function syncAt(server: TestServer, phase: Phase) {
  server.feed.moveToPhase(phase);
  await server.runJob('pollGame');
  await server.runJob('syncFollowedLeagues');
}

describe('after a deadline', () => {
  it('the linked teams of every league and their opponents load first', async () => {
    const linkedEntryIds = [DEMO_ENTRY_ID + 3, ENTRY_IDS.large + 9];
    const { server, feed } = await startWithLinkedTeams('beforeDeadline', linkedEntryIds);

    await syncAt(server, 'beforeKickoff');

    const expectedPaths = linkedEntryIds
      .flatMap(entryId => [entryId, feed.getOpponentEntryId(entryId)])
      .map(entryId => `/entry/${entryId}/event/${GAMEWEEK}`);
    const paths = feed.requests.map(({ path }) => path).filter(path => LEAGUE_PATHS.test(path));
    expect(new Set(paths.slice(0, 4))).toEqual(new Set(expectedPaths));
  });

  it('a league of eight costs twelve requests, however many devices follow it', async () => {
    const { server, feed } = await startWithLinkedTeams('beforeDeadline');
    await Promise.all(
      range(8).map(index => registerDeviceWithTeams(server.api, [DEMO_ENTRY_ID + index])),
    );

    await syncAt(server, 'beforeKickoff');
    await server.runJob('syncFollowedLeagues');

    expect(feed.countRequests(LEAGUE_PATHS)).toBe(12);
  });

  it("one query gives each followed league's pairings, squads and lineups", async () => {
    const { server, feed } = await startWithLinkedTeams('beforeDeadline', [
      DEMO_ENTRY_ID,
      ENTRY_IDS.classic,
    ]);
    await syncAt(server, 'beforeKickoff');
    const { fanOutReader } = await startGameProcess(server);

    const [headToHead, classic] = await fanOutReader.listLeagueGameweeks(
      [LEAGUE_IDS.classic, LEAGUE_ID],
      GAMEWEEK,
    );

    const playerIds = feed.getLineup(DEMO_ENTRY_ID).map(player => player.id);
    expect(headToHead?.league.matches.map(match => match.gameweek)).toEqual([3, 3, 3, 3]);
    expect(headToHead?.lineups.get(DEMO_ENTRY_ID)).toEqual({
      entryId: DEMO_ENTRY_ID,
      gameweek: GAMEWEEK,
      playerIds,
      officialSubs: null,
    });
    expect(new Set(headToHead?.squadByEntryId.get(DEMO_ENTRY_ID))).toEqual(new Set(playerIds));
    expect(classic?.lineups.size).toBe(6);
  });
});

describe('after waivers', () => {
  it('a followed league raises one leagueWaiversRead event', async () => {
    const { server } = await startWithLinkedTeams('beforeWaivers');

    await server.advanceTo('beforeKickoff');

    expect(await listFeedEvents(server, 'leagueWaiversRead')).toMatchObject([
      { leagueId: LEAGUE_ID, gameweek: GAMEWEEK },
    ]);
  });

  it('a league whose transactions were down is read again', async () => {
    const { server, feed } = await startWithLinkedTeams('beforeWaivers');
    feed.addFault(/\/transactions$/, { kind: 'status', status: 503 });
    await syncAt(server, 'waiversProcessed');
    const eventsDuringOutage = await listFeedEvents(server, 'leagueWaiversRead');

    feed.clearFaults();
    server.clock.advanceBy(30_000);
    await server.runJob('syncFollowedLeagues');

    expect(eventsDuringOutage).toEqual([]);
    expect(await listFeedEvents(server, 'leagueWaiversRead')).toHaveLength(1);
  });

  it('a league that is only viewed is not read', async () => {
    const server = await startServerAt('beforeWaivers');
    await fetchMatchup(server, DEMO_ENTRY_ID);
    server.feed.clearRequests();

    await server.advanceTo('waiversProcessed');

    expect(server.feed.countRequests(LEAGUE_PATHS)).toBe(0);
  });

  it.each([1, 10])('%i malformed leagues do not stop the next one', async malformedCount => {
    const server = await startServerAt('beforeWaivers', { extraLeagueCount: malformedCount + 1 });
    const leagueIds = range(malformedCount + 1).map(index => NAMED_LEAGUE_COUNT + 1 + index);
    for (const leagueId of leagueIds) {
      await registerDeviceWithTeams(server.api, [getEntryId(leagueId, 0)]);
    }
    for (const leagueId of leagueIds.slice(0, -1)) {
      server.feed.addFault(`/league/${leagueId}/details`, { kind: 'malformed' });
    }

    await syncAt(server, 'waiversProcessed');
    await server.runJob('syncFollowedLeagues');

    expect(await listFeedEvents(server, 'leagueWaiversRead')).toMatchObject([
      { leagueId: leagueIds.at(-1) },
    ]);
  });
});

describe('at settlement', () => {
  it('a followed league settles once', async () => {
    const { server } = await startWithLinkedTeams('fullTime');

    await server.advanceTo('final');
    await server.poll();

    expect(await listFeedEvents(server, 'leagueSettled')).toMatchObject([
      { leagueId: LEAGUE_ID, gameweek: GAMEWEEK },
    ]);
  });

  it('a league whose responses still predate it does not settle', async () => {
    const { server, feed } = await startWithLinkedTeams('fullTime');
    feed.addFault(LEAGUE_PATHS, { kind: 'olderSnapshot', ageMs: 5 * MINUTE_MS });

    await server.advanceTo('final');

    expect(await listFeedEvents(server, 'leagueSettled')).toEqual([]);
  });

  it('a league that is first followed afterwards raises nothing', async () => {
    const { server } = await startWithLinkedTeams('final');

    expect(await listFeedEvents(server, 'leagueSettled')).toEqual([]);
  });
});

describe('a free-agent signing', () => {
  it('is detected in a league with a watch item', async () => {
    const { server, device, feed } = await startWithLinkedTeams('waiversProcessed');
    const { inPlayerId } = feed.signFreeAgent({
      entryId: DEMO_ENTRY_ID,
      outPlayerId: feed.getSquad(DEMO_ENTRY_ID)[0]?.id,
    });
    await device.call(addWatchItemContract, {
      body: { leagueId: LEAGUE_ID, playerId: inPlayerId },
    });

    await server.runJob('refreshWatchedLeagues');

    const [event] = await listFeedEvents(server, 'ownershipChanged');
    expect(event?.changes).toContainEqual({
      playerId: inPlayerId,
      previousOwnerEntryId: null,
      ownerEntryId: DEMO_ENTRY_ID,
      isLocked: false,
    });
  });

  it('costs one request per check while there is none', async () => {
    const { server, feed } = await startWithLinkedTeams('waiversProcessed');

    await server.runJob('refreshFollowedSquads');

    expect(feed.requests).toMatchObject([{ path: `/league/${LEAGUE_ID}/element-status` }]);
  });
});
