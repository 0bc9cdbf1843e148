import { chunk } from 'es-toolkit';
import type { Logger } from 'pino';
import { tolerateFailure } from './ingestionContext.js';

const BATCH_SIZE = 10;

interface BatchOptions {
  logger: Logger;
  shouldContinue: () => boolean;
}

/** A failed item stops no other. A batch that fails entirely indicates an outage and ends the run. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<unknown>,
  { logger, shouldContinue }: BatchOptions,
): Promise<void> {
  for (const batch of chunk(items, BATCH_SIZE)) {
    if (!shouldContinue()) {
      return;
    }
    const results = await Promise.all(
      batch.map(item => tolerateFailure(processItem(item), logger)),
    );
    if (results.every(result => result === 'failed')) {
      return;
    }
  }
}
