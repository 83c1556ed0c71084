import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { type Refusal, STATUS_BY_REFUSAL_CODE } from '../../domain/refusal';
import { createBusyError, RefusalError } from '../refusal-error';
import { sendJson } from './reply';

/** The database is locked, full or unwritable, so the same request can succeed later. */
const TRANSIENT_SQLITE_CODE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN|NOMEM|PROTOCOL)/;

/** SQLite sets `code`; Express and its middleware set `status`. */
type ThrownError = Error & { code?: string; status?: number };

function toRefusalError(error: ThrownError): RefusalError {
  if (error instanceof RefusalError) return error;
  if (TRANSIENT_SQLITE_CODE.test(error.code ?? '')) return createBusyError();
  if (error.status === 413) return new RefusalError('too_large', 'That is too much data to send');
  if (error.status !== undefined && error.status < 500) {
    const message =
      error.name === 'URIError' ? 'path: invalid percent-encoding' : 'body: expected UTF-8 JSON';
    return new RefusalError('bad_request', message);
  }
  return new RefusalError('internal_error', 'Something went wrong on our side. Try again later.');
}

export function refuseUnknownRoute(): never {
  throw new RefusalError('not_found', 'There is nothing at this address');
}

/** Answers every error in the contract's shape, and logs those that are not the client's fault. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: ThrownError, request, response, next) => {
    if (response.headersSent) return next(error);

    const { code, message, details } = toRefusalError(error);
    const status = STATUS_BY_REFUSAL_CODE[code];
    if (status >= 500 && !(error instanceof RefusalError)) {
      // The stack identifies the call. The URL, headers and address would identify the driver.
      logger.error({ err: error, method: request.method, status }, 'request failed');
    }
    if (details.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', details.retryAfterSeconds);
    }
    const refusal: Refusal = { code, message, ...details };
    sendJson(response.status(status), Buffer.from(JSON.stringify({ error: refusal })));
  };
}
