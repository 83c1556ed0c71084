import type { Station } from '../../domain/contract';
import type { FuelType } from '../../domain/fuel';
import { predatesPriceChange } from '../../domain/price-calendar';
import type { Refusal } from '../../domain/refusal';
import { MS_PER_DAY } from '../../domain/time';

const MAX_ATTEMPT_COUNT = 5;

/** The price that a write concerns. It holds the whole station, so the write displays offline. */
export type PriceSubject = { station: Station; fuelType: FuelType; priceCents: number };

export type WritePayload =
  | { kind: 'station'; station: Station }
  | ({ kind: 'report' } & PriceSubject)
  /** `confirmations` is the report's count including this confirmation. */
  | ({ kind: 'confirm'; reportId: string; confirmations: number } & PriceSubject)
  | ({ kind: 'delete'; reportId: string } & PriceSubject)
  | { kind: 'erase'; deviceId: string };

export type Write = WritePayload & {
  /** Also the ID under which the server stores a report or confirmation. */
  id: string;
  /** On the server's clock. */
  createdAtMs: number;
  failedAttemptCount: number;
  /** Stored before the first request, after which the server may hold the write. */
  wasSent: boolean;
  refusal: Refusal | null;
};

export type WriteOf<Kind extends Write['kind']> = Extract<Write, { kind: Kind }>;

/** Any write that concerns one station. */
export type StationWrite = Exclude<Write, { kind: 'erase' }>;

/** Only a pending write is sent. The others wait for the driver. */
export type WriteStatus = 'pending' | 'held' | 'failed' | 'refused';

/** The server stamps a price on arrival, so an outdated one would look fresh. */
function isOutdated({ kind, createdAtMs }: Write, nowMs: number): boolean {
  return (
    (kind === 'report' || kind === 'confirm') &&
    (nowMs - createdAtMs > MS_PER_DAY || predatesPriceChange(createdAtMs, nowMs))
  );
}

export function getWriteStatus(write: Write, nowMs: number): WriteStatus {
  if (write.kind === 'erase') return 'pending';
  if (write.refusal) return 'refused';
  if (isOutdated(write, nowMs)) return 'held';
  return write.failedAttemptCount >= MAX_ATTEMPT_COUNT ? 'failed' : 'pending';
}

export function concernsStation(write: Write, stationId: string): boolean {
  return write.kind !== 'erase' && write.station.id === stationId;
}

export function isSameStationAndFuel(a: PriceSubject, b: PriceSubject): boolean {
  return a.station.id === b.station.id && a.fuelType === b.fuelType;
}
