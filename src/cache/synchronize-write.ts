import type { QueryClient } from '@tanstack/react-query';

import type { Write } from '../outbox/write';
import { createStationQuery, type QueryContext } from './queries';
import { cacheStoredWrite, clearCaches } from './update-cache';

/** Restarts the reads in flight, whose replies may predate a write and would overwrite it. */
async function restartActiveReads(queryClient: QueryClient): Promise<void> {
  const activeReads = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  await queryClient.cancelQueries({ fetchStatus: 'fetching' });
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
    await queryClient.cancelQueries();
    await queryClient.invalidateQueries();
    return;
  }
  cacheStoredWrite(stores, write);
  await restartActiveReads(queryClient);
  if (write.kind !== 'station') {
    // One station's detail is far smaller than the areas that list it.
    await queryClient.prefetchQuery(createStationQuery(context, write.station.id, write.fuelType));
  }
}
