import { z } from 'zod';
import { DEMO_ENTRY_ID } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { updatePrefsContract } from '../../../src/http/contracts/prefs.js';
import { listAlerts } from '../../support/alertActions.js';
import type { DeviceClient } from '../../support/apiClient.js';
import { registerDeviceWithTeams } from '../../support/deviceActions.js';
import { fetchMatchup } from '../../support/matchupRequests.js';
import { waitUntilReady, type DeployedProcess, type Deployment } from './deployment.js';
import { waitUntil } from './waitUntil.js';

/** What `listAlertKinds` gives for a goal that was neither lost nor repeated. */
export const ONE_GOAL = { logged: ['goal'], pushed: ['goal'] };

const pushSchema = z.object({ data: z.object({ kind: z.string() }) });

/** Links a new device to the team and stores its lineups. */
export async function followTeam(server: DeployedProcess, entryId = DEMO_ENTRY_ID) {
  await waitUntilReady(server);
  const device = await registerDeviceWithTeams(server.api, [entryId]);
  // Reminders depend on the date of the test run, and injury alerts on a slower job than the poll.
  await device.call(updatePrefsContract, {
    body: { waivers: false, lineupCheck: false, teamNews: false, injuries: false },
  });
  await fetchMatchup(server, entryId);
  return device;
}

/** Scores a goal, and blocks the transaction that stores it until the returned lock is released. */
export async function blockIngestionOfGoal({ database, feed }: Deployment) {
  const tableLock = await database.holdLock('lock table feed_events in exclusive mode');
  feed.scoreGoalForEntry(DEMO_ENTRY_ID);
  await database.waitForBlockedQuery('insert into "feed_events"');
  return tableLock;
}

/** Polls never overlap, so when this resolves, every earlier poll has ended. */
export async function waitForNextRequest({ feed }: Deployment, path: string | RegExp) {
  const requestCount = feed.countRequests(path);
  await waitUntil(() => feed.countRequests(path) > requestCount);
}

export async function waitForEmptyOutbox({ database }: Deployment) {
  await database.waitForNoRows('select from alert_log where next_attempt_at is not null');
}

/** Waits until the feed's current live data is stored, and its alerts are raised and delivered. */
export async function waitForAlerts(deployment: Deployment) {
  // A request for an earlier gameweek comes from the backfill job, not from a poll.
  await waitForNextRequest(deployment, `/event/${deployment.feed.getGameweek().id}/live`);
  await waitForNextRequest(deployment, '/game');
  await deployment.database.waitForNoRows('select from feed_events where processed_at is null');
  await waitForEmptyOutbox(deployment);
}

/** The kinds of the alerts in the device's inbox, and of those that the gateway accepted for it. */
export async function listAlertKinds({ gateway }: Deployment, device: DeviceClient) {
  const alerts = await listAlerts(device);
  return {
    logged: alerts.map(alert => alert.kind),
    pushed: gateway.acceptedNotifications
      .filter(({ tokens }) => tokens[0] === device.pushToken)
      .map(notification => pushSchema.parse(notification).data.kind),
  };
}
