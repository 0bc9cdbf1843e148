import { expect, it, onTestFinished } from 'vitest';
import { listAlerts } from '../../support/alertActions.js';
import type { ApiClient } from '../../support/apiClient.js';
import { registerDeviceWithTeams } from '../../support/deviceActions.js';
import { readPicks } from '../../support/officialResults.js';
import { startReplayServer, type ReplayServer } from '../../support/replayServer.js';

const ENTRY_ID = 48932;
const SCORER_ID = 483;
const MIDFIELDER_SLOT = 5;

/** No team of the recorded league owns the scorer, so he replaces one starter in the served picks. */
function addScorerToLineup(server: ReplayServer) {
  const picks = readPicks(server, ENTRY_ID, 16).picks.map(pick =>
    pick.position === MIDFIELDER_SLOT ? { ...pick, element: SCORER_ID } : pick,
  );
  server.feed.addFault(`/entry/${ENTRY_ID}/event/16`, { kind: 'body', body: { picks, subs: [] } });
}

async function listScorerAlertKinds(device: ApiClient) {
  const alerts = await listAlerts(device);
  return alerts.filter(alert => alert.playerIds[0] === SCORER_ID).map(alert => alert.kind);
}

it("alerts player 483's goal, correction and later goal from the moment of linking", async () => {
  const server = await startReplayServer(['2026-27-gw16-classic-full'], { skipInitialPoll: true });
  onTestFinished(server.stop);
  await server.runJobsAt([Date.parse('2026-12-20T14:17:08Z')]);
  addScorerToLineup(server);
  const device = await registerDeviceWithTeams(server.api, [ENTRY_ID]);

  await server.replayUntil('2026-12-20T14:20:54Z');
  const lateDevice = await registerDeviceWithTeams(server.api, [ENTRY_ID]);
  await server.replayUntil('2026-12-20T14:45:38Z');

  expect(await listScorerAlertKinds(device)).toEqual(['goal', 'correction', 'goal']);
  expect(await listScorerAlertKinds(lateDevice)).toEqual(['goal']);
});
