import type { Refusal } from '../../domain/refusal';
import { MS_PER_SECOND } from '../../domain/time';
import { findMergeTarget } from '../store/outbox';
import { raceWithTimeout } from '../utils/timeout';
import { appendWrite, discardWrite, mergeStation, removeWrite, updateWrite } from './queue';
import type { WriteOutcome } from './send-write';
import { createSender, type SenderOptions } from './sender';
import { getWriteStatus, type PriceSubject, type Write, type WritePayload } from './write';

/** How long a form waits for the server before it continues with the write pending. */
const SUBMIT_TIMEOUT_MS = 2 * MS_PER_SECOND;

type OutboxOptions = Omit<SenderOptions, 'onOutcome'> & {
  createId(): string;
  onStored(write: Write): void;
};

/** The one path for writes. Methods that change the queue reject if the device cannot store it. */
export type Outbox = {
  /** Queues a write and waits briefly for its outcome. A refusal in that time is not kept. */
  submit(payload: WritePayload): Promise<WriteOutcome & { writeId: string }>;
  /** Deletes one of this device's reports, whether it is queued or on the server. */
  deleteReport(reportId: string, subject: PriceSubject): Promise<void>;
  /** Drops every write of `deviceId`, and queues the erasure of its data. */
  eraseDevice(deviceId: string): Promise<void>;
  /** Sends a failed or refused write again, or a held one whose price still holds. */
  retry(write: Write): Promise<void>;
  discard(write: Write): Promise<void>;
  flush(): Promise<void>;
  stop(): void;
};

export function createOutbox(options: OutboxOptions): Outbox {
  const { store, clock, isOnline, createId, onStored } = options;
  const outcomeListeners = new Map<string, (outcome: WriteOutcome) => void>();
  const sender = createSender({ ...options, onOutcome: handleOutcome });

  async function changeQueue(transition: (writes: Write[]) => Write[]): Promise<void> {
    await store.setState(({ writes }) => ({ writes: transition(writes) }));
    void sender.drain();
  }

  function recordRefusal(write: Write, refusal: Refusal): void {
    const existing = refusal.station;
    if (write.kind === 'station' && existing) {
      store.setState(({ writes, merges }) => ({
        writes: mergeStation(writes, write, existing),
        merges: [...merges, { queued: write.station, existing }],
      }));
    } else {
      void changeQueue((writes) => updateWrite(writes, write.id, { refusal }));
    }
  }

  function handleOutcome(write: Write, outcome: WriteOutcome): void {
    const listener = outcomeListeners.get(write.id);
    if (outcome.status === 'stored') onStored(write);
    if (outcome.status === 'refused' && !listener) {
      recordRefusal(write, outcome.refusal);
    } else if (outcome.status !== 'queued') {
      void changeQueue((writes) => removeWrite(writes, write.id));
    }
    listener?.(outcome);
  }

  function createWrite(payload: WritePayload): Write {
    return {
      ...payload,
      id: createId(),
      createdAtMs: clock.getNowMs(),
      failedAttemptCount: 0,
      wasSent: false,
      refusal: null,
    };
  }

  async function enqueue(write: Write): Promise<void> {
    const previousWrites = store.getState().writes;
    try {
      await changeQueue((writes) => appendWrite(writes, write));
    } catch (error) {
      // A write that is only in memory would show as pending, and vanish with the process.
      await store.setState({ writes: previousWrites });
      throw error;
    }
  }

  async function submit(payload: WritePayload): ReturnType<Outbox['submit']> {
    const write = createWrite(payload);
    const firstOutcome = new Promise<WriteOutcome>((resolve) => {
      outcomeListeners.set(write.id, resolve);
    });
    try {
      await enqueue(write);
      const outcome = isOnline() ? await raceWithTimeout(firstOutcome, SUBMIT_TIMEOUT_MS) : null;
      return { ...(outcome ?? { status: 'queued' }), writeId: write.id };
    } finally {
      outcomeListeners.delete(write.id);
    }
  }

  function discard(write: Write): Promise<void> {
    return changeQueue((writes) => discardWrite(writes, write));
  }

  function deleteReport(reportId: string, subject: PriceSubject): Promise<void> {
    const queuedReport = store.getState().writes.find(({ id }) => id === reportId);
    if (queuedReport) return discard(queuedReport);
    const { fuelType, priceCents } = subject;
    const station = findMergeTarget(store.getState().merges, subject.station.id) ?? subject.station;
    return enqueue(createWrite({ kind: 'delete', reportId, station, fuelType, priceCents }));
  }

  function eraseDevice(deviceId: string): Promise<void> {
    return changeQueue((writes) => [
      ...writes.filter(({ kind }) => kind === 'erase'),
      createWrite({ kind: 'erase', deviceId }),
    ]);
  }

  async function retry(write: Write): Promise<void> {
    const nowMs = clock.getNowMs();
    const createdAtMs = getWriteStatus(write, nowMs) === 'held' ? nowMs : write.createdAtMs;
    await changeQueue((writes) =>
      updateWrite(writes, write.id, { createdAtMs, failedAttemptCount: 0, refusal: null }),
    );
    void sender.flush();
  }

  const { flush, stop } = sender;
  return { submit, deleteReport, eraseDevice, retry, discard, flush, stop };
}
