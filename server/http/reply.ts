import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import type { Response } from 'express';

import { type Clock, toIsoTimestamp } from '../../domain/time';

/** A smaller body fits in one packet uncompressed. */
const MIN_COMPRESSED_BYTES = 1024;

// In order of preference. These are the cheapest settings that keep a city's reply near 40 KB.
const COMPRESSORS: Record<string, (content: Buffer) => Buffer> = {
  br: (content) => brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 3 } }),
  gzip: (content) => gzipSync(content, { level: 3, windowBits: 14, memLevel: 9 }),
};

/** One synchronous call costs less CPU than a streaming middleware. */
function compressBody(response: Response, content: Buffer): Buffer {
  for (const [encoding, compress] of Object.entries(COMPRESSORS)) {
    if (response.req.acceptsEncodings(encoding)) {
      response.setHeader('Content-Encoding', encoding);
      return compress(content);
    }
  }
  return content;
}

export function sendJson(response: Response, json: Buffer): void {
  const body = json.length < MIN_COMPRESSED_BYTES ? json : compressBody(response, json);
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
