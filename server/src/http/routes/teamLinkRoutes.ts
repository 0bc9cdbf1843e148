import type { Clock } from '../../domain/clock.js';
import type { DeviceService } from '../../services/devices/deviceService.js';
import type { TeamLinkService } from '../../services/devices/teamLinkService.js';
import {
  addTeamLinkContract,
  listTeamLinksContract,
  removeTeamLinkContract,
} from '../contracts/teamLinks.js';
import { readCredentials } from '../credentials.js';
import { createRoute, type Route } from '../route.js';

interface Dependencies {
  clock: Clock;
  deviceService: DeviceService;
  teamLinkService: TeamLinkService;
}

export function createTeamLinkRoutes({
  clock,
  deviceService,
  teamLinkService,
}: Dependencies): Route[] {
  return [
    createRoute(listTeamLinksContract, async ({ request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      const teamLinks = await teamLinkService.listTeamLinks(device);
      return { updatedAt: clock.now().toISOString(), teamLinks };
    }),
    createRoute(addTeamLinkContract, async ({ body, request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      const teamLinks = await teamLinkService.addTeamLink(device, body);
      return { updatedAt: clock.now().toISOString(), teamLinks };
    }),
    createRoute(removeTeamLinkContract, async ({ query, request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      const teamLinks = await teamLinkService.removeTeamLink(device, query);
      return { updatedAt: clock.now().toISOString(), teamLinks };
    }),
  ];
}
