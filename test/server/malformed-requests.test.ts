import fc from 'fast-check';

import { JOHANNESBURG } from '../../dev/coordinates';
import { refusalReplySchema, STATUS_BY_REFUSAL_CODE } from '../../domain/refusal';
import { setUpServer } from './set-up';

const STATION_ID = '00000000-0000-4000-8000-000000000001';
const REPORT_ID = '00000000-0000-4000-8000-000000000002';

/** One valid request for each call. A body also gets a generated `id`. */
const VALID_CALLS = [
  { method: 'GET', path: '/stations', query: { fuelType: 'D50', ...JOHANNESBURG, radiusKm: 20 } },
  { method: 'GET', path: '/stations', query: { fuelType: 'D50', bbox: '27,-27,29,-26' } },
  { method: 'GET', path: '/stations/search', query: { q: 'acacia', ...JOHANNESBURG } },
  { method: 'GET', path: '/stations/:id', pathId: STATION_ID, query: { fuelType: 'D50' } },
  { method: 'POST', path: '/stations', body: { name: 'Engen', brand: 'Engen', ...JOHANNESBURG } },
  {
    method: 'POST',
    path: '/reports',
    body: { stationId: STATION_ID, fuelType: 'D50', priceCents: 2145 },
  },
  { method: 'POST', path: '/reports/:id/confirmations', pathId: REPORT_ID, body: {} },
  { method: 'DELETE', path: '/reports/:id', pathId: REPORT_ID },
  { method: 'GET', path: '/me/reports', query: { cursor: '1799488800000-1' } },
  { method: 'DELETE', path: '/me' },
  { method: 'GET', path: '/towns', query: { q: 'cape' } },
  { method: 'GET', path: '/town', query: JOHANNESBURG },
  { method: 'GET', path: '/config' },
  { method: 'GET', path: '/health' },
];

const extremeNumberArbitrary = fc.oneof(
  fc.constantFrom(0, -0, 90, -90, 180, -180, 300, 2 ** 31, 2 ** 63, 1e308, 5e-324, NaN, Infinity),
  fc.double(),
  fc.integer(),
);
const valueArbitrary = fc.oneof(
  extremeNumberArbitrary,
  fc.array(extremeNumberArbitrary, { minLength: 4, maxLength: 4 }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    undefined,
    '',
    '\0\0\0',
    '\ud800abc',
    "'; --",
    '\uFDFA'.repeat(80),
    STATION_ID,
    REPORT_ID,
  ),
  fc.constantFrom('9'.repeat(5000), 'a '.repeat(50), '999999999999999-999999999999999'),
);
const rawBodyArbitrary = fc.oneof(
  fc.json(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '{"__proto__":{"id":1}}',
    '{"priceCents":1e999}',
    '['.repeat(8000) + ']'.repeat(8000),
    ' '.repeat(20_000),
  ),
);
const headerArbitrary = fc.tuple(
  fc.constantFrom(
    'X-Device-Id',
    'Content-Type',
    'Content-Encoding',
    'Accept-Encoding',
    'X-Forwarded-For',
  ),
  fc.oneof(
    fc.string(),
    fc.constantFrom('gzip', 'br', 'text/plain', 'application/json; charset=utf-99'),
  ),
);

/** Replaces one field of `call[part]` with an arbitrary value. */
function mutateField(call, part) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(call[part])), valueArbitrary)
    .map(([name, value]) => ({ ...call, [part]: { ...call[part], [name]: value } }));
}

/** Changes one part of a valid call, so that the request gets past the checks of the others. */
function mutateCall(call) {
  const mutations = [
    headerArbitrary.map(([name, value]) => ({ ...call, headers: { [name]: value } })),
    fc.constantFrom('POST', 'PUT', 'PATCH', 'DELETE').map((method) => ({ ...call, method })),
  ];
  if (call.pathId) {
    const pathIdArbitrary = fc.oneof(fc.uuid(), fc.stringMatching(/^[%0-9a-f-]{1,40}$/));
    mutations.push(pathIdArbitrary.map((pathId) => ({ ...call, pathId })));
  }
  if (call.query) mutations.push({ weight: 8, arbitrary: mutateField(call, 'query') });
  if (call.body) {
    mutations.push({ weight: 8, arbitrary: mutateField(call, 'body') });
    mutations.push({ weight: 3, arbitrary: rawBodyArbitrary.map((body) => ({ ...call, body })) });
  }
  return fc.oneof(...mutations);
}

const requestArbitrary = fc
  .tuple(fc.constantFrom(...VALID_CALLS), fc.uuid(), fc.uuid())
  .chain(([call, deviceId, id]) =>
    mutateCall({ ...call, deviceId, body: call.body && { id, ...call.body } }),
  );

function formatUrl({ path, pathId, query = {} }) {
  const parameters = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [
      name,
      typeof value === 'object' ? JSON.stringify(value).slice(1, -1) : value,
    ]);
  return `${path.replace(':id', pathId)}?${new URLSearchParams(parameters)}`;
}

test("answers 3,000 malformed and extreme requests in the contract's shape, with no 5xx", async () => {
  const { client, createClient } = await setUpServer();
  await client.addReport(await client.addStation({ id: STATION_ID }), { id: REPORT_ID });
  const refusalCodes = [];

  async function checkRequest(request) {
    const { status, body } = await createClient(request).sendRequest(
      request.method,
      formatUrl(request),
      request.body,
    );
    expect(status).toBeLessThan(500);
    if (status < 300) return;
    expect(body).toEqual(refusalReplySchema.parse(body));
    expect(STATUS_BY_REFUSAL_CODE[body.error.code]).toBe(status);
    refusalCodes.push(body.error.code);
  }

  await fc.assert(fc.asyncProperty(requestArbitrary, checkRequest), {
    seed: 20270109,
    numRuns: 3000,
  });
  expect(refusalCodes.length).toBeGreaterThanOrEqual(2000);
  expect([...new Set(refusalCodes)]).toEqual(
    expect.arrayContaining([
      'bad_request',
      'not_found',
      'id_taken',
      'too_large',
      'bad_price',
      'outside_country',
    ]),
  );
});
