import type { NextFunction, Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';

import { RefusalError } from '../refusal-error';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  objectSrc: ["'none'"],
  // react-native-web and expo-font insert <style> elements.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // maplibre-gl starts its worker from a blob, and decodes images from blob and data URLs.
  workerSrc: ["'self'", 'blob:'],
  imgSrc: ["'self'", 'blob:', 'data:'],
};

/** Sets HSTS, the content security policy and Helmet's other default headers. */
export function createSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
  });
}

export function requireHttps(request: Request, _response: Response, next: NextFunction): void {
  if (!request.secure) throw new RefusalError('https_required', 'Use HTTPS to reach Gooivol');
  next();
}
