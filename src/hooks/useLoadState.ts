import { onlineManager, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** `offline` also covers a server that cannot be reached over a working connection. */
export type LoadState = 'loading' | 'loaded' | 'offline';

type QueryStatus = Pick<UseQueryResult, 'isFetching' | 'dataUpdatedAt' | 'errorUpdatedAt'>;

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useLoadState(query: QueryStatus): LoadState {
  const isOnline = useIsOnline();
  // Unlike `isError`, this stays true while a retry is in flight.
  const hasLastRequestFailed = query.errorUpdatedAt > query.dataUpdatedAt;
  if (!isOnline || hasLastRequestFailed) return 'offline';
  return query.isFetching ? 'loading' : 'loaded';
}
