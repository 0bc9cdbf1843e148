import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { ENTRY_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { HOUR_MS } from '../../../src/domain/durations.js';
import { registerDeviceWithTeams } from '../../support/deviceActions.js';
import { fetchMatchup } from '../../support/matchupRequests.js';
import { openSocket } from '../../support/socketClient.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const entryId = ENTRY_IDS.headToHead;

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

async function openSubscribedSocket() {
  const socket = await openSocket(server.url);
  socket.sendMessage({ type: 'subscribe', entryId });
  const { matchup: initialMatchup } = await socket.waitForMessage('matchup');
  return { ...socket, initialMatchup };
}

async function pollGoal() {
  server.feed.scoreGoalForEntry(entryId);
  await server.poll();
}

describe('matchup subscription', () => {
  it('starts with the same matchup as GET /matchup, without a credential', async () => {
    const { initialMatchup } = await openSubscribedSocket();

    expect(initialMatchup).toEqual(await fetchMatchup(server, entryId));
  });

  it('sends the new score to every subscriber after a goal', async () => {
    const sockets = [await openSubscribedSocket(), await openSubscribedSocket()];

    await pollGoal();

    for (const socket of sockets) {
      const { matchup } = await socket.waitForMessage('matchup', 1);
      expect(matchup.team.score).toBeGreaterThan(socket.initialMatchup.team.score);
    }
  });

  it('sends nothing after a poll that changed nothing', async () => {
    const socket = await openSubscribedSocket();
    server.clock.advanceBy(1);

    await server.runJobs();

    expect(await socket.collectMessages('matchup')).toHaveLength(1);
  });

  it('does not repeat an unchanged matchup when another socket subscribes later', async () => {
    const socket = await openSubscribedSocket();
    server.clock.advanceBy(1);
    await server.runJobs();

    await openSubscribedSocket();

    expect(await socket.collectMessages('matchup')).toHaveLength(1);
  });

  it('sends the matchup after a change to its league', async () => {
    await registerDeviceWithTeams(server.api, [entryId]);
    await server.advanceTo('waiversProcessed');
    const socket = await openSubscribedSocket();
    const outPlayerId = server.feed.getSquad(entryId)[0]?.id;
    const { inPlayerId } = server.feed.signFreeAgent({ entryId, outPlayerId });
    server.clock.advanceBy(HOUR_MS);

    await server.runJob('refreshFollowedSquads');

    const { matchup } = await socket.waitForMessage('matchup', 1);
    expect(matchup.team.players.map(player => player.id)).toContain(inPlayerId);
  });

  it.each([null, ENTRY_IDS.classic])('ends when the socket subscribes to %s', async nextEntryId => {
    const socket = await openSubscribedSocket();
    socket.sendMessage({ type: 'subscribe', entryId: nextEntryId });
    await socket.collectMessages('pong');

    await pollGoal();

    const messages = await socket.collectMessages('matchup');
    expect(messages.filter(({ matchup }) => matchup.team.entryId === entryId)).toHaveLength(1);
  });

  it("does not send a stranger's team after a season rollover", async () => {
    const socket = await openSubscribedSocket();
    server.feed.startNextSeason();

    await server.poll();

    const { team: strangerTeam } = await fetchMatchup(server, entryId);
    const messages = await socket.collectMessages('matchup');
    expect(messages.map(({ matchup }) => matchup.team.teamName)).not.toContain(
      strangerTeam.teamName,
    );
  });
});
