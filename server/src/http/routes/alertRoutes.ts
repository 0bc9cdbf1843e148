import type { LoggedAlert } from '../../domain/alerts/delivery.js';
import type { Clock } from '../../domain/clock.js';
import type { DeviceService } from '../../services/devices/deviceService.js';
import { listAlertsContract } from '../contracts/alerts.js';
import { readCredentials } from '../credentials.js';
import { createRoute, type Route } from '../route.js';

interface Dependencies {
  clock: Clock;
  deviceService: DeviceService;
  listAlerts: (deviceId: string) => Promise<LoggedAlert[]>;
}

export function createAlertRoutes({ clock, deviceService, listAlerts }: Dependencies): Route[] {
  return [
    createRoute(listAlertsContract, async ({ request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      const alerts = await listAlerts(device.id);
      return { updatedAt: clock.now().toISOString(), alerts };
    }),
  ];
}
