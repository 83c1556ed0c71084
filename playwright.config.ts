import { defineConfig } from '@playwright/test';

import { JOHANNESBURG } from './dev/coordinates';
import { findChromium } from './scripts/find-chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-ZA',
    timezoneId: 'Africa/Johannesburg',
    permissions: ['geolocation'],
    geolocation: { latitude: JOHANNESBURG.lat, longitude: JOHANNESBURG.lng, accuracy: 10 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'chromium', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
});
