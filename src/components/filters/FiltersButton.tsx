import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useStoreValue } from '../../hooks/useStoreValue';
import { FLOATING_SHADOW } from '../../theme/layout';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { useSheetRef } from '../ui/sheet';
import { SearchFiltersSheet } from './SearchFiltersSheet';

type FiltersButtonProps = {
  /** Replaces the default label, which names the search circle. */
  label?: string;
  /** For use over the map. */
  isFloating?: boolean;
};

/** A pill that names where the search is, and opens the Filters sheet. */
export function FiltersButton({ label, isFloating = false }: FiltersButtonProps): ReactNode {
  const sheetRef = useSheetRef();
  const centre = useStoreValue('settings', 'centre');
  const radiusKm = useStoreValue('settings', 'radiusKm');
  const text = label ?? `${centre?.label ?? 'Near me'} · ${radiusKm} km`;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Filters: ${text}`}
        onPress={() => sheetRef.current?.present()}
        className={`min-h-11 shrink flex-row items-center gap-2 rounded-3xl px-4 py-1 active:opacity-60 ${isFloating ? 'bg-raised' : 'bg-card'}`}
        style={isFloating ? FLOATING_SHADOW : undefined}
      >
        <AppIcon name="location" size={16} color="accent" />
        <AppText variant="detailMedium" className="shrink">
          {text}
        </AppText>
        <AppIcon name="chevron-down" size={14} />
      </Pressable>
      <SearchFiltersSheet sheetRef={sheetRef} />
    </>
  );
}
