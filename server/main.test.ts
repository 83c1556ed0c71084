import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';

import { generate as generateCertificate } from 'selfsigned';

import { JOHANNESBURG } from '../dev/coordinates';
import {
  buildBundle,
  createTempPath,
  openConnection,
  setUpServerProcess,
  writeTempFile,
} from '../test/server/set-up';

let bundleFile;
beforeAll(async () => {
  bundleFile = await buildBundle();
});

function startServer(variables) {
  return setUpServerProcess(bundleFile, variables);
}

describe('with a certificate', () => {
  let certificate, server;
  beforeEach(async () => {
    certificate = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    });
    server = await startServer({
      TRUST_PROXY: undefined,
      TLS_CERT_FILE: writeTempFile('cert.pem', certificate.cert),
      TLS_KEY_FILE: writeTempFile('key.pem', certificate.private),
    });
  });

  test('serves HTTPS', async () => {
    const request = https.get(`https://127.0.0.1:${server.port}/api/v1/config`, {
      ca: certificate.cert,
    });
    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(200);
  });

  test('does not answer plain HTTP', async () => {
    await expect(server.createClient().get('/config')).rejects.toThrow('fetch failed');
  });
});

describe('settings', () => {
  test('apply the price range to /config and to reports', async () => {
    const client = (await startServer({ PRICE_MAX_CENTS: '5000' })).createClient();
    expect(await client.getBody('/config')).toMatchObject({
      priceMinCents: 1000,
      priceMaxCents: 5000,
    });
    expect((await client.postReport(await client.addStation(), { priceCents: 4500 })).status).toBe(
      201,
    );
  });

  test.each([
    [{ PORT: 'https' }, 'PORT: expected a number'],
    [{ TRUST_PROXY: undefined }, 'HTTPS is required'],
    [{ TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'missing.pem' }, 'TLS_CERT_FILE.*no such file'],
    [{ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }, 'TLS_CERT_FILE.*PEM'],
    [{ DATABASE_PATH: 'missing/gooivol.sqlite' }, 'DATABASE_PATH: .*directory does not exist'],
  ])('stop the server with one line for %j', async (variables, expectedCause) => {
    await expect(startServer(variables)).rejects.toThrow(
      new RegExp(`^exit code 1: .*${expectedCause}.*\n$`),
    );
  });

  test('stop the server when the port is in use', async () => {
    const { port } = await startServer();
    await expect(startServer({ PORT: String(port) })).rejects.toThrow(/PORT: .*already in use/);
  });
});

test('logs JSON lines with no device ID, address or query string', async () => {
  const databasePath = createTempPath('gooivol.sqlite');
  const server = await startServer({ DATABASE_PATH: databasePath, ADDRESS_READS_PER_MINUTE: '2' });
  const client = server.createClient({
    'X-Forwarded-For': '203.0.113.9:1',
    Forwarded: 'for=203.0.113.9',
  });
  openConnection(databasePath).exec('BEGIN IMMEDIATE');
  const replies = [
    await client.get('/town?lat=-26.21&lng=28.05'),
    await client.get('/town?lat=-26.21'),
    await client.get('/town?lat=-26.21&lng=28.05'),
    await client.postStation({ lat: -26.21 }),
  ];
  await server.stop();

  expect(replies.map(({ status }) => status)).toEqual([200, 400, 503, 503]);
  const messages = server
    .getOutput()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).msg);
  expect(messages).toEqual(['listening', 'request failed', 'stopping', 'stopped']);
  expect(server.getOutput()).not.toMatch(
    new RegExp(`${client.deviceId}|203\\.0\\.113|127\\.0\\.0|-26\\.21`),
  );
});

test('finishes a request in flight after SIGTERM, and exits with code 0', async () => {
  const server = await startServer();
  const request = http.request(`${server.origin}/api/v1/stations`, {
    method: 'POST',
    headers: { 'X-Device-Id': randomUUID(), 'X-Forwarded-Proto': 'https', Expect: '100-continue' },
  });
  await once(request, 'continue');

  const exitCode = server.stop('SIGTERM');
  while (!server.getOutput().includes('stopping')) await once(server.child.stdout, 'data');
  request.end(JSON.stringify({ id: randomUUID(), name: 'Acacia Motors', ...JOHANNESBURG }));

  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});

test('loses no acknowledged write to repeated SIGKILLs under concurrent writers', async () => {
  const variables = {
    DATABASE_PATH: createTempPath('gooivol.sqlite'),
    ADDRESS_WRITES_PER_MINUTE: '1000000',
  };
  let server = await startServer(variables);
  const station = await server.createClient().addStation();
  const acknowledgedIds = [];

  /** Writes until the connection fails. The writer that reaches `killAtCount` kills the server. */
  async function writeUntilKilled(killAtCount) {
    for (;;) {
      const reply = await server
        .createClient()
        .postReport(station)
        .catch(() => null);
      if (reply === null) return;
      expect(reply.status).toBe(201);
      if (acknowledgedIds.push(reply.body.report.id) === killAtCount) await server.stop('SIGKILL');
    }
  }

  for (let round = 1; round <= 10; round++) {
    const killAtCount = acknowledgedIds.length + 13 * round;
    await Promise.all(Array.from({ length: 16 }, () => writeUntilKilled(killAtCount)));
    expect(server.child.signalCode).toBe('SIGKILL');
    server = await startServer(variables);
  }

  const database = openConnection(variables.DATABASE_PATH);
  const storedIds = database
    .prepare('SELECT id FROM price_reports ORDER BY created_at_ms, sequence')
    .pluck()
    .all();
  expect(acknowledgedIds.filter((id) => !storedIds.includes(id))).toEqual([]);
  expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
  expect((await server.createClient().getCurrentPrice(station)).reportId).toBe(storedIds.at(-1));
});
