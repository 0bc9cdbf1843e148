import { memoizeWeakly } from '../../lib/memoizeWeakly.js';
import { shareRow } from '../jsonSerializer.js';

/** A distinct number for each combination of `id` and `flags`. A string key is several times slower. */
export function computeRowKey(id: number, ...flags: boolean[]): number {
  return flags.reduce((key, flag) => 2 * key + Number(flag), id);
}

/**
 * Returns a function that presents a row once for all leagues. `source` is the immutable data that
 * the row is made from, and `key` must cover everything else that the row depends on.
 */
export function createRowCache<Row extends object>() {
  const getRows = memoizeWeakly(() => new Map<number, Row>());

  return (source: object, key: number, presentRow: () => Row): Row => {
    const rows = getRows(source);
    let row = rows.get(key);
    if (!row) {
      row = shareRow(presentRow());
      rows.set(key, row);
    }
    return row;
  };
}
