import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PLATFORMS = ['android', 'ios', 'web'];
const COLD_EXPORT_TIMEOUT_MS = 900_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'gooivol-export-'));

function listBundledSources(platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
}

beforeAll(async () => {
  // The Hermes compiler has no build for Linux on Arm, so the bundles stay JavaScript.
  const options = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...options],
    {
      env: {
        PATH: process.env.PATH,
        TMPDIR: process.env.TMPDIR,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}, COLD_EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test.each(PLATFORMS)(
  'the %s bundle holds the app, and nothing from dev/ or server/',
  (platform) => {
    const directories = listBundledSources(platform).map((source) => source.split('/')[1]);
    expect(directories).toEqual(expect.arrayContaining(['app', 'src', 'domain']));
    expect(directories.filter((name) => ['dev', 'server', 'test'].includes(name))).toEqual([]);
  },
);

test.each(['android', 'ios'])(
  "the %s bundle does not hold the browser's map library",
  (platform) => {
    expect(
      listBundledSources(platform).filter((source) => source.includes('/maplibre-gl/')),
    ).toEqual([]);
  },
);
