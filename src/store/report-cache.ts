import type { OwnReport, StationDetailReply } from '../../domain/contract';
import type { FuelType } from '../../domain/fuel';
import type { StoreDefinition } from './persisted-store';

const MAX_DETAIL_COUNT = 30;
const MAX_STORED_OWN_REPORT_COUNT = 50;

export type CachedDetail = Omit<StationDetailReply, 'now'> & {
  /** The fuel of `reports`. */
  fuelType: FuelType;
  fetchedAtMs: number;
};

/** Both arrays are ordered newest first. */
export type ReportCacheState = {
  details: CachedDetail[];
  ownReports: OwnReport[];
  ownReportsFetchedAtMs: number | null;
};

export function addCachedDetail(
  { details }: ReportCacheState,
  added: CachedDetail,
): Partial<ReportCacheState> {
  const others = details.filter(
    ({ station, fuelType }) => station.id !== added.station.id || fuelType !== added.fuelType,
  );
  return { details: [added, ...others].slice(0, MAX_DETAIL_COUNT) };
}

export const REPORT_CACHE_STORE: StoreDefinition<ReportCacheState> = {
  name: 'report-cache',
  version: 1,
  initialState: { details: [], ownReports: [], ownReportsFetchedAtMs: null },
  partialize: (state) => ({
    ...state,
    ownReports: state.ownReports.slice(0, MAX_STORED_OWN_REPORT_COUNT),
  }),
};
