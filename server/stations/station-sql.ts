import type { Station } from '../../domain/contract';
import type { BoundingBox } from '../../domain/geo';
import { buildSearchableText } from '../../domain/station-search';
import type { Database } from '../db/database';
import { defineStatement } from '../db/statement';
import type { DeviceKey } from '../devices/device-sql';
import { createNotFoundError } from '../refusal-error';

export const STATION_COLUMNS = 'id, name, brand, lat, lng, town, address';

export type StationSource = { deviceKey: DeviceKey | null; osmRef: string | null };
type StationRecord = Station & StationSource & { createdAtMs: number };

const selectStation = defineStatement<{ id: string }, Station>(
  `SELECT ${STATION_COLUMNS} FROM stations WHERE id = :id`,
);

export function findStation(database: Database, id: string): Station | undefined {
  return selectStation(database).get({ id });
}

/** Throws the `not_found` refusal for an unknown `id`. */
export function getStation(database: Database, id: string): Station {
  const station = findStation(database, id);
  if (!station) throw createNotFoundError('station');
  return station;
}

const selectDeviceStation = defineStatement<{ id: string; deviceKey: DeviceKey }, object>(
  'SELECT 1 FROM stations WHERE id = :id AND device_key = :deviceKey',
);

export function isStationAddedBy(database: Database, id: string, deviceKey: DeviceKey): boolean {
  return selectDeviceStation(database).get({ id, deviceKey }) !== undefined;
}

const selectOsmStation = defineStatement<Pick<StationSource, 'osmRef'>, Station>(
  `SELECT ${STATION_COLUMNS} FROM stations WHERE osm_ref = :osmRef`,
);

/** A null `osmRef` matches no station. */
export function findOsmStation(database: Database, osmRef: string | null): Station | undefined {
  return selectOsmStation(database).get({ osmRef });
}

const selectStationsInBox = defineStatement<BoundingBox, Station>(`
  SELECT ${STATION_COLUMNS}
  FROM stations
  WHERE lat BETWEEN :south AND :north AND lng BETWEEN :west AND :east`);

export function listStationsInBox(database: Database, box: BoundingBox): Station[] {
  return selectStationsInBox(database).all(box);
}

const insertStationRow = defineStatement<StationRecord & { searchText: string }>(`
  INSERT INTO stations (${STATION_COLUMNS}, osm_ref, search_text, device_key, created_at_ms)
  VALUES (:id, :name, :brand, :lat, :lng, :town, :address,
          :osmRef, :searchText, :deviceKey, :createdAtMs)`);

export function insertStation(database: Database, record: StationRecord): void {
  insertStationRow(database).run({ ...record, searchText: buildSearchableText(record) });
}

const clearDeviceKey = defineStatement<{ deviceKey: DeviceKey }>(
  'UPDATE stations SET device_key = NULL WHERE device_key = :deviceKey',
);

export function unlinkDeviceStations(database: Database, deviceKey: DeviceKey): void {
  clearDeviceKey(database).run({ deviceKey });
}
