import type { Refusal } from '../../domain/refusal';
import type { ApiClient } from '../api/client';
import { RefusalError } from '../api/errors';
import type { Write } from './write';

export type WriteOutcome =
  | { status: 'stored' }
  | { status: 'refused'; refusal: Refusal }
  /** The server has not answered, and the write stays queued. */
  | { status: 'queued' };

function callApi(api: ApiClient, write: Write): Promise<unknown> {
  switch (write.kind) {
    case 'station': {
      const { id, name, brand, lat, lng } = write.station;
      return api.addStation({ id, name, brand, lat, lng });
    }
    case 'report': {
      const { id, station, fuelType, priceCents } = write;
      return api.addReport({ id, stationId: station.id, fuelType, priceCents });
    }
    case 'confirm':
      return api.confirmReport(write.reportId, { id: write.id });
    case 'delete':
      return api.deleteReport(write.reportId);
    case 'erase':
      return api.eraseDevice(write.deviceId);
  }
}

export async function sendWrite(api: ApiClient, write: Write): Promise<WriteOutcome> {
  try {
    await callApi(api, write);
    return { status: 'stored' };
  } catch (error) {
    // An erasure is retried until it succeeds, whatever the error.
    return error instanceof RefusalError && write.kind !== 'erase'
      ? { status: 'refused', refusal: error.refusal }
      : { status: 'queued' };
  }
}
