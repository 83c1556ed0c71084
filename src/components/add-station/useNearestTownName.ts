import { skipToken, useQuery } from '@tanstack/react-query';

import { roundCoordinates } from '../../../domain/area';
import type { Coordinates } from '../../../domain/geo';
import { useRuntime } from '../../runtime/RuntimeProvider';

/** Returns the town to show on the form. The server fills in the stored one, also after offline. */
export function useNearestTownName(point: Coordinates | null): string | null {
  const { api } = useRuntime();
  const { data } = useQuery({
    queryKey: ['nearestTown', point && roundCoordinates(point)],
    queryFn: point ? () => api.getNearestTown(point) : skipToken,
    staleTime: Infinity,
  });
  return data?.town.name ?? null;
}
