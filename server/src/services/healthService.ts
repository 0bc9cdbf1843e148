import { sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import type { IsoInstant } from '../domain/season.js';
import type { SeasonReader } from './game/gameReader.js';

export type HealthService = ReturnType<typeof createHealthService>;

export function createHealthService(database: Database, seasonReader: SeasonReader) {
  return {
    /** Resolves to the last successful feed read. A feed outage does not affect readiness. */
    async checkReadiness(): Promise<IsoInstant> {
      await database.execute(sql`select 1`);
      const { updatedAt } = await seasonReader.getSeason();
      return updatedAt;
    },
  };
}
