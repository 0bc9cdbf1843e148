import { RequestError } from '@data/api/requestError';
import type { ErrorCode } from '@data/api/types';
import { buildApiState, type ApiState } from './apiState';
import { checkCredentials, DEVICE_ROUTES } from './deviceRoutes';
import { GAME_ROUTES } from './gameRoutes';
import { createInMemorySockets } from './inMemorySockets';
import { PROFILE_ROUTES } from './profileRoutes';
import { throwRequestError, type ApiRequest } from './route';

const ROUTES = [...GAME_ROUTES, ...PROFILE_ROUTES, ...DEVICE_ROUTES];

export type Fault = (
  | { type: 'delay'; delayMs: number }
  | { type: 'unreachable' }
  | { type: 'error'; status: number; code: ErrorCode }
) & {
  /** Limits the fault to the requests whose route starts with this, such as "GET /matchup". */
  route?: string;
};

export type InMemoryApi = ReturnType<typeof createInMemoryApi>;

async function parseRequest(request: Request): Promise<ApiRequest> {
  const url = new URL(request.url);
  const json = await request.text();
  return {
    route: `${request.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: json ? JSON.parse(json) : undefined,
    deviceSecret: request.headers.get('X-Device-Secret'),
    sessionToken: request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
  };
}

function applyFault(fault: Fault, signal: AbortSignal | undefined): Promise<void> {
  switch (fault.type) {
    case 'unreachable':
      throw new TypeError('Network request failed');
    case 'error':
      return throwRequestError(fault.status, fault.code);
    case 'delay':
      return new Promise((resolve, reject) => {
        setTimeout(resolve, fault.delayMs);
        signal?.addEventListener('abort', () => reject(new Error('Request was aborted')));
      });
  }
}

function handleRequest(state: ApiState, request: ApiRequest): object {
  const route =
    ROUTES.find(({ pattern }) => pattern.test(request.route)) ??
    throwRequestError(404, 'routeNotFound');
  const isGameRoute = GAME_ROUTES.includes(route);
  if (!isGameRoute) {
    checkCredentials(state, request);
  } else if (Number(request.query.season ?? state.season) !== state.season) {
    throwRequestError(410, 'seasonEnded');
  }
  const pathIds = route.pattern.exec(request.route)?.slice(1).map(Number) ?? [];
  const updatedAt = (isGameRoute ? state.feedReadAt : null) ?? new Date().toISOString();
  return { ...route.handle({ ...request, state, pathIds }), updatedAt };
}

/** A stand-in for the server, reached through its `fetch` function and its WebSocket class. */
export function createInMemoryApi(stateOverrides?: Partial<ApiState>) {
  const state = buildApiState(stateOverrides);
  const requests: ApiRequest[] = [];
  let fault: Fault | null = null;

  async function fetch(input: Request, init?: RequestInit): Promise<Response> {
    const request = await parseRequest(input);
    requests.push(request);
    try {
      if (fault && request.route.startsWith(fault.route ?? '')) {
        await applyFault(fault, init?.signal);
      }
      return new Response(JSON.stringify(handleRequest(state, request)));
    } catch (error) {
      if (!(error instanceof RequestError) || error.status === null) {
        throw error;
      }
      const { status, code, message } = error;
      return new Response(JSON.stringify({ updatedAt: new Date().toISOString(), code, message }), {
        status,
      });
    }
  }

  return {
    state,
    requests,
    fetch,
    sockets: createInMemorySockets(() => fault?.type !== 'unreachable'),
    getRequests: (route: string) => requests.filter(request => request.route === route),
    setFault(nextFault: Fault | null): void {
      fault = nextFault;
    },
  };
}
