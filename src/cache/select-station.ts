import type { NationalMedians, OwnReport, Report, Station } from '../../domain/contract';
import { FUEL_TYPES, type FuelType } from '../../domain/fuel';
import { predatesPriceChange } from '../../domain/price-calendar';
import type { CachedArea } from '../store/area-cache';
import type { CachedDetail } from '../store/report-cache';

export type CacheContents = {
  areas: readonly CachedArea[];
  details: readonly CachedDetail[];
  ownReports: readonly OwnReport[];
};

/** Returns every cached station, with repeats, the most reliable copy of each first. */
export function selectCachedStations({ areas, details, ownReports }: CacheContents): Station[] {
  return [...details, ...areas.flatMap(({ listings }) => listings), ...ownReports].map(
    ({ station }) => station,
  );
}

/** Medians fetched before the last price change would flag correct new prices as unusual. */
export function selectNationalMedians(
  { areas, details }: CacheContents,
  nowMs: number,
): NationalMedians | null {
  const [newest] = [...areas, ...details].sort((a, b) => b.fetchedAtMs - a.fetchedAtMs);
  return newest && !predatesPriceChange(newest.fetchedAtMs, nowMs) ? newest.nationalMedians : null;
}

export type CachedReports = {
  /** Within each fuel, newest first. */
  reports: Report[];
  fetchedAtMs: number | null;
};

/** Returns what each cached reply says is the current report of one fuel at one station. */
function listCurrentReportSources(
  { areas, details, ownReports }: CacheContents,
  stationId: string,
  fuelType: FuelType,
): { report: Report | undefined; fetchedAtMs: number }[] {
  const stationDetails = details.filter(({ station }) => station.id === stationId);
  const fromDetails = stationDetails.map(({ prices, reports, fetchedAtMs }) => ({
    report: [...prices, ...reports].find((report) => report.fuelType === fuelType),
    fetchedAtMs,
  }));

  const knownReports = [...stationDetails.flatMap(({ prices }) => prices), ...ownReports];
  const fromAreas = areas.flatMap((entry) => {
    if (entry.fuelType !== fuelType) return [];
    const listing = entry.listings.find(({ station }) => station.id === stationId);
    if (!listing) return [];
    if (!listing.price) return { report: undefined, fetchedAtMs: entry.fetchedAtMs };
    const { reportId, ...price } = listing.price;
    // A listing does not say whose report it is.
    const { mine = false, confirmedByMe = false } =
      knownReports.find(({ id }) => id === reportId) ?? {};
    const report = { id: reportId, stationId, fuelType, ...price, mine, confirmedByMe };
    return { report, fetchedAtMs: entry.fetchedAtMs };
  });
  return [...fromDetails, ...fromAreas];
}

function selectFuelReports(
  cache: CacheContents,
  stationId: string,
  fuelType: FuelType,
): CachedReports {
  const matchesFuel = (report: Report): boolean =>
    report.stationId === stationId && report.fuelType === fuelType;
  const [newest] = listCurrentReportSources(cache, stationId, fuelType).sort(
    (a, b) => b.fetchedAtMs - a.fetchedAtMs,
  );
  if (!newest) return { reports: cache.ownReports.filter(matchesFuel), fetchedAtMs: null };

  const { report: current, fetchedAtMs } = newest;
  if (!current) return { reports: [], fetchedAtMs };
  const history = findCachedDetail(cache, stationId, fuelType)?.reports ?? [];
  const earlier = history.filter(
    (report) =>
      matchesFuel(report) && report.id !== current.id && report.reportedAt <= current.reportedAt,
  );
  return { reports: [current, ...earlier], fetchedAtMs };
}

function findCachedDetail(
  { details }: CacheContents,
  stationId: string,
  fuelType: FuelType,
): CachedDetail | undefined {
  return details.find((detail) => detail.station.id === stationId && detail.fuelType === fuelType);
}

/** Combines details and areas, so a station that was never opened still shows prices offline. */
export function selectStationReports(cache: CacheContents, stationId: string): CachedReports {
  const byFuel = FUEL_TYPES.map((fuelType) => selectFuelReports(cache, stationId, fuelType));
  const fetchTimesMs = byFuel.flatMap(({ fetchedAtMs }) => fetchedAtMs ?? []);
  return {
    reports: byFuel.flatMap(({ reports }) => reports),
    fetchedAtMs: fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : null,
  };
}
