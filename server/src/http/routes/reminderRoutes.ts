import type { Clock } from '../../domain/clock.js';
import type { UpcomingReminder } from '../../services/alerts/upcomingReminders.js';
import type { DeviceService } from '../../services/devices/deviceService.js';
import { listRemindersContract } from '../contracts/reminders.js';
import { readCredentials } from '../credentials.js';
import { createRoute, type Route } from '../route.js';

interface Dependencies {
  clock: Clock;
  deviceService: DeviceService;
  listReminders: (deviceId: string) => Promise<UpcomingReminder[]>;
}

export function createReminderRoutes({
  clock,
  deviceService,
  listReminders,
}: Dependencies): Route[] {
  return [
    createRoute(listRemindersContract, async ({ request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      return { updatedAt: clock.now().toISOString(), reminders: await listReminders(device.id) };
    }),
  ];
}
