import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Lets a bundle outside the project resolve better-sqlite3. */
export const NODE_PATH = path.join(__dirname, '..', 'node_modules');

export type ServerProcess = {
  child: ChildProcess;
  port: number;
  /** Returns what the process has written to stdout and stderr. */
  getOutput(): string;
  /** Resolves with the exit code, which is null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/**
 * Runs a server bundle on a free loopback port, with `variables` as its whole environment.
 * Resolves when it logs its port, and rejects with its output if it exits first.
 */
export async function startServerProcess(
  bundleFile: string,
  variables: Record<string, string>,
  execArgv: string[] = [],
): Promise<ServerProcess> {
  const env: Record<string, string | undefined> = {
    NODE_PATH,
    HOST: '127.0.0.1',
    PORT: '0',
    ...variables,
  };
  // Expo's types declare variables that the server does not read.
  const child = fork(bundleFile, { env: env as NodeJS.ProcessEnv, execArgv, silent: true });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  let output = '';
  const port = await new Promise<number>((resolve, reject) => {
    const appendOutput = (text: string): void => {
      output += text;
      const match = /"port":(\d+)\D/.exec(output);
      if (match) resolve(Number(match[1]));
    };
    child.stdout?.setEncoding('utf8').on('data', appendOutput);
    child.stderr?.setEncoding('utf8').on('data', appendOutput);
    exitCode.then((code) => reject(new Error(`exit code ${code}: ${output}`)), reject);
  });

  return {
    child,
    port,
    getOutput: () => output,
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exitCode;
    },
  };
}
