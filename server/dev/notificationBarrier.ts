import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { defineTopic } from '../src/db/notifications.js';
import type { Infrastructure } from '../src/modules/infrastructure.js';

const barrierTopic = defineTopic<string>('notificationBarrier');

/**
 * Returns a function that resolves once the process has received every notification committed
 * before the call. PostgreSQL delivers notifications in commit order.
 */
export function createNotificationBarrier({ database, notifications }: Infrastructure) {
  const arrivals = new EventEmitter();
  notifications.subscribe(barrierTopic, barrierId => void arrivals.emit(barrierId));

  return async function waitForNotifications() {
    const barrierId = randomUUID();
    await Promise.all([once(arrivals, barrierId), barrierTopic.publish(database, barrierId)]);
  };
}
