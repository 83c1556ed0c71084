import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

const IDLE_POLL_INTERVAL_MS = 50;

/** Resolves with the bound address. A `port` of 0 selects a free one. */
export async function startListening(
  server: Server,
  port: number,
  host?: string,
): Promise<AddressInfo> {
  await once(server.listen(port, host), 'listening');
  return server.address() as AddressInfo;
}

/** Stops accepting connections, and gives the requests in flight `timeoutMs` to finish. */
export async function stopListening(server: Server, timeoutMs: number): Promise<void> {
  // close() drops only the connections that are idle when it is called.
  const idlePoll = setInterval(() => server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idlePoll);
  clearTimeout(timeout);
}
