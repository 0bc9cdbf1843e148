export interface FeedResponse {
  status: number;
  body: string;
  headers?: Record<string, string>;
}

/** Returns the feed's response to `path` as it was at `time` (epoch milliseconds). */
export type FeedSource = (path: string, time: number) => FeedResponse;

export function createJsonResponse(body: unknown, status = 200): FeedResponse {
  return { status, body: JSON.stringify(body) };
}

export const NOT_FOUND_RESPONSE = createJsonResponse({ detail: 'Not found.' }, 404);
export const NO_PICKS_RESPONSE = createJsonResponse('No pick history', 404);

/** Splits `/entry/101/event/3` into the template `/entry/:id/event/:id` and the ids 101 and 3. */
export function parseFeedPath(path: string) {
  return { template: path.replace(/\d+/g, ':id'), ids: (path.match(/\d+/g) ?? []).map(Number) };
}
