import { z } from 'zod';
import { createListSchema, createPersistedStore } from './persistedStore';

const stateSchema = z.object({
  wasPermissionPromptShown: z.boolean().catch(false),
  /** Newest first. */
  displayedKeys: createListSchema(z.string()),
  scheduledReminders: createListSchema(z.object({ dedupeKey: z.string(), dueAt: z.string() })),
  /** Newest first. */
  dismissedWindowIds: createListSchema(z.string()),
});

export function createNotificationStateStore() {
  return createPersistedStore('notifications', stateSchema);
}
