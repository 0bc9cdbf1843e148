import { createJsonResponse, type FeedResponse } from './feedResponse.js';

const MAINTENANCE_PAGE =
  '<!doctype html><html><head><title>Game Updating</title></head><body>Back soon.</body></html>';

type ResponseFault =
  | { kind: 'status'; status: number; retryAfterSeconds?: number }
  | { kind: 'html' }
  | { kind: 'truncated' }
  | { kind: 'malformed' }
  | { kind: 'olderSnapshot'; ageMs: number }
  | { kind: 'body'; body: unknown };

export type FeedFault = ResponseFault | { kind: 'hang' };

function replaceArraysWithStrings(json: string): unknown {
  return JSON.parse(json, (_key, value: unknown) => (Array.isArray(value) ? 'malformed' : value));
}

/** `getResponse` returns the healthy response as it was `ageMs` ago. */
export function createFaultyResponse(
  fault: ResponseFault,
  getResponse: (ageMs: number) => FeedResponse,
): FeedResponse {
  switch (fault.kind) {
    case 'status':
      return {
        ...createJsonResponse('The game is being updated.', fault.status),
        headers: fault.retryAfterSeconds ? { 'retry-after': String(fault.retryAfterSeconds) } : {},
      };
    case 'html':
      return { status: 200, body: MAINTENANCE_PAGE, headers: { 'content-type': 'text/html' } };
    case 'truncated': {
      const { body } = getResponse(0);
      return { status: 200, body: body.slice(0, body.length / 2) };
    }
    case 'malformed':
      return createJsonResponse(replaceArraysWithStrings(getResponse(0).body));
    case 'olderSnapshot':
      return getResponse(fault.ageMs);
    case 'body':
      return createJsonResponse(fault.body);
  }
}
