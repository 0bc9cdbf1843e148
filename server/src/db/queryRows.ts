import type { SQL } from 'drizzle-orm';
import type { Database } from './database.js';

/** Runs plain SQL whose column names are the fields of `Row`. */
export async function queryRows<Row>(database: Database, query: SQL): Promise<Row[]> {
  const { rows } = await database.execute(query);
  return rows as Row[];
}
