// Reads. React Query decides when to fetch; each reply goes into the persisted cache, which is
// what screens render from.
import type {
  InfiniteData,
  UndefinedInitialDataInfiniteOptions,
  UseQueryOptions,
} from '@tanstack/react-query';

import { roundAreaOutwards, type Area } from '../../domain/area';
import type { FuelType } from '../../domain/fuel';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time';
import type { ApiClient } from '../api/client';
import { RefusalError } from '../api/errors';
import { addCachedArea, coversArea } from '../store/area-cache';
import type { Stores } from '../store/stores';
import { cacheStationDetail, evictStation } from './update-cache';

/** Mobile data is expensive, so a younger area is reloaded only when the driver asks. */
const AREA_STALE_TIME_MS = 5 * MS_PER_MINUTE;

/** The key prefix of the queries whose replies a write can make outdated. */
export const PRICE_DATA_KEY = 'priceData';

export type QueryContext = { api: ApiClient; stores: Stores };

export type AreaSummary = { listingCount: number; truncated: boolean };

export function createAreaQuery(
  { api, stores }: QueryContext,
  fuelType: FuelType,
  exactArea: Area,
): UseQueryOptions<AreaSummary> {
  const area = roundAreaOutwards(exactArea);
  const cached = stores.areaCache
    .getState()
    .entries.find((entry) => coversArea(entry, fuelType, exactArea));
  return {
    queryKey: [PRICE_DATA_KEY, 'area', fuelType, area],
    queryFn: async ({ signal }) => {
      const { now, ...reply } = await api.getListings(fuelType, area, signal);
      const entry = { fuelType, area, ...reply, fetchedAtMs: Date.parse(now) };
      stores.areaCache.setState((state) => addCachedArea(state, entry));
      return { listingCount: reply.listings.length, truncated: reply.truncated };
    },
    staleTime: AREA_STALE_TIME_MS,
    // A recent larger area makes the request unnecessary.
    ...(cached && {
      initialData: { listingCount: cached.listings.length, truncated: false },
      initialDataUpdatedAt: cached.fetchedAtMs - stores.serverConfig.getState().clockOffsetMs,
    }),
  };
}

export function createStationQuery(
  { api, stores }: QueryContext,
  stationId: string,
  fuelType: FuelType,
): UseQueryOptions<'found' | 'missing'> {
  return {
    queryKey: [PRICE_DATA_KEY, 'station', stationId, fuelType],
    queryFn: async ({ signal }) => {
      try {
        const { now, ...reply } = await api.getStation(stationId, fuelType, signal);
        cacheStationDetail(stores, { fuelType, ...reply, fetchedAtMs: Date.parse(now) });
        return 'found';
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        evictStation(stores, stationId);
        return 'missing';
      }
    },
  };
}

type Cursor = string | null;
type PageSummary = { nextCursor: Cursor };

export function createOwnReportsQuery({
  api,
  stores,
}: QueryContext): UndefinedInitialDataInfiniteOptions<
  PageSummary,
  Error,
  InfiniteData<PageSummary>,
  string[],
  Cursor
> {
  return {
    queryKey: [PRICE_DATA_KEY, 'ownReports'],
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const { reports, nextCursor, now } = await api.getOwnReports(cursor, signal);
      stores.reportCache.setState(({ ownReports }) => ({
        ownReports: cursor === null ? reports : [...ownReports, ...reports],
        ownReportsFetchedAtMs: Date.parse(now),
      }));
      return { nextCursor };
    },
  };
}

export function createConfigQuery({ api, stores }: QueryContext): UseQueryOptions<null> {
  return {
    queryKey: ['config'],
    queryFn: async () => {
      const { priceMinCents, priceMaxCents } = await api.getConfig();
      stores.serverConfig.setState({ priceRange: { priceMinCents, priceMaxCents } });
      return null;
    },
    staleTime: MS_PER_HOUR,
  };
}
