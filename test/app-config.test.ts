import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { COLORS } from '../src/theme/colors';

const REPOSITORY_ROOT = path.dirname(__dirname);

// Introspection applies the config plugins, as a native build does, without any phone SDK.
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

describe('Android', () => {
  test('requests only location, network and vibration', () => {
    const permissions = manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('keeps the device ID out of cloud backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('opens gooivol:// links', () => {
    const schemes = manifest.application[0].activity[0]['intent-filter']
      .flatMap((intentFilter) => intentFilter.data ?? [])
      .map((element) => element.$['android:scheme']);

    expect(schemes).toContain('gooivol');
  });
});

describe('iOS', () => {
  test('requests only location while in use', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      // expo-dev-launcher adds this key, and a build phase that strips it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('refuses plain HTTP beyond the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('opens gooivol:// links', () => {
    const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toContain('gooivol');
  });
});

test('both platforms have the store identifier', () => {
  expect(config.android.package).toBe('za.co.gooivol.app');
  expect(config.ios.bundleIdentifier).toBe('za.co.gooivol.app');
});

test.each([
  ['light', android.colors],
  ['dark', android.colorsNight],
])('the %s splash has the page colour of its theme', (themeName, colorResources) => {
  expect(colorResources.resources.color).toContainEqual({
    $: { name: 'splashscreen_background' },
    _: COLORS[themeName].page,
  });
});

const imagePaths = new Set(JSON.stringify(config).match(/\.\/assets\/[^"]+/g));

test.each([...imagePaths])('%s exists', (imagePath) => {
  expect(existsSync(path.join(REPOSITORY_ROOT, imagePath))).toBe(true);
});
