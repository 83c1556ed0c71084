import { randomUUID } from 'node:crypto';

import { JOHANNESBURG } from '../../dev/coordinates';

function requireStatus(reply, expectedStatus) {
  if (reply.status !== expectedStatus) {
    throw new Error(`expected status ${expectedStatus}, got ${reply.status}: ${reply.text}`);
  }
  return reply.body;
}

/** One device's client. Methods named after an HTTP verb alone, and `post*`, return any reply. */
export function createApiClient(origin, { deviceId = randomUUID(), headers = {} } = {}) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${origin}/api/v1${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(deviceId && { 'X-Device-Id': deviceId }),
        ...headers,
      },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: text && JSON.parse(text),
    };
  }

  const client = {
    deviceId,
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    delete: (path) => sendRequest('DELETE', path),

    postStation: (fields) =>
      client.post('/stations', {
        id: randomUUID(),
        name: 'Acacia Motors',
        ...JOHANNESBURG,
        ...fields,
      }),
    postReport: (station, fields) =>
      client.post('/reports', {
        id: randomUUID(),
        stationId: station.id,
        fuelType: 'D50',
        priceCents: 2145,
        ...fields,
      }),
    postConfirmation: (report, id = randomUUID()) =>
      client.post(`/reports/${report.id}/confirmations`, { id }),

    addStation: async (fields) => requireStatus(await client.postStation(fields), 201).station,
    addReport: async (station, fields) =>
      requireStatus(await client.postReport(station, fields), 201).report,
    confirmReport: async (report, id) =>
      requireStatus(await client.postConfirmation(report, id), 201).report,
    deleteReport: async (report) =>
      requireStatus(await client.delete(`/reports/${report.id}`), 204),
    deleteAllData: async () => requireStatus(await client.delete('/me'), 204),

    getBody: async (path) => requireStatus(await client.get(path), 200),
    getStationDetail: (station) => client.getBody(`/stations/${station.id}`),
    getAllListings: (fuelType = 'D50') =>
      client.getBody(`/stations?fuelType=${fuelType}&bbox=16,-35,33,-22`),
    getCurrentPrice: async (station) => {
      const { listings } = await client.getAllListings();
      return listings.find((listing) => listing.station.id === station.id).price;
    },
  };
  return client;
}

export function expectRefusal(reply, status, code, details = {}) {
  expect({ status: reply.status, ...reply.body }).toMatchObject({
    status,
    error: { code, ...details },
  });
}

/** Expects a `bad_request` whose message starts with `inputName`. */
export function expectBadRequest(reply, inputName) {
  expectRefusal(reply, 400, 'bad_request', { message: expect.stringMatching(`^${inputName}: `) });
}
