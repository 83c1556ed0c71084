import type { Report, StationDetailReply } from '../../domain/contract';
import { FUEL_TYPES, type FuelType } from '../../domain/fuel';
import type { Database } from '../db/database';
import { findDeviceKey } from '../devices/device-sql';
import { listNewestReports, type PriceKey, toReport } from '../reports/report-sql';
import { getStation } from './station-sql';

const HISTORY_REPORT_COUNT = 10;

/** Returns the newest report of each fuel, and the recent reports of `priceKey.fuelType`. */
export function getStationDetail(
  database: Database,
  deviceId: string | null,
  priceKey: PriceKey,
): Pick<StationDetailReply, 'station' | 'prices' | 'reports'> {
  const station = getStation(database, priceKey.stationId);
  const viewerKey = findDeviceKey(database, deviceId);
  const listReports = (fuelType: FuelType, limit: number): Report[] =>
    listNewestReports(database, { stationId: station.id, fuelType, viewerKey, limit }).map(
      toReport,
    );
  return {
    station,
    prices: FUEL_TYPES.flatMap((fuelType) => listReports(fuelType, 1)),
    reports: listReports(priceKey.fuelType, HISTORY_REPORT_COUNT),
  };
}
