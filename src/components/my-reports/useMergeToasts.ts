import { useEffect } from 'react';

import { useRuntime } from '../../runtime/RuntimeProvider';
import type { StationMerge } from '../../store/outbox';
import { showToast } from '../ui/toast';

export function describeMerge({ queued, existing }: StationMerge): string {
  return `${queued.name} was already listed as ${existing.name}, so your prices go there.`;
}

/** Tells the driver, on any screen, when a queued station turns out to be a duplicate. */
export function useMergeToasts(): void {
  const { outbox } = useRuntime().stores;
  useEffect(
    () =>
      outbox.subscribe(({ merges }, previous) => {
        const addedMerge = merges[previous.merges.length];
        if (addedMerge) showToast(describeMerge(addedMerge));
      }),
    [outbox],
  );
}
