import { z } from 'zod';
import { idSchema, statisticSchema } from './common.js';
import { fixtureSchema } from './fixture.js';

const explainLineSchema = z.object({ stat: z.string(), value: z.number(), points: z.int() });

/** The lines of one fixture, then that fixture's id. */
const explainItemSchema = z.tuple([z.array(explainLineSchema), idSchema], z.unknown());
export type FeedExplainItem = z.output<typeof explainItemSchema>;

const liveElementSchema = z.object({
  explain: z.array(explainItemSchema),
  stats: z.object({
    starts: statisticSchema,
    expected_goals: statisticSchema,
    expected_assists: statisticSchema,
    expected_goals_conceded: statisticSchema,
  }),
});
export type FeedLiveElement = z.output<typeof liveElementSchema>;

const sideValuesSchema = z.array(z.object({ element: idSchema, value: z.number() }));

const liveFixtureSchema = fixtureSchema.extend({
  stats: z.array(z.object({ s: z.string(), h: sideValuesSchema, a: sideValuesSchema })).catch([]),
});
export type FeedLiveFixture = z.output<typeof liveFixtureSchema>;

export const liveSchema = z.object({
  elements: z.record(z.string().regex(/^\d+$/), liveElementSchema),
  fixtures: z.array(liveFixtureSchema),
});
export type FeedLive = z.output<typeof liveSchema>;
