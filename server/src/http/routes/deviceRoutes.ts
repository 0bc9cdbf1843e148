import type { Clock } from '../../domain/clock.js';
import { MINUTE_MS } from '../../domain/durations.js';
import type { DeviceService } from '../../services/devices/deviceService.js';
import { registerDeviceContract } from '../contracts/device.js';
import { readCredentials } from '../credentials.js';
import { createRoute, type Route } from '../route.js';
import { limitRouteRate } from '../routeRateLimit.js';

interface Dependencies {
  clock: Clock;
  deviceService: DeviceService;
  maxDevicesPerMinute: number;
}

export function createDeviceRoutes({
  clock,
  deviceService,
  maxDevicesPerMinute,
}: Dependencies): Route[] {
  const registrationRoute = createRoute(registerDeviceContract, async ({ body, request }) => {
    const updatedAt = clock.now().toISOString();
    const credentials = readCredentials(request);
    if (credentials.deviceSecret === undefined) {
      return { updatedAt, ...(await deviceService.createDevice(body, credentials.sessionToken)) };
    }
    const device = await deviceService.authenticateDevice(credentials);
    await deviceService.updateDevice(device, body);
    return { updatedAt, deviceId: device.id, accountEmail: device.accountEmail };
  });

  return [
    limitRouteRate(registrationRoute, {
      limit: maxDevicesPerMinute,
      windowMs: MINUTE_MS,
      errorMessage: `Device creation exceeds ${maxDevicesPerMinute} per minute`,
      isExempt: request => readCredentials(request).deviceSecret !== undefined,
    }),
  ];
}
