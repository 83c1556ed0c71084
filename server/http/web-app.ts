import path from 'node:path';

import { type ErrorRequestHandler, type Response, Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Expo puts a content hash in the name of every file under these directories. */
const HASHED_ASSET_PATH = /^\/(_expo|assets)\//;

function setFileHeaders(response: Response, file: string): void {
  // express-static-gzip sets the type "false" for an unregistered extension, such as .pbf.
  response.type(path.extname(file.replace(/\.(br|gz)$/, '')));
  const isImmutable = HASHED_ASSET_PATH.test(response.req.path);
  response.setHeader(
    'Cache-Control',
    isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

function isPagePath(urlPath: string): boolean {
  return !HASHED_ASSET_PATH.test(urlPath) && path.posix.extname(urlPath) === '';
}

/** Answers a failed precondition (412) or an unsatisfiable range (416) with its own status. */
const sendFileErrorStatus: ErrorRequestHandler = (
  error: { status?: number },
  _request,
  response,
  next,
) => {
  // Set for the precompressed file, which is not being sent.
  response.removeHeader('Content-Encoding');
  if (error.status === undefined || error.status >= 500) return next(error);
  response.status(error.status).setHeader('Cache-Control', 'no-store').end();
};

/** Serves the web export in `webDirectory`, with its precompressed files where they exist. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  router.use((request, _response, next) => {
    // The app routes in the browser, so every page is the same document.
    if (isPagePath(request.path)) request.url = '/index.html';
    next();
  });
  router.use(
    expressStaticGzip(path.resolve(webDirectory), {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: {
        redirect: false,
        setHeaders: (response, file) => setFileHeaders(response as Response, file),
      },
    }),
  );
  router.use(sendFileErrorStatus);
  return router;
}
