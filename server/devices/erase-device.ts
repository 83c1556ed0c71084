import { deleteDeviceConfirmations } from '../confirmations/confirmation-sql';
import { type Database, runInTransaction } from '../db/database';
import type { EnqueueWrite } from '../db/write-queue';
import { refreshCurrentPrice } from '../prices/current-prices';
import { createBusyError } from '../refusal-error';
import { deleteDeviceReports, listPriceKeysOfDevice } from '../reports/report-sql';
import { deleteDeviceTombstones } from '../reports/tombstone-sql';
import { unlinkDeviceStations } from '../stations/station-sql';
import { findDeviceKey, overwriteDeviceHash } from './device-sql';

function deleteDeviceRows(database: Database, deviceId: string): void {
  const deviceKey = findDeviceKey(database, deviceId);
  if (deviceKey === null) return;

  const affectedPriceKeys = listPriceKeysOfDevice(database, deviceKey);
  deleteDeviceConfirmations(database, deviceKey);
  deleteDeviceReports(database, deviceKey);
  deleteDeviceTombstones(database, deviceKey);
  unlinkDeviceStations(database, deviceKey);
  overwriteDeviceHash(database, deviceKey);
  for (const priceKey of affectedPriceKeys) refreshCurrentPrice(database, priceKey);
}

/** Removes a device's data from the tables and from the database's files. */
export async function eraseDevice(
  database: Database,
  enqueueWrite: EnqueueWrite,
  deviceId: string,
): Promise<void> {
  await enqueueWrite(() => runInTransaction(database, () => deleteDeviceRows(database, deviceId)));

  // The write-ahead log holds the old pages until it is truncated, which another process's reader
  // prevents. It is truncated for an unknown device too, so that a retry completes the erasure.
  const isCheckpointBlocked = database.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 1;
  if (isCheckpointBlocked) throw createBusyError();
}
