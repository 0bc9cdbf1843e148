import { Counter, Gauge, Histogram, type Registry } from 'prom-client';
import { findOldestPendingAlertTime } from '../../db/alertLogRepository.js';
import type { Database } from '../../db/database.js';
import type { Clock } from '../../domain/clock.js';

export type DeliveryMetrics = ReturnType<typeof createDeliveryMetrics>;

export function createDeliveryMetrics(registry: Registry, database: Database, clock: Clock) {
  async function measureQueueLagSeconds() {
    const createdAt = await findOldestPendingAlertTime(database);
    return createdAt ? (clock.now().getTime() - createdAt.getTime()) / 1000 : 0;
  }

  new Gauge({
    name: 'draftside_alert_queue_lag_seconds',
    help: 'Age of the oldest alert that is still to be sent; NaN while PostgreSQL is unreachable',
    registers: [registry],
    async collect() {
      this.set(await measureQueueLagSeconds().catch(() => NaN));
    },
  });

  return {
    latencySeconds: new Histogram({
      name: 'draftside_alert_latency_seconds',
      help: 'Time from recording an alert to handing it to the gateway or the sockets',
      buckets: [0.25, 0.5, 1, 2, 5, 10, 20, 60, 300],
      registers: [registry],
    }),
    attemptCount: new Counter({
      name: 'draftside_alert_attempts_total',
      help: 'Delivery attempts by outcome',
      labelNames: ['outcome'],
      registers: [registry],
    }),
  };
}
