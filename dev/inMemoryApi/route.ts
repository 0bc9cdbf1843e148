import { RequestError } from '@data/api/requestError';
import type { operations } from '@data/api/schema.generated';
import type { ErrorCode } from '@data/api/types';
import type { ApiState } from './apiState';

type OperationId = keyof operations;
type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

export interface ApiRequest<Body = unknown> {
  /** For example "GET /matchup/101". */
  route: string;
  query: Partial<Record<string, string>>;
  body: Body;
  deviceSecret: string | null;
  sessionToken: string | null;
}

interface RouteInput<Body> extends ApiRequest<Body> {
  state: ApiState;
  /** The values of the pattern's parameters, in order. */
  pathIds: number[];
}

type RouteHandler<Id extends OperationId> = (
  input: RouteInput<JsonOf<NonNullable<operations[Id]['requestBody']>>>,
) => Omit<JsonOf<operations[Id]['responses'][200]>, 'updatedAt'>;

export interface Route {
  pattern: RegExp;
  handle: (input: RouteInput<unknown>) => object;
}

/** `handle` is typed by the operation's schema. It throws a RequestError to send an error response. */
export function defineRoute<Id extends OperationId>(
  pattern: string,
  handle: RouteHandler<Id>,
): Route {
  return {
    pattern: new RegExp(`^${pattern.replace(/:\w+/g, '(\\d+)')}$`),
    handle: handle as Route['handle'],
  };
}

export function throwRequestError(status: number, code: ErrorCode): never {
  throw new RequestError(`Request failed with code ${code}`, status, code);
}
