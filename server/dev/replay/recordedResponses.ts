import { readFileSync } from 'node:fs';
import { compact, invariant } from 'es-toolkit';
import { z } from 'zod';
import {
  createJsonResponse,
  NO_PICKS_RESPONSE,
  NOT_FOUND_RESPONSE,
  parseFeedPath,
  type FeedResponse,
} from '../feed/feedResponse.js';
import { listRecordedIds, type RecordingLayer } from './recording.js';

const detailsSchema = z.object({
  league_entries: z.array(
    z.object({
      entry_id: z.int().nullable(),
      entry_name: z.string().nullable(),
      player_first_name: z.string().nullable(),
      player_last_name: z.string().nullable(),
    }),
  ),
});

const liveSchema = z.object({ fixtures: z.array(z.unknown()) });

const bootstrapSchema = z.object({
  elements: z.array(z.object({ news_added: z.string().nullable() })),
  events: z.object({
    current: z.int().nullable(),
    data: z.array(z.object({ id: z.int(), deadline_time: z.string() })),
  }),
});

function readBody(layers: RecordingLayer[], apiPath: string): string | undefined {
  const file = layers.map(layer => layer.filesByApiPath.get(apiPath)).findLast(Boolean);
  return file === undefined ? undefined : readFileSync(file, 'utf8');
}

function parseBody<Body>(layers: RecordingLayer[], apiPath: string, schema: z.ZodType<Body>) {
  const body = readBody(layers, apiPath);
  return body === undefined ? undefined : schema.parse(JSON.parse(body));
}

/** Every recorded team, in the form of `/entry/{id}/public`. */
export function listPublicEntries(layers: RecordingLayer[]) {
  return listRecordedIds(layers, '/league/:id/details').flatMap(leagueId => {
    const details = parseBody(layers, `/league/${leagueId}/details`, detailsSchema);
    return (details?.league_entries ?? []).flatMap(
      ({ entry_id: id, entry_name: name, ...manager }) =>
        id && name ? [{ id, name, league_set: [leagueId], ...manager }] : [],
    );
  });
}

/** A set without snapshots has no timestamp; its latest news item or deadline is a lower bound. */
export function estimateRecordingTime(layers: RecordingLayer[]): number {
  const bootstrap = parseBody(layers, '/bootstrap-static', bootstrapSchema);
  invariant(bootstrap, 'The recording has no bootstrap-static.json');
  const { elements, events } = bootstrap;
  const instants = compact([
    ...elements.map(element => element.news_added),
    events.data.find(event => event.id === events.current)?.deadline_time,
  ]);
  return Math.max(...instants.map(Date.parse));
}

function deriveResponse(layers: RecordingLayer[], apiPath: string): FeedResponse {
  const { template, ids } = parseFeedPath(apiPath);
  switch (template) {
    case '/entry/:id/public': {
      const entry = listPublicEntries(layers).find(({ id }) => id === ids[0]);
      return entry ? createJsonResponse({ entry }) : NOT_FOUND_RESPONSE;
    }
    case '/event/:id/fixtures': {
      const live = parseBody(layers, apiPath.replace('fixtures', 'live'), liveSchema);
      return live ? createJsonResponse(live.fixtures) : NOT_FOUND_RESPONSE;
    }
    case '/entry/:id/event/:id':
      return NO_PICKS_RESPONSE;
    default:
      return NOT_FOUND_RESPONSE;
  }
}

export function getRecordedResponse(layers: RecordingLayer[], requestPath: string): FeedResponse {
  const apiPath = requestPath.replace(/\/$/, '');
  const body = readBody(layers, apiPath);
  return body === undefined ? deriveResponse(layers, apiPath) : { status: 200, body };
}
