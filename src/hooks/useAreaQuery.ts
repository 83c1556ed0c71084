import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Area } from '../../domain/area';
import { createAreaQuery, type AreaSummary } from '../cache/queries';
import { useRuntime } from '../runtime/RuntimeProvider';
import { useStoreValue } from './useStoreValue';

/** Keeps `area` loaded in the cache for the selected fuel. */
export function useAreaQuery(area: Area | null): UseQueryResult<AreaSummary> {
  const runtime = useRuntime();
  const fuelType = useStoreValue('settings', 'fuelType');
  return useQuery<AreaSummary>(
    area ? createAreaQuery(runtime, fuelType, area) : { queryKey: ['area'], queryFn: skipToken },
  );
}
