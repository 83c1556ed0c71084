import type { RequestHandler } from 'express';
import { type AugmentedRequest, rateLimit } from 'express-rate-limit';

import { MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/time';
import { createBusyError } from '../refusal-error';

export type AddressLimits = { readsPerMinute: number; writesPerMinute: number };

export const DEFAULT_ADDRESS_LIMITS: AddressLimits = { readsPerMinute: 1200, writesPerMinute: 60 };

const READ_METHODS = new Set(['GET', 'HEAD', 'OPTIONS']);

function createLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MS_PER_MINUTE,
    limit: requestsPerMinute,
    legacyHeaders: false,
    // These checks print client addresses, and a client can trigger them with a forged header.
    validate: false,
    handler: (request, _response, next) => {
      const resetTime = (request as AugmentedRequest).rateLimit?.resetTime;
      const waitMs = resetTime ? resetTime.getTime() - Date.now() : MS_PER_MINUTE;
      next(createBusyError(Math.max(1, Math.ceil(waitMs / MS_PER_SECOND))));
    },
  });
}

/** Limits requests by `request.ip`, as a backstop against a client that invents device IDs. */
export function createAddressLimiter(limits: AddressLimits): RequestHandler {
  const limitReads = createLimiter(limits.readsPerMinute);
  const limitWrites = createLimiter(limits.writesPerMinute);
  return (request, response, next) => {
    const limitRequests = READ_METHODS.has(request.method) ? limitReads : limitWrites;
    return limitRequests(request, response, next);
  };
}
