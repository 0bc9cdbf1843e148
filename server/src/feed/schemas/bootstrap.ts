import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  optionalInstantSchema,
  optionalIntegerSchema,
  optionalTextSchema,
  statisticSchema,
  textSchema,
} from './common.js';
import { fixtureSchema } from './fixture.js';

const elementSchema = z.object({
  id: idSchema,
  code: z.int(),
  web_name: textSchema,
  first_name: optionalTextSchema,
  second_name: optionalTextSchema,
  team: idSchema,
  element_type: z.int(),
  status: z.string(),
  chance_of_playing_next_round: optionalIntegerSchema,
  news: optionalTextSchema,
  news_added: optionalInstantSchema,
  news_return: optionalInstantSchema,
  form: statisticSchema,
  minutes: statisticSchema,
  total_points: statisticSchema,
  draft_rank: optionalIntegerSchema,
});
export type FeedElement = z.output<typeof elementSchema>;

const teamSchema = z.object({
  id: idSchema,
  code: z.int(),
  name: textSchema,
  short_name: textSchema,
});

const eventSchema = z.object({
  id: idSchema,
  deadline_time: instantSchema,
  waivers_time: instantSchema,
});

export const bootstrapSchema = z.object({
  elements: z.array(elementSchema).nonempty(),
  teams: z.array(teamSchema).nonempty(),
  events: z.object({ data: z.array(eventSchema).nonempty() }),
  fixtures: z.record(z.string(), z.array(fixtureSchema)).catch({}),
  settings: z.object({ scoring: z.record(z.string(), statisticSchema) }),
});
export type FeedBootstrap = z.output<typeof bootstrapSchema>;
