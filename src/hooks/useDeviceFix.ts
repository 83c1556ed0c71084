import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Fix } from '../../domain/fix';
import { useRuntime } from '../runtime/RuntimeProvider';
import { requestFix } from '../runtime/search-area';
import type { LocationResult } from '../services/location';

export type DeviceFix = {
  status: LocationResult['status'] | 'locating';
  fix: Fix | null;
  requestAgain(): void;
};

/** Requests a new fix for a form once `isEnabled` is true. The search origin does not move. */
export function useDeviceFix(isEnabled: boolean): DeviceFix {
  const runtime = useRuntime();
  // A mutation, because a query would also ask for the location on reconnection and on focus.
  const { data: result, mutate } = useMutation({
    mutationFn: () => requestFix(runtime),
    networkMode: 'always',
    gcTime: 0,
  });

  useEffect(() => {
    if (isEnabled) mutate();
  }, [isEnabled, mutate]);

  return {
    status: result?.status ?? 'locating',
    fix: result && 'fix' in result ? result.fix : null,
    requestAgain: () => mutate(),
  };
}
