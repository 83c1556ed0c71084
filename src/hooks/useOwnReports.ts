import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import type { OwnReport } from '../../domain/contract';
import { applyWriteToReports } from '../cache/apply-write';
import { createOwnReportsQuery } from '../cache/queries';
import { useRuntime } from '../runtime/RuntimeProvider';
import { useLoadState, type LoadState } from './useLoadState';
import { useStoreValue } from './useStoreValue';
import { usePendingWrites } from './useWrites';

type OwnReports = {
  /** Newest first, with pending writes applied. */
  reports: OwnReport[];
  fetchedAtMs: number | null;
  loadState: LoadState;
  reload(): Promise<unknown>;
  loadNextPage(): void;
};

/** Loads this device's reports, cache first, each time the screen gains focus. */
export function useOwnReports(): OwnReports {
  const runtime = useRuntime();
  const query = useInfiniteQuery({ ...createOwnReportsQuery(runtime), enabled: useIsFocused() });
  const cachedReports = useStoreValue('reportCache', 'ownReports');
  const pendingWrites = usePendingWrites();
  const reports = useMemo(
    () => pendingWrites.reduce<OwnReport[]>(applyWriteToReports, cachedReports),
    [pendingWrites, cachedReports],
  );

  return {
    reports,
    fetchedAtMs: useStoreValue('reportCache', 'ownReportsFetchedAtMs'),
    loadState: useLoadState(query),
    reload: () => query.refetch(),
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
