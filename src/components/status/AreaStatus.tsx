import type { ReactNode } from 'react';

import type { AreaListings } from '../../hooks/useAreaListings';
import { openReportForm } from '../navigation/navigate';
import { ActionButton } from '../ui/action-button';
import { EmptyState } from '../ui/empty-state';
import { Footnote } from '../ui/notice';
import { SkeletonRows } from '../ui/skeleton-rows';
import { NotLoaded } from './NotLoaded';
import { OfflineBanner } from './OfflineBanner';

type AreaStatusProps = { result: AreaListings };

/** States how far the rows of `result` can be relied on. */
export function AreaBanners({ result }: AreaStatusProps): ReactNode {
  return (
    <>
      <OfflineBanner source={result} />
      {result.coverage === 'partial' && result.loadState !== 'loading' && (
        <Footnote
          icon="information-circle-outline"
          message="Only part of this area is loaded, so stations may be missing."
        />
      )}
    </>
  );
}

/** Replaces the rows of a result that has none. Only a fully loaded area has "no prices". */
export function EmptyArea({ result }: AreaStatusProps): ReactNode {
  if (result.coverage === 'complete') {
    return (
      <EmptyState
        icon="pricetag-outline"
        title="No prices here yet. Be the first to report"
        message="Two taps at the pump, and no signup."
      >
        <ActionButton label="Report a price" variant="tonal" icon="add" onPress={openReportForm} />
      </EmptyState>
    );
  }
  if (result.loadState === 'loading') return <SkeletonRows accessibleName="Loading prices" />;
  return <NotLoaded subject="area" onRetry={result.reload} />;
}
