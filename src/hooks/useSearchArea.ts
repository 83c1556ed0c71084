import { useMemo } from 'react';

import type { CircleArea } from '../../domain/area';
import type { Coordinates } from '../../domain/geo';
import { useStoreValue } from './useStoreValue';

/** Returns the point that distances are measured from: the chosen town, or else the last fix. */
export function useSearchOrigin(): Coordinates | null {
  const centre = useStoreValue('settings', 'centre');
  const lastFix = useStoreValue('position', 'lastFix');
  return centre ?? lastFix;
}

export function useCircleArea(centre: Coordinates | null, radiusKm: number): CircleArea | null {
  return useMemo(
    () => centre && { kind: 'circle', lat: centre.lat, lng: centre.lng, radiusKm },
    [centre, radiusKm],
  );
}

export function useSearchCircle(): CircleArea | null {
  return useCircleArea(useSearchOrigin(), useStoreValue('settings', 'radiusKm'));
}
