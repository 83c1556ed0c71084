import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getWriteStatus, type Write } from '../outbox/write';
import { useRuntime } from '../runtime/RuntimeProvider';
import { useNowMs } from './useNowMs';

function useFilteredWrites(predicate: (write: Write) => boolean): Write[] {
  return useStore(
    useRuntime().stores.outbox,
    useShallow(({ writes }) => writes.filter(predicate)),
  );
}

export function usePendingWrites(): Write[] {
  const nowMs = useNowMs();
  return useFilteredWrites((write) => getWriteStatus(write, nowMs) === 'pending');
}

/** Returns the failed, refused and held writes, which wait for the driver's decision. */
export function useBlockedWrites(): Write[] {
  const nowMs = useNowMs();
  return useFilteredWrites((write) => getWriteStatus(write, nowMs) !== 'pending');
}

/** Returns the IDs of the reports that are pending, or have a pending confirmation. */
export function usePendingReportIds(): Set<string> {
  return new Set(
    usePendingWrites().map((write) => (write.kind === 'confirm' ? write.reportId : write.id)),
  );
}
