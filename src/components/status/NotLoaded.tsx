import type { ReactNode } from 'react';

import { ActionButton } from '../ui/action-button';
import { EmptyState } from '../ui/empty-state';

type NotLoadedProps = { subject: 'area' | 'station'; onRetry(): void };

/** Shown offline for data that is not in the cache. */
export function NotLoaded({ subject, onRetry }: NotLoadedProps): ReactNode {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={`This ${subject} hasn't been loaded`}
      message="Its prices will load as soon as you have signal."
    >
      <ActionButton label="Try again" variant="tonal" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
