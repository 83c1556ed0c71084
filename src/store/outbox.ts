import type { Station } from '../../domain/contract';
import type { Write } from '../outbox/write';
import type { StoreDefinition } from './persisted-store';

/** A queued station that the server found to duplicate `existing`. */
export type StationMerge = { queued: Station; existing: Station };

export type OutboxState = {
  /** Oldest first. */
  writes: Write[];
  /** Kept until the driver dismisses the notice. */
  merges: StationMerge[];
};

/** Returns the existing station that the queued station with `stationId` was merged into. */
export function findMergeTarget(
  merges: readonly StationMerge[],
  stationId: string | undefined,
): Station | undefined {
  return merges.find(({ queued }) => queued.id === stationId)?.existing;
}

export const OUTBOX_STORE: StoreDefinition<OutboxState> = {
  name: 'outbox',
  version: 1,
  initialState: { writes: [], merges: [] },
};
