import { createEventAlertRaiser } from '../services/alerts/eventAlerts.js';
import type { AlertContext } from '../services/alerts/fanOut.js';
import { raiseReminderAlerts } from '../services/alerts/reminderAlerts.js';
import type { Job } from './job.js';
import { skipWithoutSeason } from './seasonGuard.js';

/** New events trigger the job at once; the interval picks up an interrupted or skipped run. */
const EVENT_INTERVAL_MS = 1_000;
const POLLS_PER_REMINDER_RUN = 3;

export function createAlertJobs(context: AlertContext, livePollMs: number): Job[] {
  return [
    {
      name: 'raiseAlerts',
      intervalMs: EVENT_INTERVAL_MS,
      isExclusive: true,
      runOnce: createEventAlertRaiser(context),
    },
    {
      name: 'raiseReminders',
      intervalMs: POLLS_PER_REMINDER_RUN * livePollMs,
      isExclusive: true,
      runOnce: skipWithoutSeason(signal => raiseReminderAlerts(context, signal)),
    },
  ];
}
