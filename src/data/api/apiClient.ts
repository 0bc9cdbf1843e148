import createClient, { type Client } from 'openapi-fetch';
import { RequestError } from './requestError';
import type { paths } from './schema.generated';
import type { ErrorResponse } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

interface Credentials {
  deviceSecret: string | undefined;
  sessionToken: string | undefined;
}

interface ApiResult<Body> {
  data?: Body;
  /** A proxy's error page has none of these fields. */
  error?: Partial<ErrorResponse>;
  response: Response;
}

// React Native's AbortSignal has no timeout().
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await fetch(request, { signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(
  baseUrl: string,
  getCredentials: () => Credentials,
  recordServerTime?: (serverTime: number) => void,
): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch: fetchWithTimeout });
  client.use({
    onRequest({ request }) {
      const { deviceSecret, sessionToken } = getCredentials();
      if (deviceSecret) {
        request.headers.set('X-Device-Secret', deviceSecret);
      }
      if (sessionToken) {
        request.headers.set('Authorization', `Bearer ${sessionToken}`);
      }
    },
    onResponse({ response }) {
      const serverDate = response.headers.get('Date');
      if (serverDate !== null) {
        recordServerTime?.(Date.parse(serverDate));
      }
    },
  });
  return client;
}

/** Resolves to the response body. Every failure rejects with a RequestError. */
export async function readBody<Body>(request: Promise<ApiResult<Body>>): Promise<Body> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new RequestError(`Request failed without a usable response: ${String(cause)}`);
  });
  if (!response.ok) {
    const message = error?.message ?? `Request failed with status ${response.status}`;
    throw new RequestError(message, response.status, error?.code);
  }
  if (data === undefined) {
    throw new RequestError(`Response with status ${response.status} has no body`);
  }
  return data;
}
