import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

/** Listens on a free loopback port by default. `stop` also ends requests that are in progress. */
export async function startHttpListener(
  handleRequest: http.RequestListener,
  { host = '127.0.0.1', port = 0 } = {},
) {
  const server = http.createServer(handleRequest);
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
