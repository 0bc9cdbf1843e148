import type { Clock } from '../../domain/clock.js';
import type { DeviceService } from '../../services/devices/deviceService.js';
import type { LiveCardService } from '../../services/liveCard/liveCardService.js';
import {
  getLiveCardContract,
  reportLiveCardContract,
  updateLiveCardSettingsContract,
} from '../contracts/liveCard.js';
import { readCredentials } from '../credentials.js';
import { createRoute, type Route } from '../route.js';

interface Dependencies {
  clock: Clock;
  deviceService: DeviceService;
  liveCardService: LiveCardService;
}

export function createLiveCardRoutes({
  clock,
  deviceService,
  liveCardService,
}: Dependencies): Route[] {
  return [
    createRoute(getLiveCardContract, async ({ request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      return liveCardService.getStatus(device);
    }),
    createRoute(updateLiveCardSettingsContract, async ({ body, request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      await liveCardService.updateSettings(device, body);
      return { updatedAt: clock.now().toISOString() };
    }),
    createRoute(reportLiveCardContract, async ({ params, body, request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      await liveCardService.reportCard(device, { ...params, ...body });
      return { updatedAt: clock.now().toISOString() };
    }),
  ];
}
