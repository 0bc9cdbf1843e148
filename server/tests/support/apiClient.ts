import { randomUUID } from 'node:crypto';
import { invariant } from 'es-toolkit';
import type { z } from 'zod';
import type { RouteContract } from '../../src/http/contract.js';
import { errorResponseSchema } from '../../src/http/contracts/common.js';
import { registerDeviceContract } from '../../src/http/contracts/device.js';
import type { RouteResponse } from '../../src/http/route.js';

type RequestPart = 'params' | 'query' | 'body';
type RequestHeaders = Record<string, string>;

type RequestInput<Contract extends RouteContract> = {
  [Part in RequestPart & keyof Contract]?: z.input<Contract[Part]>;
};

interface UntypedInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

export interface ApiClient {
  send<Contract extends RouteContract>(
    contract: Contract,
    input?: RequestInput<Contract>,
  ): Promise<Response>;
  /** Rejects unless the response is a success that matches the contract. */
  call<Contract extends RouteContract>(
    contract: Contract,
    input?: RequestInput<Contract>,
  ): Promise<RouteResponse<Contract>>;
  /** Rejects unless the response is an error in the shared error shape. */
  callExpectingError<Contract extends RouteContract>(
    contract: Contract,
    input?: RequestInput<Contract>,
  ): Promise<z.output<typeof errorResponseSchema> & { status: number }>;
  withHeaders(headers: RequestHeaders): ApiClient;
  /** Creates a device with a push token and returns a client that sends its secret. */
  registerDevice(
    body?: Partial<z.input<typeof registerDeviceContract.body>>,
  ): Promise<DeviceClient>;
}

export interface DeviceClient extends ApiClient {
  deviceId: string;
  deviceSecret: string;
  pushToken: string | null;
}

function buildPath(contract: RouteContract, { params = {}, query = {} }: UntypedInput): string {
  const path = contract.path.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) {
      search.set(name, String(value));
    }
  }
  return `${path}?${search.toString()}`;
}

/** `getBaseUrl` is read per request, so a client outlives a restart on another port. */
export function createApiClient(getBaseUrl: () => string, headers: RequestHeaders = {}): ApiClient {
  const client: ApiClient = {
    send(contract, typedInput = {}) {
      const input = typedInput as UntypedInput;
      return fetch(getBaseUrl() + buildPath(contract, input), {
        method: contract.method,
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(input.body),
      });
    },

    async call(contract, input) {
      const response = await client.send(contract, input);
      const text = await response.text();
      invariant(response.ok, `${contract.operationId} answered ${response.status}: ${text}`);
      return contract.response.parse(JSON.parse(text)) as RouteResponse<typeof contract>;
    },

    async callExpectingError(contract, input) {
      const response = await client.send(contract, input);
      invariant(!response.ok, `${contract.operationId} answered ${response.status}, not an error`);
      return { status: response.status, ...errorResponseSchema.parse(await response.json()) };
    },

    withHeaders: extraHeaders => createApiClient(getBaseUrl, { ...headers, ...extraHeaders }),

    async registerDevice({ pushToken = randomUUID(), ...body } = {}) {
      const { deviceId, deviceSecret } = await client.call(registerDeviceContract, {
        body: { platform: 'android', pushToken, ...body },
      });
      invariant(deviceSecret, 'registerDevice returned no deviceSecret');
      const deviceClient = client.withHeaders({ 'x-device-secret': deviceSecret });
      return { ...deviceClient, deviceId, deviceSecret, pushToken };
    },
  };
  return client;
}
