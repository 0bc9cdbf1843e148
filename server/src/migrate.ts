import { parseDatabaseUrl } from './config.js';
import { migrateDatabase } from './db/migrations.js';
import { createLogger } from './logger.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  createLogger('info').info('Database schema is up to date');
});
