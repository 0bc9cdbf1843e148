import { fileURLToPath } from 'node:url';
import { crc32 } from 'node:zlib';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import type { Config } from '../config.js';
import type { Clock } from '../domain/clock.js';
import { ApplicationError } from '../domain/errors.js';
import { createCompression } from './compression.js';
import { getLivenessContract, getReadinessContract } from './contracts/health.js';
import { createErrorHandler, MAX_BODY_BYTES } from './errorHandler.js';
import type { Route } from './route.js';

const HEALTH_PATHS = [getLivenessContract.path, getReadinessContract.path];
const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));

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

/** Without the header, a phone's URL cache or a proxy may reuse a response without asking. */
const requireRevalidation: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'private, no-cache');
  next();
};

/** Express's default, SHA-1, takes longer than building a large response. */
function computeEtag(body: Buffer | string): string {
  return `W/"${body.length.toString(16)}-${crc32(body).toString(16)}"`;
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
  app.set('etag', computeEtag);
  app.use(
    createRequestLogger(logger),
    helmet(),
    requireRevalidation,
    ...middleware,
    createRateLimiter(config.RATE_LIMIT_PER_MINUTE),
    express.json({ limit: MAX_BODY_BYTES }),
    createCompression(),
  );
  for (const { contract, handler } of routes) {
    app[contract.method](contract.path.replace(/\{(\w+)\}/g, ':$1'), handler);
  }
  app.use(express.static(PUBLIC_DIRECTORY));
  app.use(request => {
    throw new ApplicationError('routeNotFound', `No route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(clock, logger));
  return app;
}
