import { containsPoint } from '../../domain/area';
import type { Listing, Station } from '../../domain/contract';
import type { StationWrite } from '../outbox/write';
import { AREA_CACHE_STORE, type CachedArea } from '../store/area-cache';
import { addCachedDetail, REPORT_CACHE_STORE, type CachedDetail } from '../store/report-cache';
import type { Stores } from '../store/stores';
import { applyWriteToListings, applyWriteToReports, toPrice, upsertListing } from './apply-write';

function updateAreasAround(
  stores: Stores,
  station: Station,
  getListings: (entry: CachedArea) => Listing[],
): void {
  stores.areaCache.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      containsPoint(entry.area, station) ? { ...entry, listings: getListings(entry) } : entry,
    ),
  }));
}

/** Caches `detail`, and copies its prices into the cached areas so that every screen agrees. */
export function cacheStationDetail(stores: Stores, detail: CachedDetail): void {
  const { station, prices } = detail;
  stores.reportCache.setState((state) => addCachedDetail(state, detail));
  updateAreasAround(stores, station, ({ listings, fuelType }) => {
    const report = prices.find((candidate) => candidate.fuelType === fuelType);
    return upsertListing(listings, { station, price: report ? toPrice(report) : null });
  });
}

export function cacheStoredWrite(stores: Stores, write: StationWrite): void {
  updateAreasAround(stores, write.station, ({ listings, fuelType }) =>
    applyWriteToListings(listings, fuelType, write),
  );
  stores.reportCache.setState(({ details, ownReports }) => ({
    ownReports: applyWriteToReports(ownReports, write),
    details: details.map((detail) =>
      detail.station.id === write.station.id
        ? {
            ...detail,
            prices: applyWriteToReports(detail.prices, write),
            reports: applyWriteToReports(detail.reports, write),
          }
        : detail,
    ),
  }));
}

/** Removes a station that the server no longer has. */
export function evictStation(stores: Stores, stationId: string): void {
  const isOtherStation = ({ station }: { station: Station }): boolean => station.id !== stationId;
  stores.areaCache.setState(({ entries }) => ({
    entries: entries.map((entry) => ({
      ...entry,
      listings: entry.listings.filter(isOtherStation),
    })),
  }));
  stores.reportCache.setState(({ details, ownReports }) => ({
    details: details.filter(isOtherStation),
    ownReports: ownReports.filter(isOtherStation),
  }));
}

export function clearCaches(stores: Stores): void {
  stores.areaCache.setState(AREA_CACHE_STORE.initialState);
  stores.reportCache.setState(REPORT_CACHE_STORE.initialState);
}
