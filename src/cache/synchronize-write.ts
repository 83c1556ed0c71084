import type { QueryClient } from '@tanstack/react-query';

import type { Write } from '../outbox/write';
import { createStationQuery, PRICE_DATA_KEY, type QueryContext } from './queries';
import { cacheStoredWrite, clearCaches } from './update-cache';

/** Restarts the reads in flight, whose replies may predate a write and would overwrite it. */
async function restartActiveReads(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [PRICE_DATA_KEY], fetchStatus: 'fetching' } as const;
  const activeReads = queryClient.getQueryCache().findAll(filters);
  await queryClient.cancelQueries(filters);
  void queryClient.refetchQueries({ predicate: (query) => activeReads.includes(query) });
}

/** Brings the cache up to date with a write that the server has stored. */
export async function synchronizeStoredWrite(
  context: QueryContext & { queryClient: QueryClient },
  write: Write,
): Promise<void> {
  const { stores, queryClient } = context;
  if (write.kind === 'erase') {
    clearCaches(stores);
    await queryClient.cancelQueries({ queryKey: [PRICE_DATA_KEY] });
    await queryClient.invalidateQueries({ queryKey: [PRICE_DATA_KEY] });
    return;
  }
  cacheStoredWrite(stores, write);
  await restartActiveReads(queryClient);
  if (write.kind !== 'station') {
    // One station's detail is far smaller than the areas that list it.
    await queryClient.prefetchQuery(createStationQuery(context, write.station.id, write.fuelType));
  }
}
