import express from 'express';
import { z } from 'zod';
import { startHttpListener } from './httpListener.js';

const MAX_NOTIFICATIONS_PER_REQUEST = 100;

const notificationSchema = z.looseObject({
  notif_id: z.string(),
  tokens: z.tuple([z.string().min(1)]),
  platform: z.literal([1, 2]),
});
const requestSchema = z.object({
  notifications: z.array(notificationSchema).min(1).max(MAX_NOTIFICATIONS_PER_REQUEST),
});

/** A number is the HTTP status to answer with. */
type Outage = number | 'connectionReset' | 'hang';

type ReceivedNotification = z.output<typeof notificationSchema>;
export type MockGateway = Awaited<ReturnType<typeof startMockGateway>>;

/** Starts a stand-in for a gorush gateway in synchronous mode, on a free port. */
export async function startMockGateway() {
  const requests: ReceivedNotification[][] = [];
  const acceptedNotifications: ReceivedNotification[] = [];
  const errorByToken = new Map<string, string>();
  let currentOutage: Outage | null = null;

  const app = express().post('/api/push', express.json({ limit: '1mb' }), (request, response) => {
    const notifications = requestSchema.safeParse(request.body).data?.notifications;
    if (!notifications) {
      response.sendStatus(400);
      return;
    }
    requests.push(notifications);
    if (currentOutage === 'hang') {
      return;
    }
    if (currentOutage === 'connectionReset') {
      request.socket.destroy();
      return;
    }
    if (currentOutage !== null) {
      response.sendStatus(currentOutage);
      return;
    }
    const logs = [];
    for (const notification of notifications) {
      const error = errorByToken.get(notification.tokens[0]);
      if (error === undefined) {
        acceptedNotifications.push(notification);
      } else {
        logs.push({ notif_id: notification.notif_id, type: 'failed-push', token: '*****', error });
      }
    }
    response.json({ success: 'ok', counts: notifications.length, logs });
  });
  const listener = await startHttpListener(app);

  return {
    /** The value for PUSH_GATEWAY_URL. */
    url: listener.url,
    /** The notifications of every well-formed request, failed ones included. */
    requests,
    acceptedNotifications,

    /** Fails every push to `token` with `error`, for example `Unregistered`. */
    failToken(token: string, error: string) {
      errorByToken.set(token, error);
    },

    restoreToken(token: string) {
      errorByToken.delete(token);
    },

    /** Fails every request; null ends the outage. */
    setOutage(outage: Outage | null) {
      currentOutage = outage;
    },

    stop: listener.stop,
  };
}
