import type { Fix } from '../../domain/fix';

export type LocationFailure = 'denied' | 'disabled' | 'timedOut' | 'abroad';

export type LocationResult =
  | { status: 'current'; fix: Fix }
  /** No new fix arrived within the timeout. */
  | { status: 'lastKnown'; fix: Fix }
  | { status: LocationFailure };

export type LocationService = {
  /** Asks for permission if needed, then for a fix. Never rejects. */
  requestFix(): Promise<LocationResult>;
};
