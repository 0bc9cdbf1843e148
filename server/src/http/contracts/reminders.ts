import { z } from 'zod';
import type { RouteContract } from '../contract.js';
import { alertSchema } from './alerts.js';
import { instantSchema } from './common.js';

const { dedupeKey, category, title, body, link } = alertSchema.shape;

const reminderSchema = z
  .object({ dedupeKey, category, title, body, link, dueAt: instantSchema })
  .meta({ id: 'Reminder' });

export const listRemindersContract = {
  operationId: 'listReminders',
  summary: 'List the coming waiver deadline reminders, which the app also schedules locally',
  method: 'get',
  path: '/reminders',
  credential: 'device',
  response: z
    .object({ updatedAt: instantSchema, reminders: z.array(reminderSchema) })
    .meta({ id: 'ReminderList' }),
} satisfies RouteContract;
