import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { precompressDirectory } from '../../scripts/build-web';
import { createTempPath, setUpServer } from '../../test/server/set-up';

const SCRIPT_PATH = '/_expo/static/js/web/index-0123abcd.js';
const FONT_PATH = '/assets/node_modules/@expo/vector-icons/Fonts/Icons.0123abcd.ttf';
const GLYPHS_PATH = '/assets/assets/map/0-255.0123abcd.pbf';
const TILES_PATH = '/assets/assets/map/tiles.0123abcd.pmtiles';

let origin, webDirectory;
beforeAll(async () => {
  // A dot directory above the export must not hide it.
  webDirectory = createTempPath('.releases/web');
  for (const urlPath of [
    '/index.html',
    '/favicon.ico',
    SCRIPT_PATH,
    FONT_PATH,
    GLYPHS_PATH,
    TILES_PATH,
  ]) {
    const file = path.join(webDirectory, urlPath);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, `content of ${urlPath}`);
  }
  await precompressDirectory(webDirectory);
});
beforeEach(async () => {
  ({ origin } = await setUpServer({ webDirectory }));
});

function fetchPath(urlPath, headers) {
  return fetch(origin + urlPath, { headers });
}

test.each(['/', '/map', '/station/123', '/report?stationId=1.2', '/no/such/page/'])(
  'serves index.html at %s',
  async (urlPath) => {
    const response = await fetchPath(urlPath);
    expect(response.headers.get('Content-Type')).toMatch(/^text\/html/);
    expect(await response.text()).toBe('content of /index.html');
  },
);

test.each([
  '/_expo/static/js/web/index-old.js',
  '/assets/missing',
  '/robots.txt',
  '/api/v2/stations',
  '/..%2f..%2fpackage.json',
])('answers 404 at %s', async (urlPath) => {
  expect((await fetchPath(urlPath)).status).toBe(404);
});

test.each([
  ['/', 'no-cache'],
  ['/favicon.ico', 'no-cache'],
  [SCRIPT_PATH, 'public, max-age=31536000, immutable'],
  [FONT_PATH, 'public, max-age=31536000, immutable'],
])('serves %s with Cache-Control: %s', async (urlPath, expectedValue) => {
  expect((await fetchPath(urlPath)).headers.get('Cache-Control')).toBe(expectedValue);
});

test('answers 304 for an unchanged page', async () => {
  const etag = (await fetchPath('/list')).headers.get('ETag');
  const response = await fetchPath('/list', {
    'If-None-Match': etag,
    'Cache-Control': 'max-age=0',
  });
  expect(response.status).toBe(304);
});

test.each([
  [SCRIPT_PATH, 'gzip, br', 'br'],
  [SCRIPT_PATH, 'gzip', 'gzip'],
  [SCRIPT_PATH, 'identity', null],
  [FONT_PATH, 'gzip, br', 'br'],
  [GLYPHS_PATH, 'gzip, br', 'br'],
  [TILES_PATH, 'gzip, br', null],
])('encodes %s for %j as %s', async (urlPath, acceptedEncodings, expectedEncoding) => {
  const response = await fetchPath(urlPath, { 'Accept-Encoding': acceptedEncodings });
  expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
  expect(await response.text()).toBe(`content of ${urlPath}`);
});

test('gives a compressed file of an unregistered type a valid Content-Type', async () => {
  expect((await fetchPath(GLYPHS_PATH)).headers.get('Content-Type')).toBe(
    'application/octet-stream',
  );
});

test('serves a byte range of the map tiles', async () => {
  const response = await fetchPath(TILES_PATH, { Range: 'bytes=0-6' });
  expect([response.status, await response.text()]).toEqual([206, 'content']);
});

test('answers 416 for a range past the end', async () => {
  expect((await fetchPath(TILES_PATH, { Range: 'bytes=9000-' })).status).toBe(416);
});
