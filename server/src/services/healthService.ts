import { sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { ApplicationError } from '../domain/errors.js';
import type { IsoInstant } from '../domain/season.js';
import type { SeasonReader } from './game/gameReader.js';

export type HealthService = ReturnType<typeof createHealthService>;

export function createHealthService(database: Database, seasonReader: SeasonReader) {
  return {
    /** Resolves to the last successful feed read. A feed outage does not affect readiness. */
    async checkReadiness(): Promise<IsoInstant> {
      try {
        await database.execute(sql`select 1`);
      } catch (cause) {
        throw new ApplicationError('databaseUnavailable', 'PostgreSQL is unreachable', { cause });
      }
      const { updatedAt } = await seasonReader.getSeason();
      return updatedAt;
    },
  };
}
