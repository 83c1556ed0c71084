import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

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

/** Stops accepting connections, and waits up to `timeoutMs` for the requests in flight. */
export async function stopListening(server: Server, timeoutMs: number): Promise<void> {
  // close() drops only the connections that are idle when it is called.
  const idlePoll = setInterval(() => server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
  await Promise.race([once(server.close(), 'close'), sleep(timeoutMs, undefined, { ref: false })]);
  clearInterval(idlePoll);
}
