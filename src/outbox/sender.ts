import { MS_PER_MINUTE, MS_PER_SECOND, type Clock } from '../../domain/time';
import type { ApiClient } from '../api/client';
import type { OutboxState } from '../store/outbox';
import type { PersistedStore } from '../store/persisted-store';
import { selectSendableWrites, updateWrite } from './queue';
import { sendWrite, type WriteOutcome } from './send-write';
import type { Write } from './write';

const MAX_RETRY_DELAY_MS = 10 * MS_PER_MINUTE;
const INITIAL_RETRY_DELAYS_MS = [5 * MS_PER_SECOND, 30 * MS_PER_SECOND, 2 * MS_PER_MINUTE];

export type SenderOptions = {
  store: PersistedStore<OutboxState>;
  api: ApiClient;
  clock: Clock;
  isOnline(): boolean;
  /** Must remove a stored write from the queue, and remove or mark a refused one. */
  onOutcome(write: Write, outcome: WriteOutcome): void;
};

export type Sender = {
  /** Sends the writes that are not in backoff. Resolves when none is left to send. */
  drain(): Promise<void>;
  /** Cancels every backoff, then drains. */
  flush(): Promise<void>;
  /** Sends nothing more until the next `flush`. */
  stop(): void;
};

/** Creates the loop that sends queued writes one at a time, and retries them with backoff. */
export function createSender({ store, api, clock, isOnline, onOutcome }: SenderOptions): Sender {
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let lastDrain = Promise.resolve();
  let isStopped = false;

  function findNextWrite(): Write | undefined {
    if (isStopped || !isOnline()) return undefined;
    return selectSendableWrites(store.getState().writes, clock.getNowMs()).find(
      ({ id }) => !backoffTimers.has(id),
    );
  }

  function scheduleRetry({ id, failedAttemptCount }: Write): void {
    const delayMs = INITIAL_RETRY_DELAYS_MS[failedAttemptCount] ?? MAX_RETRY_DELAY_MS;
    const timer = setTimeout(() => {
      backoffTimers.delete(id);
      void drain();
    }, delayMs);
    backoffTimers.set(id, timer);
    store.setState(({ writes }) => ({
      writes: updateWrite(writes, id, { failedAttemptCount: failedAttemptCount + 1 }),
    }));
  }

  async function markAsSent({ id }: Write): Promise<void> {
    await store.setState(({ writes }) => ({ writes: updateWrite(writes, id, { wasSent: true }) }));
  }

  async function attemptWrite(write: Write): Promise<void> {
    const outcome = await sendWrite(api, write);
    const isStillQueued = store.getState().writes.some(({ id }) => id === write.id);
    if (isStopped || !isStillQueued) return;
    // An attempt that ended with the connection lost does not count.
    if (outcome.status === 'queued' && isOnline()) scheduleRetry(write);
    onOutcome(write, outcome);
  }

  async function sendAll(): Promise<void> {
    // Marking is its own iteration, because the queue can change while the mark is being stored.
    for (let write = findNextWrite(); write; write = findNextWrite()) {
      await (write.wasSent ? attemptWrite(write) : markAsSent(write));
    }
  }

  function drain(): Promise<void> {
    lastDrain = lastDrain.then(sendAll, sendAll);
    return lastDrain;
  }

  function cancelBackoffs(): void {
    backoffTimers.forEach((timer) => clearTimeout(timer));
    backoffTimers.clear();
  }

  return {
    drain,
    flush: () => {
      isStopped = false;
      cancelBackoffs();
      return drain();
    },
    stop: () => {
      isStopped = true;
      cancelBackoffs();
    },
  };
}
