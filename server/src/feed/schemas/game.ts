import { z } from 'zod';
import { idSchema, optionalTextSchema } from './common.js';

export const gameSchema = z.object({
  current_event: idSchema.nullable(),
  current_event_finished: z.boolean().nullable(),
  next_event: idSchema.nullable(),
  processing_status: optionalTextSchema,
  waivers_processed: z.boolean().nullable(),
});
export type FeedGame = z.output<typeof gameSchema>;
