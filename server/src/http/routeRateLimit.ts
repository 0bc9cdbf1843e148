import { Router, type Request } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApplicationError } from '../domain/errors.js';
import type { Route } from './route.js';

interface RouteRateLimit {
  limit: number;
  windowMs: number;
  errorMessage: string;
  isExempt?: (request: Request) => boolean;
}

/** Limits the successful requests to `route` per IP address, on top of the global rate limit. */
export function limitRouteRate(route: Route, options: RouteRateLimit): Route {
  const { limit, windowMs, errorMessage, isExempt = () => false } = options;
  const limiter = rateLimit({
    limit,
    windowMs,
    skip: isExempt,
    skipFailedRequests: true,
    handler: (_request, _response, next) => next(new ApplicationError('rateLimited', errorMessage)),
  });
  return { ...route, handler: Router({ mergeParams: true }).use(limiter, route.handler) };
}
