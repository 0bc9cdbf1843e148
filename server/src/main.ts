import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { createPushSender } from './modules/productionPushSender.js';
import { createServer } from './server.js';

const config = parseConfig(process.env);
const server = createServer(config, {
  clock: { now: () => new Date() },
  logger: createLogger(config.LOG_LEVEL),
  createPushSender,
});

await server.start();
await new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
await server.stop();
