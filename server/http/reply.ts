import { constants, gzipSync } from 'node:zlib';

import type { Response } from 'express';

import { type Clock, toIsoTimestamp } from '../../domain/time';

/** A smaller body fits in one packet uncompressed. */
const MIN_GZIP_BYTES = 1024;

/** Sends serialized `json`. One synchronous gzip call costs less CPU than a streaming middleware. */
export function sendJson(response: Response, json: Buffer): void {
  const shouldGzip = json.length >= MIN_GZIP_BYTES && response.req.acceptsEncodings('gzip');
  const body = shouldGzip ? gzipSync(json, { level: constants.Z_BEST_SPEED }) : json;
  if (shouldGzip) response.setHeader('Content-Encoding', 'gzip');
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', body.length);
  // The URL of a read holds the driver's approximate position.
  response.setHeader('Cache-Control', 'no-store');
  response.end(body);
}

/** Sends a successful reply: `fields` and the server's time. */
export function sendReply<Reply extends { now: string }>(
  response: Response,
  clock: Clock,
  fields: Omit<Reply, 'now'>,
): void {
  const reply = { now: toIsoTimestamp(clock.getNowMs()), ...fields };
  sendJson(response, Buffer.from(JSON.stringify(reply)));
}
