import { constants } from 'node:zlib';
import compression from 'compression';
import type { RequestHandler } from 'express';

/** The responses are repetitive, so even the fastest settings shrink them about tenfold. */
export function createCompression(): RequestHandler {
  return compression({
    level: constants.Z_BEST_SPEED,
    brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  });
}
