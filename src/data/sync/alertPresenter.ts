import type { QueryClient } from '@tanstack/react-query';
import { readBody } from '../api/apiClient';
import type { Alert } from '../api/types';
import type { ApiQueries } from '../queries/apiQueries';
import type { SyncContext } from './syncContext';

const INBOX_SIZE = 100;
const MAX_DISPLAYED_KEY_COUNT = 2 * INBOX_SIZE;

interface Dependencies extends SyncContext {
  queryClient: QueryClient;
  queries: ApiQueries;
}

/** Displays each alert once, whether it comes from the socket, the inbox or a local reminder. */
export function createAlertPresenter({
  api,
  stores,
  services,
  queryClient,
  queries,
}: Dependencies) {
  const { pushService, getCurrentTime } = services;

  function wasDisplayed(dedupeKey: string): boolean {
    return stores.notifications.getState().displayedKeys.includes(dedupeKey);
  }

  function markDisplayed(dedupeKey: string): void {
    stores.notifications.setState(({ displayedKeys }) => ({
      displayedKeys: [dedupeKey, ...displayedKeys].slice(0, MAX_DISPLAYED_KEY_COUNT),
    }));
  }

  /** The system displays a scheduled reminder without running the app. */
  function markDueReminders(): void {
    for (const { dedupeKey, dueAt } of stores.notifications.getState().scheduledReminders) {
      if (Date.parse(dueAt) <= getCurrentTime() && !wasDisplayed(dedupeKey)) {
        markDisplayed(dedupeKey);
      }
    }
  }

  async function displayOnce(alert: Alert): Promise<void> {
    const { dedupeKey, category, title, body, link } = alert;
    const isExpired = Date.parse(alert.expiresAt) <= getCurrentTime();
    if (alert.isSilent || isExpired || wasDisplayed(dedupeKey)) {
      return;
    }
    markDisplayed(dedupeKey);
    await pushService.displayMessage({ dedupeKey, category, title, body, link });
  }

  function receiveAlert(alert: Alert): Promise<void> {
    queryClient.setQueryData(queries.listAlerts().queryKey, inbox => {
      const otherAlerts = inbox?.alerts.filter(({ id }) => id !== alert.id) ?? [];
      return {
        updatedAt: new Date(getCurrentTime()).toISOString(),
        alerts: [alert, ...otherAlerts].slice(0, INBOX_SIZE),
      };
    });
    return displayOnce(alert);
  }

  /** `suppressedKey` names a pushed alert that the system did not display. */
  async function readInbox(suppressedKey?: string): Promise<void> {
    const { alerts } = await queryClient.query({
      ...queries.listAlerts(),
      staleTime: 0,
      networkMode: 'always',
    });
    markDueReminders();
    const missedAlerts = alerts.filter(
      alert => !alert.wasPushed || alert.dedupeKey === suppressedKey,
    );
    for (const alert of missedAlerts.reverse()) {
      await displayOnce(alert);
    }
  }

  async function scheduleReminders(): Promise<void> {
    const response = await readBody(api.GET('/reminders'));
    markDueReminders();
    const reminders = response.reminders.filter(
      ({ dedupeKey, dueAt }) => Date.parse(dueAt) > getCurrentTime() && !wasDisplayed(dedupeKey),
    );
    await pushService.scheduleMessages(reminders);
    stores.notifications.setState({ scheduledReminders: reminders });
  }

  return { receiveAlert, readInbox, scheduleReminders };
}
