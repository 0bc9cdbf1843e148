import type { Clock } from '../../domain/clock.js';
import type { DeviceService } from '../../services/devices/deviceService.js';
import type { PrefsService } from '../../services/devices/prefsService.js';
import { getPrefsContract, updatePrefsContract } from '../contracts/prefs.js';
import { readCredentials } from '../credentials.js';
import { createRoute, type Route } from '../route.js';

interface Dependencies {
  clock: Clock;
  deviceService: DeviceService;
  prefsService: PrefsService;
}

export function createPrefsRoutes({ clock, deviceService, prefsService }: Dependencies): Route[] {
  return [
    createRoute(getPrefsContract, async ({ request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      const prefs = await prefsService.getPrefs(device);
      return { updatedAt: clock.now().toISOString(), ...prefs };
    }),
    createRoute(updatePrefsContract, async ({ body, request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      const prefs = await prefsService.updatePrefs(device, body);
      return { updatedAt: clock.now().toISOString(), ...prefs };
    }),
  ];
}
