import type { Fix } from '../../domain/fix';
import type { BoundingBox } from '../../domain/geo';
import type { LocationResult } from '../services/location';
import type { StoreDefinition } from './persisted-store';

export type PositionState = {
  /** The outcome of the latest "near me" search since the app started. */
  status: 'idle' | 'locating' | LocationResult['status'];
  lastFix: Fix | null;
  /** The box of the map's "Search this area", which Map and List then show. */
  searchedBox: BoundingBox | null;
};

export const POSITION_STORE: StoreDefinition<PositionState> = {
  name: 'position',
  version: 1,
  initialState: { status: 'idle', lastFix: null, searchedBox: null },
  partialize: ({ lastFix }) => ({ lastFix }),
};
