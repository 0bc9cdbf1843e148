import { once } from 'node:events';
import type http from 'node:http';
import type { AddressInfo } from 'node:net';

/** The app's request timeout: nobody waits for a later response. */
const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Resolves to the bound port, which the system chooses if `port` is 0. */
export async function startListening(
  server: http.Server,
  host: string,
  port: number,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Lets the requests in progress finish, for at most DRAIN_TIMEOUT_MS. */
export async function closeHttpServer(server: http.Server): Promise<void> {
  if (!server.listening) {
    return;
  }
  // close() ends only the connections that are idle now; a busy keep-alive one could stay forever.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}
