import { expectRefusal } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

const addressLimits = { readsPerMinute: 2, writesPerMinute: 1 };

/** Sends one read with each X-Forwarded-For value, and returns the statuses. */
async function sendForwardedReads(trustedProxyCount, forwardedForValues) {
  const { createClient } = await setUpServer({ addressLimits, trustedProxyCount });
  const statuses = [];
  for (const forwardedFor of forwardedForValues) {
    const headers = { 'X-Forwarded-For': forwardedFor, 'X-Forwarded-Proto': 'https' };
    statuses.push((await createClient({ headers }).get('/config')).status);
  }
  return statuses;
}

test('refuses writes past the limit as busy, whatever the device ID', async () => {
  const { createClient } = await setUpServer({ addressLimits });
  await createClient().addStation();
  const reply = await createClient().postStation();
  expectRefusal(reply, 503, 'busy');
  expect(Number(reply.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect(Number(reply.headers.get('Retry-After'))).toBeLessThanOrEqual(60);
});

test('counts reads and writes separately', async () => {
  const { client } = await setUpServer({ addressLimits });
  await Promise.all([1, 2, 3].map(() => client.get('/config')));
  expect((await client.postStation()).status).toBe(201);
});

test('does not limit /health', async () => {
  const { client } = await setUpServer({ addressLimits });
  const replies = await Promise.all([1, 2, 3].map(() => client.get('/health')));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('ignores X-Forwarded-For without a proxy', async () => {
  expect(await sendForwardedReads(0, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([
    200, 200, 503,
  ]);
});

test('limits each client behind a proxy separately', async () => {
  expect(await sendForwardedReads(1, ['192.0.2.1', '192.0.2.1', '192.0.2.2'])).toEqual([
    200, 200, 200,
  ]);
});

test("ignores the addresses that a client puts before the proxy's", async () => {
  const forgedValues = [1, 2, 3].map((host) => `198.51.100.${host}, 192.0.2.1`);
  expect(await sendForwardedReads(1, forgedValues)).toEqual([200, 200, 503]);
});

test('counts the IPv6 addresses of one subnet together', async () => {
  expect(await sendForwardedReads(1, ['2001:db8::1', '2001:db8::2', '2001:db8::3'])).toEqual([
    200, 200, 503,
  ]);
});

test('counts IPv4-mapped addresses separately', async () => {
  const mappedAddresses = [1, 2, 3].map((host) => `::ffff:192.0.2.${host}`);
  expect(await sendForwardedReads(1, mappedAddresses)).toEqual([200, 200, 200]);
});
