import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  optionalInstantSchema,
  optionalIntegerSchema,
  optionalTextSchema,
} from './common.js';

export const elementStatusSchema = z.object({
  element_status: z.array(
    z.object({ element: idSchema, owner: idSchema.nullable(), status: optionalTextSchema }),
  ),
});
export type FeedElementStatus = z.output<typeof elementStatusSchema>;

const elementSwapSchema = z.object({ element_in: idSchema, element_out: idSchema });
export type FeedElementSwap = z.output<typeof elementSwapSchema>;

export const transactionsSchema = z.object({
  transactions: z.array(
    elementSwapSchema.extend({
      id: z.int(),
      event: idSchema,
      entry: idSchema,
      kind: z.string(),
      result: z.string(),
      index: optionalIntegerSchema,
      priority: optionalIntegerSchema,
      added: instantSchema,
    }),
  ),
});
export type FeedTransactions = z.output<typeof transactionsSchema>;

export const tradesSchema = z.object({
  trades: z.array(
    z.object({
      id: z.int(),
      event: idSchema,
      offered_entry: idSchema,
      received_entry: idSchema,
      response_time: optionalInstantSchema,
      state: z.string(),
      tradeitem_set: z.array(elementSwapSchema),
    }),
  ),
});
export type FeedTrades = z.output<typeof tradesSchema>;

const SQUAD_SIZE = 15;

export const picksSchema = z.object({
  picks: z.array(z.object({ element: idSchema, position: z.int() })).length(SQUAD_SIZE),
  subs: z.array(elementSwapSchema),
});
export type FeedPicks = z.output<typeof picksSchema>;

export const publicEntrySchema = z.object({ entry: z.object({ league_set: z.array(idSchema) }) });
