// Input and output paths of the generators. docs/data.md lists what SOURCE_DIRECTORY must contain.
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function resolveRepositoryPath(relativePath: string): string {
  return path.join(__dirname, '../..', relativePath);
}

/** Resolves `relativePath` against SOURCE_DIRECTORY, the generator's command-line argument. */
export function resolveSourcePath(relativePath: string): string {
  const sourceDirectory = process.argv[2];
  if (!sourceDirectory) throw new Error('Missing argument SOURCE_DIRECTORY: see docs/data.md');
  return path.resolve(sourceDirectory, relativePath);
}

/** Resolves `packagePath`, a package name with an optional subpath, in SOURCE_DIRECTORY. */
export function resolvePackagePath(packagePath: string): string {
  return resolveSourcePath(path.join('node_modules', packagePath));
}

export function readPackageJson<Content>(packagePath: string): Content {
  return JSON.parse(readFileSync(resolvePackagePath(packagePath), 'utf8')) as Content;
}

/** Resolves `relativePath` against the repository root, and creates its parent directory. */
export function prepareOutputPath(relativePath: string): string {
  const outputPath = resolveRepositoryPath(relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  return outputPath;
}

/** Calls `task` with a new empty directory, and deletes the directory afterwards. */
export function runInTemporaryDirectory(task: (directory: string) => void): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'gooivol-assets-'));
  try {
    task(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
