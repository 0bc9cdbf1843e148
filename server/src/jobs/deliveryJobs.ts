import { HOUR_MS } from '../domain/durations.js';
import type { AlertDelivery } from '../services/delivery/alertDelivery.js';
import { DELIVER_ALERTS_JOB } from '../services/delivery/alertLog.js';
import type { Job } from './job.js';

/** New alerts trigger the job at once; the interval picks up retries and expired leases. */
const DELIVERY_INTERVAL_MS = 2_000;

interface Dependencies {
  alertDelivery: AlertDelivery;
  pruneUserData: () => Promise<void>;
}

export function createDeliveryJobs({ alertDelivery, pruneUserData }: Dependencies): Job[] {
  return [
    {
      name: DELIVER_ALERTS_JOB,
      intervalMs: DELIVERY_INTERVAL_MS,
      isExclusive: false,
      runOnce: signal => alertDelivery.deliverDueAlerts(signal),
    },
    { name: 'pruneUserData', intervalMs: HOUR_MS, isExclusive: true, runOnce: pruneUserData },
  ];
}
