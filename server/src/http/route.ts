import type { Request, RequestHandler } from 'express';
import type { z } from 'zod';
import { ApplicationError } from '../domain/errors.js';
import type { RouteContract } from './contract.js';
import { serializeJson } from './jsonSerializer.js';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteInput<Contract extends RouteContract> {
  params: Parsed<Contract['params']>;
  query: Parsed<Contract['query']>;
  body: Parsed<Contract['body']>;
  request: Request;
}

export type RouteResponse<Contract extends RouteContract> = z.output<Contract['response']>;

/** A Buffer is a response that has already been serialised. */
type RouteResult<Contract extends RouteContract> = RouteResponse<Contract> | Buffer;

export interface Route {
  contract: RouteContract;
  handler: RequestHandler;
}

function parseInput(schema: z.ZodType | undefined, value: unknown, source: string): unknown {
  const result = schema?.safeParse(value);
  if (result?.error) {
    const problems = result.error.issues.map(
      issue => `${[source, ...issue.path].join('.')}: ${issue.message}`,
    );
    throw new ApplicationError('invalidRequest', problems.join('; '));
  }
  return result?.data;
}

export function createRoute<Contract extends RouteContract>(
  contract: Contract,
  handleRequest: (
    input: RouteInput<Contract>,
  ) => RouteResult<Contract> | Promise<RouteResult<Contract>>,
): Route {
  return {
    contract,
    async handler(request, response) {
      const input = {
        params: parseInput(contract.params, request.params, 'path'),
        query: parseInput(contract.query, request.query, 'query'),
        body: parseInput(contract.body, request.body, 'body'),
        request,
      } as RouteInput<Contract>;
      const result = await handleRequest(input);
      response.type('json').send(Buffer.isBuffer(result) ? result : serializeJson(result));
    },
  };
}
