import path from 'node:path';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { createSeeder, type Seeder } from '../../dev/seeder';
import { startTestServer, type TestServer, type TestServerOptions } from '../../dev/test-server';
import { TEST_TOWNS } from '../../dev/test-towns';

const WEB_DIRECTORY = process.env.E2E_WEB_DIRECTORY ?? path.join(__dirname, '../../dist/web');

type Fixtures = {
  serverOptions: TestServerOptions;
  /** A new server for each test, with a frozen clock, serving the production web build. */
  server: TestServer;
  seeder: Seeder;
  /** A page in a second browser context, which has its own device ID. */
  deviceB: Page;
};

/** Collects uncaught errors, and requests to any origin other than the server's. */
function collectViolations(context: BrowserContext, origin: string) {
  const violations: string[] = [];
  context.on('weberror', (webError) => violations.push(String(webError.error().stack)));
  context.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(origin)) violations.push(url);
  });
  return violations;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ webDirectory: WEB_DIRECTORY, ...serverOptions });
    await provide(server);
    await server.close();
  },

  seeder: ({ server, serverOptions }, provide) =>
    provide(createSeeder({ ...server, towns: serverOptions.towns ?? TEST_TOWNS })),

  baseURL: ({ server }, provide) => provide(server.origin),

  context: async ({ context, server }, provide) => {
    const violations = collectViolations(context, server.origin);
    await provide(context);
    expect(violations).toEqual([]);
  },

  deviceB: async ({ browser, server }, provide) => {
    const context = await browser.newContext();
    const violations = collectViolations(context, server.origin);
    await provide(await context.newPage());
    await context.close();
    expect(violations).toEqual([]);
  },
});

export { expect };
