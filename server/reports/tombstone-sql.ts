// A tombstone records a deleted report. It keeps the report in the device's daily count, and stops
// a delayed POST of the same id from storing the report after its DELETE.
import { MS_PER_DAY } from '../../domain/time';
import type { Database } from '../db/database';
import { defineStatement } from '../db/statement';
import type { DeviceKey } from '../devices/device-sql';

/** Must be at least the window of the daily report limit. */
const TOMBSTONE_TTL_MS = MS_PER_DAY;

type TombstoneKey = { deviceKey: DeviceKey; reportId: string };
/** `reportedAtMs` is null when no report was stored. */
type Tombstone = TombstoneKey & { reportedAtMs: number | null };

const deleteExpired = defineStatement<{ nowMs: number }>(
  'DELETE FROM report_tombstones WHERE expires_at_ms <= :nowMs',
);

const upsertTombstone = defineStatement<Tombstone & { expiresAtMs: number }>(`
  INSERT INTO report_tombstones (device_key, report_id, reported_at_ms, expires_at_ms)
  VALUES (:deviceKey, :reportId, :reportedAtMs, :expiresAtMs)
  ON CONFLICT DO UPDATE SET expires_at_ms = excluded.expires_at_ms`);

/** Stores `tombstone` and purges the expired ones of every device. */
export function saveTombstone(database: Database, tombstone: Tombstone, nowMs: number): void {
  deleteExpired(database).run({ nowMs });
  upsertTombstone(database).run({ ...tombstone, expiresAtMs: nowMs + TOMBSTONE_TTL_MS });
}

const selectTombstone = defineStatement<TombstoneKey & { nowMs: number }, object>(`
  SELECT 1
  FROM report_tombstones
  WHERE device_key = :deviceKey AND report_id = :reportId AND expires_at_ms > :nowMs`);

export function hasTombstone(database: Database, key: TombstoneKey, nowMs: number): boolean {
  return selectTombstone(database).get({ ...key, nowMs }) !== undefined;
}

const deleteByDevice = defineStatement<{ deviceKey: DeviceKey }>(
  'DELETE FROM report_tombstones WHERE device_key = :deviceKey',
);

export function deleteDeviceTombstones(database: Database, deviceKey: DeviceKey): void {
  deleteByDevice(database).run({ deviceKey });
}
