import { startHttpListener } from '../httpListener.js';
import type { SimulatedClock } from '../simulatedClock.js';
import { createFaultyResponse, type FeedFault } from './feedFaults.js';
import type { FeedSource } from './feedResponse.js';

export const ALL_PATHS = /^\//;

type PathPattern = string | RegExp;

interface FeedRequest {
  path: string;
  userAgent: string | undefined;
}

export type FeedServer = Awaited<ReturnType<typeof startFeedServer>>;

function matchesPath(pattern: PathPattern, path: string): boolean {
  return typeof pattern === 'string' ? pattern === path : pattern.test(path);
}

/** Serves the draft API at the root and the classic API under `/classic`. */
export async function startFeedServer(source: FeedSource, clock: SimulatedClock) {
  const requests: FeedRequest[] = [];
  const faults: { pattern: PathPattern; fault: FeedFault }[] = [];

  const listener = await startHttpListener((request, response) => {
    const path = request.url ?? '/';
    requests.push({ path, userAgent: request.headers['user-agent'] });

    const fault = faults.findLast(({ pattern }) => matchesPath(pattern, path))?.fault;
    if (fault?.kind === 'hang') {
      return;
    }
    const getResponse = (ageMs: number) => source(path, clock.getTime() - ageMs);
    const { status, body, headers } = fault
      ? createFaultyResponse(fault, getResponse)
      : getResponse(0);
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(body);
  });

  return {
    draftUrl: listener.url,
    classicUrl: `${listener.url}/classic`,
    requests,
    countRequests: (pattern: PathPattern = ALL_PATHS) =>
      requests.filter(({ path }) => matchesPath(pattern, path)).length,
    clearRequests: () => {
      requests.length = 0;
    },
    addFault: (pattern: PathPattern, fault: FeedFault) => {
      faults.push({ pattern, fault });
    },
    hasFaults: () => faults.length > 0,
    clearFaults: () => {
      faults.length = 0;
    },
    /** Reads the current healthy body without logging a request. */
    readJson: (path: string): unknown => JSON.parse(source(path, clock.getTime()).body),
    stop: listener.stop,
  };
}
