import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import type { Config } from '../config.js';
import type { Clock } from '../domain/clock.js';
import { ApplicationError } from '../domain/errors.js';
import { getLivenessContract, getReadinessContract } from './contracts/health.js';
import { createErrorHandler, MAX_BODY_BYTES } from './errorHandler.js';
import type { Route } from './route.js';

const HEALTH_PATHS = [getLivenessContract.path, getReadinessContract.path];

interface ExpressAppOptions {
  config: Config;
  clock: Clock;
  logger: Logger;
  middleware: RequestHandler[];
  routes: Route[];
}

/** Logs no headers, query or body, which can hold credentials and email addresses. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, path }: Request) => ({ method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
    customLogLevel: (_request, response) => (response.statusCode >= 400 ? 'info' : 'debug'),
  });
}

function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    // A refused health check would take a working process out of service.
    skip: request => HEALTH_PATHS.includes(request.path),
    handler: (_request, _response, next) =>
      next(
        new ApplicationError('rateLimited', `Request rate exceeds ${requestsPerMinute} per minute`),
      ),
  });
}

export function createExpressApp({
  config,
  clock,
  logger,
  middleware,
  routes,
}: ExpressAppOptions): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.use(
    createRequestLogger(logger),
    helmet(),
    ...middleware,
    createRateLimiter(config.RATE_LIMIT_PER_MINUTE),
    express.json({ limit: MAX_BODY_BYTES }),
  );
  for (const { contract, handler } of routes) {
    app[contract.method](contract.path.replace(/\{(\w+)\}/g, ':$1'), handler);
  }
  app.use(request => {
    throw new ApplicationError('routeNotFound', `No route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(clock, logger));
  return app;
}
