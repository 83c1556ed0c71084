import type { ReactNode } from 'react';

import { useStoreValue } from '../../hooks/useStoreValue';
import { openSearch } from '../navigation/navigate';
import { ActionButton } from '../ui/action-button';
import { EmptyState } from '../ui/empty-state';

/** Shown until the first search. */
export function Introduction(): ReactNode {
  // After a failed location request, the banner offers the town search.
  const hasLocationBanner = useStoreValue('position', 'status') !== 'idle';
  return (
    <EmptyState
      icon="pricetags-outline"
      title="See what other drivers paid"
      message="Diesel differs from garage to garage. Gooivol compares the latest reported prices around you, and works out which stop is worth the drive."
    >
      {!hasLocationBanner && (
        <ActionButton label="Choose a town" variant="tonal" icon="search" onPress={openSearch} />
      )}
    </EmptyState>
  );
}
