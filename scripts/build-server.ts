import path from 'node:path';

import { build } from 'esbuild';

const SERVER_ENTRY_FILE = path.join(__dirname, '..', 'server', 'main.ts');

/** Bundles the server into `outputFile`. Running it needs better-sqlite3, a native addon. */
export async function buildServer(
  outputFile: string,
  entryFile = SERVER_ENTRY_FILE,
): Promise<void> {
  await build({
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['better-sqlite3'],
  });
}
