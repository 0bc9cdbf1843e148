import type { z } from 'zod';

/** Declares one route. The schemas validate its requests, type its handler and produce openapi.json. */
export interface RouteContract {
  operationId: string;
  summary: string;
  method: 'get' | 'put' | 'post' | 'delete';
  /** OpenAPI syntax, for example `/players/{id}`. */
  path: string;
  /** `device` requires X-Device-Secret and accepts a bearer token; `session` requires the token. */
  credential: 'none' | 'optionalDevice' | 'device' | 'session';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  response: z.ZodObject;
}
