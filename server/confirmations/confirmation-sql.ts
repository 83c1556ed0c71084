import type { Database } from '../db/database';
import { defineStatement } from '../db/statement';
import type { DeviceKey } from '../devices/device-sql';

type Confirmation = { id: string; reportId: string; deviceKey: DeviceKey };
type ConfirmationRecord = Confirmation & { createdAtMs: number };

const selectConfirmation = defineStatement<{ id: string }, Confirmation>(`
  SELECT confirmation.id, report.id AS reportId, confirmation.device_key AS deviceKey
  FROM confirmations AS confirmation
  JOIN price_reports AS report ON report.sequence = report_sequence
  WHERE confirmation.id = :id`);

export function findConfirmation(database: Database, id: string): Confirmation | undefined {
  return selectConfirmation(database).get({ id });
}

const insertConfirmationRow = defineStatement<ConfirmationRecord>(`
  INSERT INTO confirmations (id, report_sequence, device_key, created_at_ms)
  SELECT :id, sequence, :deviceKey, :createdAtMs FROM price_reports WHERE id = :reportId`);

export function insertConfirmation(database: Database, record: ConfirmationRecord): void {
  insertConfirmationRow(database).run(record);
}

const deleteByDevice = defineStatement<{ deviceKey: DeviceKey }>(
  'DELETE FROM confirmations WHERE device_key = :deviceKey',
);

export function deleteDeviceConfirmations(database: Database, deviceKey: DeviceKey): void {
  deleteByDevice(database).run({ deviceKey });
}
