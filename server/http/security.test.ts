import { expectRefusal } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

test('sends HSTS', async () => {
  const { client } = await setUpServer();
  const { headers } = await client.get('/config');
  expect(headers.get('Strict-Transport-Security')).toMatch(/^max-age=31536000/);
});

test('sends a content security policy with no other host and no unsafe script', async () => {
  const { client } = await setUpServer();
  const policy = (await client.get('/config')).headers.get('Content-Security-Policy');
  expect(policy).toContain("default-src 'self';");
  expect(policy).not.toMatch(/script-src|unsafe-eval|https?:|\*/);
});

test.each(['/town?lat=-26&lng=28', '/town?lat=-26'])(
  'forbids caching the reply to %s',
  async (path) => {
    const { client } = await setUpServer();
    expect((await client.get(path)).headers.get('Cache-Control')).toBe('no-store');
  },
);

describe('behind a proxy', () => {
  let createClient, origin;
  beforeEach(async () => {
    ({ createClient, origin } = await setUpServer({ trustedProxyCount: 1 }));
  });

  test('accepts a request that reached the proxy over HTTPS', async () => {
    const client = createClient({ headers: { 'X-Forwarded-Proto': 'https' } });
    expect((await client.get('/config')).status).toBe(200);
  });

  test.each([{}, { 'X-Forwarded-Proto': 'http' }])('refuses the headers %j', async (headers) => {
    expectRefusal(await createClient({ headers }).get('/config'), 403, 'https_required');
  });

  test('refuses a page over plain HTTP', async () => {
    expect((await fetch(`${origin}/`)).status).toBe(403);
  });

  test('answers /health over plain HTTP', async () => {
    expect(await createClient().getBody('/health')).toEqual({ now: '2027-01-09T10:00:00.000Z' });
  });
});
