import { z } from 'zod';
import {
  idSchema,
  optionalInstantSchema,
  optionalIntegerSchema,
  optionalTextSchema,
  textSchema,
} from './common.js';

const leagueEntrySchema = z.object({
  id: idSchema,
  entry_id: idSchema.nullable(),
  entry_name: optionalTextSchema,
  player_first_name: optionalTextSchema,
  player_last_name: optionalTextSchema,
  waiver_pick: optionalIntegerSchema,
});
export type FeedLeagueEntry = z.output<typeof leagueEntrySchema>;

const matchSchema = z.object({
  event: idSchema,
  finished: z.boolean(),
  league_entry_1: idSchema.nullable(),
  league_entry_1_points: z.int(),
  league_entry_2: idSchema.nullable(),
  league_entry_2_points: z.int(),
});
export type FeedMatch = z.output<typeof matchSchema>;

const standingSchema = z.object({
  league_entry: idSchema,
  rank: optionalIntegerSchema,
  total: z.int().nullable(),
  event_total: optionalIntegerSchema,
  points_for: optionalIntegerSchema,
  matches_won: optionalIntegerSchema,
  matches_drawn: optionalIntegerSchema,
  matches_lost: optionalIntegerSchema,
});
export type FeedStanding = z.output<typeof standingSchema>;

export const leagueDetailsSchema = z.object({
  league: z.object({
    id: idSchema,
    name: textSchema,
    scoring: z.string(),
    transaction_mode: optionalTextSchema,
    drafts: z.array(z.object({ draft_completed: optionalInstantSchema })).catch([]),
    start_event: idSchema,
    stop_event: idSchema,
  }),
  league_entries: z.array(leagueEntrySchema),
  matches: z.array(matchSchema).nullish(),
  standings: z.array(standingSchema).nullish(),
});
export type FeedLeagueDetails = z.output<typeof leagueDetailsSchema>;
