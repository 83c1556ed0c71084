import { pino } from 'pino';

import { expectBadRequest, expectRefusal } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

const ANY_ID = '00000000-0000-4000-8000-000000000000';

let client, createClient, database, logLines;
beforeEach(async () => {
  logLines = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  ({ client, createClient, database } = await setUpServer({ logger }));
});

test.each([
  ['GET', '/unknown'],
  ['PUT', '/reports'],
])('refuses the unknown call %s %s', async (method, path) => {
  expectRefusal(await client.sendRequest(method, path), 404, 'not_found');
});

test.each([
  ['POST', '/stations'],
  ['POST', '/reports'],
  ['POST', `/reports/${ANY_ID}/confirmations`],
  ['DELETE', `/reports/${ANY_ID}`],
  ['GET', '/me/reports'],
  ['DELETE', '/me'],
])('requires a device ID for %s %s', async (method, path) => {
  expectBadRequest(await createClient({ deviceId: null }).sendRequest(method, path), 'X-Device-Id');
});

test('refuses a malformed device ID without repeating it', async () => {
  const reply = await createClient({ deviceId: 'my-secret' }).get('/config');
  expectBadRequest(reply, 'X-Device-Id');
  expect(reply.text).not.toContain('my-secret');
});

test.each(['{"id":', 'null', '[]'])('refuses the body %s', async (body) => {
  expectBadRequest(await client.post('/reports', body), 'body');
});

test('refuses a path with invalid percent-encoding', async () => {
  expectBadRequest(await client.get('/stations/%E0%A4'), 'path');
});

test.each([
  [16 * 1024, 400, 'bad_request'],
  [16 * 1024 + 1, 413, 'too_large'],
])('answers an empty object of %i bytes with %i', async (byteCount, status, code) => {
  expectRefusal(await client.post('/reports', '{}'.padEnd(byteCount)), status, code);
});

describe('an unexpected error', () => {
  beforeEach(() => {
    database.close();
  });

  test('is answered without its details', async () => {
    const { status, body } = await client.get('/health');
    expect(status).toBe(500);
    expect(body).toEqual({
      error: {
        code: 'internal_error',
        message: 'Something went wrong on our side. Try again later.',
      },
    });
  });

  test('is logged without the device ID, the address or the query string', async () => {
    await client.get('/stations/search?q=acacia&lat=-26.21&lng=28.05');
    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      {
        msg: 'request failed',
        status: 500,
        err: { message: 'The database connection is not open' },
      },
    ]);
    for (const secret of [client.deviceId, '127.0.0.1', 'acacia', '26.21', '28.05']) {
      expect(logLines[0]).not.toContain(secret);
    }
  });
});
