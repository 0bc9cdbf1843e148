import { parseDatabaseUrl } from './config.js';
import { migrateDatabase } from './db/migrations.js';
import { createLogger } from './logger.js';

await migrateDatabase(parseDatabaseUrl(process.env));
createLogger('info').info('Database schema is up to date');
