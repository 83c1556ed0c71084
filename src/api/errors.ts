import type { Refusal } from '../../domain/refusal';

/** The server rejected the request and stored nothing. Repeating it would not help. */
export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(`The server refused the request with code ${refusal.code}`);
    this.refusal = refusal;
  }
}

/** A timeout, network failure, 5xx or unreadable reply. A write may have been stored regardless. */
export class UnreachableError extends Error {}
