// The production entry point, bundled to dist/server/main.js.
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';

import { destination, type Logger, pino, stdTimeFunctions } from 'pino';

import { createApp } from './app';
import { openDatabase } from './db/database';
import { startListening, stopListening } from './http/listener';
import { applySetting, parseSettings, type Settings } from './settings';
import { systemClock } from './system-clock';
import towns from './towns/data/towns.json';

const WEB_DIRECTORY = path.join(__dirname, '..', 'web');
/** Below the 10 s that container runtimes allow between SIGTERM and SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8000;
/** Above the 60 s idle timeout of common proxies, so that the proxy closes a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const MAX_UNWRITTEN_LOG_BYTES = 10_000_000;

function createLogger(): Logger {
  const stdout = destination({ sync: true, maxLength: MAX_UNWRITTEN_LOG_BYTES });
  // A full disk must not stop the server. Unwritten lines are buffered and retried with the next.
  stdout.on('error', () => undefined);
  return pino({ timestamp: stdTimeFunctions.isoTime }, stdout);
}

function createListener(tlsFiles: Settings['tlsFiles']): http.Server {
  const options = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  if (!tlsFiles) return http.createServer(options);
  return https.createServer({
    ...options,
    cert: readFileSync(tlsFiles.certFile),
    key: readFileSync(tlsFiles.keyFile),
  });
}

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function runServer(logger: Logger): Promise<void> {
  const { port, host, databasePath, tlsFiles, ...appSettings } = parseSettings(process.env);
  const server = await applySetting('TLS_CERT_FILE, TLS_KEY_FILE', () => createListener(tlsFiles));
  const database = await applySetting('DATABASE_PATH', () => openDatabase(databasePath));
  const context = { database, clock: systemClock, towns };
  server.on(
    'request',
    createApp({ ...context, ...appSettings, logger, webDirectory: WEB_DIRECTORY }),
  );

  const shutdownSignal = waitForShutdownSignal();
  const bound = await applySetting('HOST, PORT', () => startListening(server, port, host));
  logger.info({ port: bound.port, protocol: tlsFiles ? 'https' : 'http' }, 'listening');

  logger.info({ signal: await shutdownSignal }, 'stopping');
  await stopListening(server, SHUTDOWN_TIMEOUT_MS);
  database.close();
  logger.info('stopped');
}

runServer(createLogger()).then(
  // A connection that outlasts the shutdown timeout would keep the process alive.
  () => process.exit(0),
  (error: Error) => {
    console.error(`Cannot start the server. ${error.message}`);
    process.exit(1);
  },
);
