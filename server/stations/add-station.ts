import type { NewStation, Station } from '../../domain/contract';
import { isInSouthAfrica } from '../../domain/country';
import { DUPLICATE_RADIUS_KM, findDuplicateStation } from '../../domain/duplicate-station';
import { FUEL_TYPES } from '../../domain/fuel';
import { computeBoundingBox } from '../../domain/geo';
import { REFUSAL_MESSAGES } from '../../domain/refusal';
import type { ServerContext } from '../context';
import { type Database, runInTransaction } from '../db/database';
import { findOrCreateDeviceKey } from '../devices/device-sql';
import { hasSameFields, type WriteResult } from '../idempotency';
import { refreshCurrentPrice } from '../prices/current-prices';
import { createIdTakenError, RefusalError } from '../refusal-error';
import { findNearestTown } from '../towns/towns';
import {
  findOsmStation,
  findStation,
  insertStation,
  isStationAddedBy,
  listStationsInBox,
  type StationSource,
} from './station-sql';

export type StationContext = Pick<ServerContext, 'database' | 'clock' | 'towns'>;
export type StationCandidate = Omit<Station, 'town'>;

function findSimilarStation(database: Database, candidate: StationCandidate): Station | undefined {
  const box = computeBoundingBox({ ...candidate, radiusKm: DUPLICATE_RADIUS_KM });
  return findDuplicateStation(candidate, listStationsInBox(database, box));
}

/** Checks and stores a driver's or an imported station, within the caller's transaction. */
export function createStation(
  { database, clock, towns }: StationContext,
  candidate: StationCandidate,
  source: StationSource,
): Station {
  if (!isInSouthAfrica(candidate)) {
    throw new RefusalError('outside_country', REFUSAL_MESSAGES.outside_country);
  }
  const duplicate =
    findOsmStation(database, source.osmRef) ?? findSimilarStation(database, candidate);
  if (duplicate) {
    throw new RefusalError('duplicate_station', `${duplicate.name} is already listed here`, {
      station: duplicate,
    });
  }

  const station = { ...candidate, town: findNearestTown(towns, candidate).name };
  insertStation(database, { ...station, ...source, createdAtMs: clock.getNowMs() });
  for (const fuelType of FUEL_TYPES) {
    refreshCurrentPrice(database, { stationId: station.id, fuelType });
  }
  return station;
}

export function addStation(
  context: StationContext,
  deviceId: string,
  newStation: NewStation,
): WriteResult<Station> {
  const { database } = context;
  return runInTransaction(database, () => {
    const deviceKey = findOrCreateDeviceKey(database, deviceId);
    const stored = findStation(database, newStation.id);
    if (stored) {
      const isOwnStation = isStationAddedBy(database, stored.id, deviceKey);
      if (!isOwnStation || !hasSameFields(stored, newStation)) throw createIdTakenError();
      return { resource: stored, isCreated: false };
    }

    const candidate = { ...newStation, address: null };
    const station = createStation(context, candidate, { deviceKey, osmRef: null });
    return { resource: station, isCreated: true };
  });
}
