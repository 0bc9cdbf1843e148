import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { createPushSender } from './modules/productionPushSender.js';
import { runCommand } from './runCommand.js';
import { createServer } from './server.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const server = createServer(config, {
    clock: { now: () => new Date() },
    logger: createLogger(config.LOG_LEVEL),
    createPushSender,
  });
  const stopSignal = new Promise(resolve =>
    process.once('SIGINT', resolve).once('SIGTERM', resolve),
  );

  await server.start();
  await stopSignal;
  await server.stop();
});
