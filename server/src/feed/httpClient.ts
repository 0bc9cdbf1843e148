import type { z } from 'zod';
import type { Clock } from '../domain/clock.js';
import { ApplicationError } from '../domain/errors.js';
import type { Cadence } from '../domain/ingestion/cadence.js';
import type { RequestPriority } from '../domain/ingestion/requestAllowance.js';
import { createSingleFlight } from '../lib/singleFlight.js';
import { createBackoff } from './backoff.js';
import type { RequestQueue } from './requestQueue.js';

const USER_AGENT = 'Draftside/1.0 (companion app for draft leagues; reads public league data)';

type RequestOutcome = 'success' | 'notFound' | 'failure';

interface HttpClientDependencies {
  baseUrl: string;
  timeoutMs: number;
  clock: Clock;
  cadence: Cadence;
  requestQueue: Pick<RequestQueue, 'acquirePermit'>;
  onRequest: (priority: RequestPriority, outcome: RequestOutcome) => void;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

/** Reports the first problem only: a changed field would otherwise be logged once per player. */
function parseBody(text: string, schema: z.ZodType): unknown {
  const { data, error } = schema.safeParse(JSON.parse(text));
  const issue = error?.issues[0];
  if (issue) {
    throw new Error(`${['body', ...issue.path].join('.')}: ${issue.message}`);
  }
  return data;
}

/** A client for one feed host. */
export function createHttpClient(dependencies: HttpClientDependencies) {
  const { baseUrl, timeoutMs, clock, cadence, requestQueue, onRequest } = dependencies;
  const backoff = createBackoff(clock, cadence);
  const mergeQueuedRequests = createSingleFlight<unknown>();
  const mergeOpenRequests = createSingleFlight<unknown>();

  function assertNotPaused(path: string) {
    if (backoff.isPaused(path)) {
      throw new ApplicationError('feedUnavailable', `Feed request ${path} is backing off`);
    }
  }

  async function sendRequest(path: string, schema: z.ZodType): Promise<unknown> {
    const response = await fetch(baseUrl + path, {
      headers: { accept: 'application/json', 'user-agent': USER_AGENT },
      signal: AbortSignal.timeout(timeoutMs),
    });
    // Reading an error's body too returns the connection to the pool.
    const body = await response.text();
    if (response.status === 404) {
      return null;
    }
    if (response.status === 429) {
      backoff.recordRateLimit(response.headers.get('retry-after'));
    }
    if (!response.ok) {
      throw new Error(`HTTP status ${response.status}`);
    }
    return parseBody(body, schema);
  }

  async function runRequest(path: string, schema: z.ZodType, priority: RequestPriority) {
    try {
      const body = await sendRequest(path, schema);
      backoff.recordSuccess(path);
      onRequest(priority, body === null ? 'notFound' : 'success');
      return body;
    } catch (cause) {
      backoff.recordFailure(path);
      onRequest(priority, 'failure');
      throw new ApplicationError('feedUnavailable', `Feed request ${path} failed`, { cause });
    }
  }

  async function queueRequest(path: string, schema: z.ZodType, priority: RequestPriority) {
    assertNotPaused(path);
    await requestQueue.acquirePermit(priority);
    // Another request can get a 429 while this one is queued.
    assertNotPaused(path);
    return mergeOpenRequests(path, () => runRequest(path, schema, priority));
  }

  return {
    /** Resolves to null on 404. Rejects with feedUnavailable on any other error or an invalid body. */
    fetchJson<Body>(path: string, schema: z.ZodType<Body>, priority: RequestPriority) {
      // Queued requests merge within a priority only, so that none waits at a lower one.
      const body = mergeQueuedRequests(`${priority}:${path}`, () =>
        queueRequest(path, schema, priority),
      );
      return body as Promise<Body | null>;
    },
  };
}
