import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Report, Station } from '../../domain/contract';
import type { FuelType } from '../../domain/fuel';
import { applyWriteToReports } from '../cache/apply-write';
import { createStationQuery } from '../cache/queries';
import { selectStationReports, type CachedReports } from '../cache/select-station';
import { concernsStation } from '../outbox/write';
import { useRuntime } from '../runtime/RuntimeProvider';
import { findMergeTarget } from '../store/outbox';
import { useCacheContents, useKnownStations } from './useCache';
import { useLoadState, type LoadState } from './useLoadState';
import { useStoreValue } from './useStoreValue';
import { usePendingWrites } from './useWrites';

export type StationDetail = CachedReports & {
  station: Station | undefined;
  /** True while the station itself is in the outbox. */
  isQueued: boolean;
  loadState: LoadState;
  reload(): Promise<unknown>;
};

/** Loads a station's current prices and its history for `fuelType`, cache first. */
export function useStationDetail(
  requestedId: string | undefined,
  fuelType: FuelType,
): StationDetail {
  const runtime = useRuntime();
  const mergeTarget = findMergeTarget(useStoreValue('outbox', 'merges'), requestedId);
  const stationId = mergeTarget?.id ?? requestedId ?? '';
  const isQueued = useStoreValue('outbox', 'writes').some(
    (write) => write.kind === 'station' && write.station.id === stationId,
  );
  const isOnServer = stationId !== '' && !isQueued;
  const query = useQuery({
    ...createStationQuery(runtime, stationId, fuelType),
    enabled: isOnServer,
  });

  const cache = useCacheContents();
  const pendingWrites = usePendingWrites();
  const cached = useMemo(() => selectStationReports(cache, stationId), [cache, stationId]);
  const reports = pendingWrites
    .filter((write) => concernsStation(write, stationId))
    .reduce<Report[]>(applyWriteToReports, cached.reports);

  return {
    station: useKnownStations().get(stationId) ?? mergeTarget,
    reports,
    fetchedAtMs: cached.fetchedAtMs,
    isQueued,
    loadState: useLoadState(query),
    reload: () => (isOnServer ? query.refetch() : runtime.outbox.flush()),
  };
}
