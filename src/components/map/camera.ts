import type { BoundingBox, Coordinates } from '../../../domain/geo';

/** The space, in pixels, between a target's bounds and the edges of the map. */
type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;

export type CameraTarget =
  { bounds: BoundingBox; padding: Padding } | { centre: Coordinates; zoom: number };

export const NO_PADDING: Padding = { top: 0, right: 0, bottom: 0, left: 0 };
export const COUNTRY_BOUNDS: BoundingBox = { west: 16.3, south: -35, east: 33, north: -22 };

/** The whole country fits a 320 px screen at this zoom level. */
export const MIN_ZOOM = 3.5;
export const MAX_ZOOM = 18;
export const CAMERA_DURATION_MS = 300;
