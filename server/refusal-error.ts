import type { Refusal, RefusalCode } from '../domain/refusal';

type RefusalDetails = Omit<Refusal, 'code' | 'message'>;

const BUSY_RETRY_AFTER_SECONDS = 5;

/** A refusal of the contract. Its `message` is shown to the driver. */
export class RefusalError extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function createNotFoundError(resource: 'station' | 'report'): RefusalError {
  return new RefusalError('not_found', `We can't find that ${resource}. It may have been removed.`);
}

export function createIdTakenError(): RefusalError {
  return new RefusalError('id_taken', "We couldn't save this. Please enter it again.");
}

export function createBusyError(retryAfterSeconds = BUSY_RETRY_AFTER_SECONDS): RefusalError {
  return new RefusalError('busy', 'Gooivol is busy. Try again in a moment.', { retryAfterSeconds });
}
