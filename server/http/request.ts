import type { NextFunction, Request, Response } from 'express';

import { DEVICE_ID_HEADER, idSchema } from '../../domain/contract';
import { parseInput } from '../parse-input';
import { RefusalError } from '../refusal-error';

export function parseIdParameter(request: Request): string {
  return parseInput(idSchema, request.params.id, 'id');
}

/** Middleware that validates the optional device ID header for `getDeviceId`. */
export function parseDeviceId(request: Request, response: Response, next: NextFunction): void {
  const header = request.get(DEVICE_ID_HEADER);
  response.locals.deviceId =
    header === undefined ? null : parseInput(idSchema, header, DEVICE_ID_HEADER);
  next();
}

export function getDeviceId(response: Response): string | null {
  return response.locals.deviceId as string | null;
}

export function requireDeviceId(response: Response): string {
  const deviceId = getDeviceId(response);
  if (deviceId === null) {
    throw new RefusalError('bad_request', `${DEVICE_ID_HEADER}: the header is required`);
  }
  return deviceId;
}
