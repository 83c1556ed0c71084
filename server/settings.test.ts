import { parseSettings } from './settings';

const TLS_VARIABLES = { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' };

test('has defaults for everything but HTTPS', () => {
  expect(parseSettings(TLS_VARIABLES)).toEqual({
    port: 3000,
    host: undefined,
    databasePath: 'gooivol.sqlite',
    tlsFiles: { certFile: 'cert.pem', keyFile: 'key.pem' },
    trustedProxyCount: 0,
    priceRange: { priceMinCents: 1000, priceMaxCents: 4000 },
    addressLimits: { readsPerMinute: 1200, writesPerMinute: 60 },
  });
});

test('listens on loopback by default behind a proxy', () => {
  expect(parseSettings({ TRUST_PROXY: '1' }).host).toBe('127.0.0.1');
});

test.each([
  [{}, /TLS_CERT_FILE.*TRUST_PROXY/],
  [{ TRUST_PROXY: '0' }, /TLS_CERT_FILE.*TRUST_PROXY/],
  [{ TLS_CERT_FILE: 'cert.pem' }, /^TLS_KEY_FILE: /],
  [{ TLS_KEY_FILE: 'key.pem', TRUST_PROXY: '1' }, /^TLS_CERT_FILE: /],
])('refuses the incomplete HTTPS settings %j', (variables, expectedMessage) => {
  expect(() => parseSettings(variables)).toThrow(expectedMessage);
});

test.each([
  ['PORT', 'https'],
  ['PORT', '65536'],
  ['PORT', ''],
  ['DATABASE_PATH', ''],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '-1'],
  ['PRICE_MIN_CENTS', '4001'],
  ['PRICE_MAX_CENTS', '45.50'],
  ['ADDRESS_READS_PER_MINUTE', '0'],
  ['ADDRESS_WRITES_PER_MINUTE', 'many'],
])('names the variable in %s=%s', (name, value) => {
  expect(() => parseSettings({ ...TLS_VARIABLES, [name]: value })).toThrow(`${name}: `);
});
