import { createHash } from 'node:crypto';

import type { Database } from '../db/database';
import { defineStatement } from '../db/statement';

/** The surrogate key by which other tables refer to a device. */
export type DeviceKey = number;

function hashDeviceId(deviceId: string): Buffer {
  return createHash('sha256').update(deviceId).digest();
}

const selectDevice = defineStatement<{ idHash: Buffer }, { deviceKey: DeviceKey }>(`
  SELECT device_key AS deviceKey
  FROM devices
  WHERE substr(id_hash, 1, 2) = substr(:idHash, 1, 2) AND id_hash = :idHash`);

/** Returns null for a device that has no data, and for a null `deviceId`. */
export function findDeviceKey(database: Database, deviceId: string | null): DeviceKey | null {
  if (deviceId === null) return null;
  return selectDevice(database).get({ idHash: hashDeviceId(deviceId) })?.deviceKey ?? null;
}

const insertDevice = defineStatement<{ idHash: Buffer }>(
  'INSERT INTO devices (id_hash) VALUES (:idHash)',
);

export function findOrCreateDeviceKey(database: Database, deviceId: string): DeviceKey {
  const idHash = hashDeviceId(deviceId);
  const device = selectDevice(database).get({ idHash });
  return device?.deviceKey ?? Number(insertDevice(database).run({ idHash }).lastInsertRowid);
}

const updateDeviceHash = defineStatement<{ deviceKey: DeviceKey }>(
  'UPDATE devices SET id_hash = randomblob(length(id_hash)) WHERE device_key = :deviceKey',
);

/** Overwrites the hash in place. A DELETE would rebalance pages and copy other devices' hashes. */
export function overwriteDeviceHash(database: Database, deviceKey: DeviceKey): void {
  updateDeviceHash(database).run({ deviceKey });
}
