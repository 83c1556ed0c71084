import type { ReactNode } from 'react';

import type { StationDetail } from '../../hooks/useStationDetail';
import { openSearch } from '../navigation/navigate';
import { NotLoaded } from '../status/NotLoaded';
import { ActionButton } from '../ui/action-button';
import { EmptyState } from '../ui/empty-state';
import { SkeletonRows } from '../ui/skeleton-rows';

/** Shown for a station that is not in the cache. */
export function MissingStation({ detail }: { detail: StationDetail }): ReactNode {
  switch (detail.loadState) {
    case 'loading':
      return <SkeletonRows accessibleName="Loading the station" />;
    case 'offline':
      return <NotLoaded subject="station" onRetry={detail.reload} />;
    case 'loaded':
      return (
        <EmptyState
          icon="help"
          title="We can't find this station"
          message="It may have been removed, or the link may be wrong."
        >
          <ActionButton label="Search" variant="tonal" icon="search" onPress={openSearch} />
        </EmptyState>
      );
  }
}
