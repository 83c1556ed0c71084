import { useMemo } from 'react';

import type { AssessmentContext } from '../../domain/assessment';
import type { Station } from '../../domain/contract';
import type { FuelType } from '../../domain/fuel';
import {
  selectCachedStations,
  selectNationalMedians,
  type CacheContents,
} from '../cache/select-station';
import { useNowMs } from './useNowMs';
import { useStoreValue } from './useStoreValue';

export function useCacheContents(): CacheContents {
  const areas = useStoreValue('areaCache', 'entries');
  const details = useStoreValue('reportCache', 'details');
  const ownReports = useStoreValue('reportCache', 'ownReports');
  return useMemo(() => ({ areas, details, ownReports }), [areas, details, ownReports]);
}

/** Returns every station that is cached or queued, by ID. */
export function useKnownStations(): Map<string, Station> {
  const cache = useCacheContents();
  const writes = useStoreValue('outbox', 'writes');
  return useMemo(() => {
    const queued = writes.flatMap((write) => (write.kind === 'erase' ? [] : write.station));
    // Reversed, because a Map keeps the last value of a repeated key.
    const stations = [...selectCachedStations(cache), ...queued].reverse();
    return new Map(stations.map((station) => [station.id, station]));
  }, [cache, writes]);
}

export function useAssessmentContext(fuelType: FuelType): AssessmentContext {
  const nowMs = useNowMs();
  const nationalMedianCents = selectNationalMedians(useCacheContents(), nowMs)?.[fuelType] ?? null;
  return useMemo(() => ({ nowMs, nationalMedianCents }), [nowMs, nationalMedianCents]);
}
