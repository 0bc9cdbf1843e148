import { sortBy } from 'es-toolkit';
import type { Transaction } from '../league.js';

/** Waivers are processed before free agency opens, whatever their submission time. */
export function sortByExecutionOrder(transactions: Transaction[]): Transaction[] {
  return sortBy(transactions, [
    transaction => transaction.processingIndex ?? Infinity,
    'submittedAt',
  ]);
}
