import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { startListening } from '../../server/http/listener';

/** `timeout` fails the request, which still reaches the server on `deliverDelayedRequests`. */
export const FAULTS = ['timeout', 'lostReply', 'serverError', 'captivePortal'];

/** Starts an HTTP proxy to `targetOrigin`. Each write request consumes the first of `faults`. */
export async function startFaultProxy(targetOrigin) {
  const faults = [];
  const writeRequests = [];
  const delayedRequests = [];

  async function forwardRequest({ method, url, deviceId, body }) {
    const headers = { 'X-Device-Id': deviceId, 'Content-Type': 'application/json' };
    const response = await fetch(targetOrigin + url, { method, headers, body: body || undefined });
    return { status: response.status, body: await response.text() };
  }

  async function handleRequest(incoming, response) {
    const { method, url, headers } = incoming;
    const request = { method, url, deviceId: headers['x-device-id'], body: await text(incoming) };
    if (method !== 'GET') writeRequests.push(request);
    switch (method === 'GET' ? undefined : faults.shift()) {
      case 'timeout':
        delayedRequests.push(request);
        return response.destroy();
      case 'lostReply':
        await forwardRequest(request);
        return response.destroy();
      case 'serverError':
        return response.writeHead(503).end('{"error":{"code":"busy","message":"Busy"}}');
      case 'captivePortal':
        return response.writeHead(200).end('<html>Sign in to the network</html>');
      default: {
        const reply = await forwardRequest(request);
        return response.writeHead(reply.status).end(reply.body);
      }
    }
  }

  const server = createServer((incoming, response) =>
    handleRequest(incoming, response).catch(() => response.destroy()),
  );
  const { port } = await startListening(server, 0, '127.0.0.1');
  return {
    origin: `http://127.0.0.1:${port}`,
    faults,
    writeRequests,
    async deliverDelayedRequests() {
      for (const request of delayedRequests.splice(0)) await forwardRequest(request);
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
