import express, { type Express, Router } from 'express';
import type { Logger } from 'pino';

import { API_BASE_PATH } from '../domain/contract';
import type { ServerContext } from './context';
import { createWriteQueue } from './db/write-queue';
import { createDeviceRouter } from './devices/routes';
import { type AddressLimits, createAddressLimiter } from './http/address-limits';
import { createErrorHandler, refuseUnknownRoute } from './http/error-handler';
import { parseDeviceId } from './http/request';
import { createSecurityHeaders, requireHttps } from './http/security';
import { createWebAppRouter } from './http/web-app';
import { createReportRouter } from './reports/routes';
import { createStationRouter } from './stations/routes';
import { createConfigHandler, createHealthHandler } from './status/routes';
import { createTownRouter } from './towns/routes';

const MAX_BODY_SIZE = '16kb';

export type AppOptions = ServerContext & {
  logger: Logger;
  addressLimits: AddressLimits;
  /** The number of TLS-terminating proxies in front. Without any, the listener provides TLS. */
  trustedProxyCount?: number;
  /** The web export to serve at `/`. */
  webDirectory?: string;
};

function createApiRouter(options: AppOptions): Router {
  const enqueueWrite = createWriteQueue(options.database);
  const router = Router();
  router.use(createAddressLimiter(options.addressLimits));
  router.use(parseDeviceId);
  // Every body is parsed as JSON, so the size limit applies to any content type.
  router.use(express.json({ limit: MAX_BODY_SIZE, type: () => true }));
  router.use('/stations', createStationRouter(options, enqueueWrite));
  router.use('/reports', createReportRouter(options, enqueueWrite));
  router.use('/me', createDeviceRouter(options, enqueueWrite));
  router.get('/config', createConfigHandler(options));
  router.use(createTownRouter(options));
  return router;
}

export function createApp(options: AppOptions): Express {
  const { logger, trustedProxyCount, webDirectory } = options;
  const app = express();
  // Otherwise Express's fallback error handler puts stack traces in replies.
  app.set('env', 'production');
  app.use(createSecurityHeaders());
  // A load balancer probes this directly, so it precedes the HTTPS check and the address limits.
  app.get(`${API_BASE_PATH}/health`, createHealthHandler(options));
  if (trustedProxyCount) {
    app.set('trust proxy', trustedProxyCount);
    app.use(requireHttps);
  }
  app.use(API_BASE_PATH, createApiRouter(options));
  app.use('/api', refuseUnknownRoute);
  if (webDirectory) app.use(createWebAppRouter(webDirectory));
  app.use(refuseUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
