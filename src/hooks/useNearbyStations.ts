import { useMemo } from 'react';

import { containsPoint } from '../../domain/area';
import type { Station } from '../../domain/contract';
import type { Coordinates } from '../../domain/geo';
import { sortStationsByDistance } from '../../domain/station-search';
import { useAreaQuery } from './useAreaQuery';
import { useKnownStations } from './useCache';
import { useCircleArea } from './useSearchArea';
import { useStoreValue } from './useStoreValue';

/** Small, so that the reply arrives quickly on a forecourt's signal. */
const LOADED_RADIUS_KM = 10;
/** Stations that are already cached are offered from farther away. */
const OFFERED_RADIUS_KM = 200;

export type NearbyStations = {
  /** Nearest first. */
  stations: Station[];
  /** True while the first reply is awaited for an origin that no cached area contains. */
  isLoading: boolean;
};

export function useNearbyStations(origin: Coordinates | null): NearbyStations {
  const query = useAreaQuery(useCircleArea(origin, LOADED_RADIUS_KM));
  const offeredArea = useCircleArea(origin, OFFERED_RADIUS_KM);
  const knownStations = useKnownStations();
  const stations = useMemo(() => {
    if (!offeredArea) return [];
    const nearby = [...knownStations.values()].filter((station) =>
      containsPoint(offeredArea, station),
    );
    return sortStationsByDistance(nearby, offeredArea);
  }, [knownStations, offeredArea]);
  const isOriginCached = useStoreValue('areaCache', 'entries').some(
    ({ area, truncated }) => origin !== null && !truncated && containsPoint(area, origin),
  );
  const isFirstRequest = query.isLoading && query.errorUpdateCount === 0;
  return { stations, isLoading: isFirstRequest && !isOriginCached };
}
