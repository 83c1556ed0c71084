// `npm run build`: the server and the web app, for `npm start`.
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { buildServer } from './build-server';
import { exportWebApp, precompressDirectory } from './build-web';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'dist');

async function buildRelease(): Promise<void> {
  const webDirectory = path.join(OUTPUT_DIRECTORY, 'web');
  await rm(webDirectory, { recursive: true, force: true });
  await buildServer(path.join(OUTPUT_DIRECTORY, 'server', 'main.js'));
  exportWebApp(webDirectory);
  await precompressDirectory(webDirectory);
}

buildRelease().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
