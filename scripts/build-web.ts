import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

/** Excludes .pmtiles: the map reads it with Range requests, which address the unencoded bytes. */
const COMPRESSIBLE_FILE = /\.(css|html|ico|js|json|otf|pbf|svg|ttf)$/;

export function exportWebApp(outputDirectory: string): void {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
}

async function precompressFile(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await compressBrotli(content));
  await writeFile(
    `${file}.gz`,
    await compressGzip(content, { level: zlib.constants.Z_BEST_COMPRESSION }),
  );
}

/** Writes a .br and a .gz file beside each compressible file under `directory`. */
export async function precompressDirectory(directory: string): Promise<void> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  await Promise.all(
    entries
      .filter((entry) => entry.isFile() && COMPRESSIBLE_FILE.test(entry.name))
      .map((entry) => precompressFile(path.join(entry.parentPath, entry.name))),
  );
}
