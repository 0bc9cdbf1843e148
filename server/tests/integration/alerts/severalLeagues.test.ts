import { randomUUID } from 'node:crypto';
import { invariant, range } from 'es-toolkit';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { DEMO_ENTRY_ID, getEntryId } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { teamLinks } from '../../../src/db/schema/profiles.js';
import { LEAGUE_BATCH_SIZE } from '../../../src/services/alerts/fanOut.js';
import { followTeams, listAlerts } from '../../support/alertActions.js';
import { startTestServer, type TestServer } from '../../support/testServer.js';

const LATER_LEAGUE_ID = LEAGUE_BATCH_SIZE + 1;
const TEAM_COUNT = 8;

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer({ extraLeagueCount: LATER_LEAGUE_ID });
});
afterEach(() => server.stop());

/** A player on the pitch who starts for the demo team's opponent and for a team of the later league. */
function findSharedStarter() {
  const listStarterIds = (entryId: number) =>
    server.feed
      .getLineup(entryId)
      .filter(pick => pick.isStarter && pick.isOnPitch)
      .map(pick => pick.id);
  const opponentStarterIds = listStarterIds(server.feed.getOpponentEntryId(DEMO_ENTRY_ID));
  const starter = range(TEAM_COUNT)
    .map(index => getEntryId(LATER_LEAGUE_ID, index))
    .flatMap(entryId => listStarterIds(entryId).map(playerId => ({ entryId, playerId })))
    .find(({ playerId }) => opponentStarterIds.includes(playerId));
  invariant(starter, `No team of league ${LATER_LEAGUE_ID} shares a starter with the opponent`);
  return starter;
}

/** Makes every league before the later one followed, without reading any of them. */
async function fillFirstBatch() {
  const { database } = server.infrastructure;
  const [link] = await database.select().from(teamLinks);
  invariant(link, 'No team link is stored');
  await database.insert(teamLinks).values(
    range(2, LATER_LEAGUE_ID).map(leagueId => ({
      ...link,
      id: randomUUID(),
      sequenceNumber: undefined,
      leagueId,
      entryId: getEntryId(leagueId, 0),
    })),
  );
}

it("words a goal from the scorer's side when an earlier batch has him as an opponent", async () => {
  const { entryId, playerId } = findSharedStarter();
  const device = await followTeams(server, [DEMO_ENTRY_ID, entryId]);
  await fillFirstBatch();

  server.feed.scoreGoal({ scorerId: playerId });
  await server.runJob('pollGame');
  await server.runJob('raiseAlerts');

  expect(await listAlerts(device, 'goal')).toMatchObject([
    { link: `draftside://team/${entryId}/matchup` },
  ]);
});
