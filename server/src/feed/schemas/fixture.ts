import { z } from 'zod';
import { idSchema, optionalInstantSchema, optionalIntegerSchema } from './common.js';

export const fixtureSchema = z.object({
  id: idSchema,
  event: idSchema.nullable(),
  team_h: idSchema,
  team_a: idSchema,
  kickoff_time: optionalInstantSchema,
  finished_provisional: z.boolean(),
  team_h_score: optionalIntegerSchema,
  team_a_score: optionalIntegerSchema,
  team_h_difficulty: optionalIntegerSchema,
  team_a_difficulty: optionalIntegerSchema,
});
export type FeedFixture = z.output<typeof fixtureSchema>;

export const scheduleSchema = z.array(fixtureSchema).nonempty();
