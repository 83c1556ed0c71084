import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createConfigQuery } from '../../cache/queries';
import { useSurroundingsPrefetch } from '../../hooks/useSurroundings';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { reloadSearchArea } from '../../runtime/search-area';
import { useMergeToasts } from '../my-reports/useMergeToasts';
import { showToast } from '../ui/toast';

/** Runs what belongs to no screen. It is a component so that its updates re-render nothing else. */
export function BackgroundTasks(): null {
  const runtime = useRuntime();
  const { notifier } = runtime.services;

  useQuery(createConfigQuery(runtime));
  useEffect(() => reloadSearchArea(runtime), [runtime]);
  useSurroundingsPrefetch();
  useMergeToasts();

  useEffect(() => {
    void notifier?.register();
    return notifier?.onMessage(({ title, body }) => showToast(`${title}: ${body}`));
  }, [notifier]);

  return null;
}
