// Pure transitions of the outbox's queue.
import type { Station } from '../../domain/contract';
import {
  concernsStation,
  getWriteStatus,
  isSameStationAndFuel,
  type Write,
  type WriteOf,
} from './write';

/** Returns what replaces a withdrawn write: a delete if the server may hold its report. */
function createWithdrawal(write: Write): WriteOf<'delete'>[] {
  if (write.kind !== 'report' || !write.wasSent) return [];
  return [
    {
      ...write,
      kind: 'delete',
      id: `delete-${write.id}`,
      reportId: write.id,
      failedAttemptCount: 0,
      wasSent: false,
      refusal: null,
    },
  ];
}

function withdrawWrites(writes: readonly Write[], isWithdrawn: (write: Write) => boolean): Write[] {
  return writes.flatMap((write) => (isWithdrawn(write) ? createWithdrawal(write) : [write]));
}

/** Appends `added`. A report replaces any queued report for the same station and fuel. */
export function appendWrite(writes: readonly Write[], added: Write): Write[] {
  const isReplaced = (write: Write): boolean =>
    added.kind === 'report' && write.kind === 'report' && isSameStationAndFuel(write, added);
  return [...withdrawWrites(writes, isReplaced), added];
}

/** Removes `discarded`, and with a station every write that concerns it. */
export function discardWrite(writes: readonly Write[], discarded: Write): Write[] {
  return withdrawWrites(writes, (write) =>
    discarded.kind === 'station'
      ? concernsStation(write, discarded.station.id)
      : write.id === discarded.id,
  );
}

export function removeWrite(writes: readonly Write[], writeId: string): Write[] {
  return writes.filter(({ id }) => id !== writeId);
}

export function updateWrite(
  writes: readonly Write[],
  writeId: string,
  changes: Partial<Pick<Write, 'createdAtMs' | 'failedAttemptCount' | 'wasSent' | 'refusal'>>,
): Write[] {
  return writes.map((write) => (write.id === writeId ? { ...write, ...changes } : write));
}

/** Removes `duplicate`, and moves the writes that concern its station to `existing`. */
export function mergeStation(
  writes: readonly Write[],
  duplicate: WriteOf<'station'>,
  existing: Station,
): Write[] {
  return removeWrite(writes, duplicate.id)
    .map((write) =>
      concernsStation(write, duplicate.station.id) ? { ...write, station: existing } : write,
    )
    .reduce<Write[]>(appendWrite, []);
}

function dependsOn(write: Write, earlier: Write): boolean {
  if (earlier.kind === 'station') return concernsStation(write, earlier.station.id);
  // The delete frees the ten-minute limit that would refuse the report.
  return (
    earlier.kind === 'delete' && write.kind === 'report' && isSameStationAndFuel(write, earlier)
  );
}

/**
 * Returns the pending writes that depend on no earlier write, in sending order. Stations go first,
 * because a duplicate's reports may replace other queued reports.
 */
export function selectSendableWrites(writes: readonly Write[], nowMs: number): Write[] {
  const sendable = writes.filter(
    (write, index) =>
      getWriteStatus(write, nowMs) === 'pending' &&
      !writes.slice(0, index).some((earlier) => dependsOn(write, earlier)),
  );
  return [
    ...sendable.filter(({ kind }) => kind === 'station'),
    ...sendable.filter(({ kind }) => kind !== 'station'),
  ];
}
