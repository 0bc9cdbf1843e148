import { invariant } from 'es-toolkit';
import { DEMO_ENTRY_ID } from '../../dev/simulator/leagues/leagueCatalog.js';
import type { AlertKind } from '../../src/domain/alerts/alert.js';
import { listAlertsContract } from '../../src/http/contracts/alerts.js';
import type { ApiClient } from './apiClient.js';
import { registerDeviceWithTeams } from './deviceActions.js';
import type { TestServer } from './testServer.js';

type SimulatedPick = ReturnType<TestServer['feed']['getLineup']>[number];

/** Registers a device with the teams, and stores their leagues' lineups. */
export async function followTeams(server: TestServer, entryIds = [DEMO_ENTRY_ID]) {
  const device = await registerDeviceWithTeams(server.api, entryIds);
  await server.runJob('syncFollowedLeagues');
  return device;
}

/** The device's alerts, oldest first. Without `kinds`, all of them. */
export async function listAlerts(device: ApiClient, ...kinds: AlertKind[]) {
  const { alerts } = await device.call(listAlertsContract);
  return alerts.filter(alert => kinds.length === 0 || kinds.includes(alert.kind)).reverse();
}

export function selectPick(
  { feed }: TestServer,
  isSelected: (pick: SimulatedPick) => boolean,
  entryId = DEMO_ENTRY_ID,
): SimulatedPick {
  const pick = feed.getLineup(entryId).findLast(isSelected);
  invariant(pick, `No pick of entry ${entryId} satisfies isSelected`);
  return pick;
}

export function selectAvailableStarter(server: TestServer): SimulatedPick {
  const ownedPlayerIds = server.feed.getSquad(DEMO_ENTRY_ID).map(player => player.id);
  return selectPick(
    server,
    pick => pick.isStarter && pick.status === 'a' && ownedPlayerIds.includes(pick.id),
  );
}
