import type { Area } from '../../domain/area';
import type {
  ConfigReply,
  ListingsReply,
  NearestTownReply,
  NewConfirmation,
  NewReport,
  NewStation,
  OwnReportsReply,
  ReportReply,
  StationDetailReply,
  StationReply,
  StationSearchReply,
  TownSearchReply,
} from '../../domain/contract';
import type { FuelType } from '../../domain/fuel';
import type { Coordinates } from '../../domain/geo';

export type ApiSession = {
  getDeviceId(): string;
  /** Receives the `now` of every successful reply. */
  onServerTime(serverNowMs: number): void;
};

/** Every method rejects with a `RefusalError` or an `UnreachableError`. */
export type ApiClient = {
  /** `area` must come from `roundAreaOutwards`. */
  getListings(fuelType: FuelType, area: Area, signal?: AbortSignal): Promise<ListingsReply>;
  getStation(id: string, fuelType: FuelType, signal?: AbortSignal): Promise<StationDetailReply>;
  getOwnReports(cursor: string | null, signal?: AbortSignal): Promise<OwnReportsReply>;
  searchStations(query: string, origin: Coordinates | null): Promise<StationSearchReply>;
  searchTowns(query: string): Promise<TownSearchReply>;
  getNearestTown(point: Coordinates): Promise<NearestTownReply>;
  getConfig(): Promise<ConfigReply>;
  addStation(station: NewStation): Promise<StationReply>;
  addReport(report: NewReport): Promise<ReportReply>;
  confirmReport(reportId: string, confirmation: NewConfirmation): Promise<ReportReply>;
  deleteReport(reportId: string): Promise<void>;
  /** Sent under `deviceId`, not under the session's current ID. */
  eraseDevice(deviceId: string): Promise<void>;
};
