import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FUEL_NAMES } from '../../../domain/fuel';
import type { BrowsedListings } from '../../hooks/useBrowsedListings';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { searchNearDevice } from '../../runtime/search-area';
import { CENTRED_COLUMN, useBottomClearance } from '../../theme/layout';
import { FiltersButton } from '../filters/FiltersButton';
import { openSearch } from '../navigation/navigate';
import { RoundButton } from '../ui/round-button';
import type { MapController } from './canvas/types';
import { DataCredit } from './DataCredit';
import { MapNotices } from './MapNotices';
import { Overlay } from './Overlay';
import { SearchAreaButton } from './SearchAreaButton';
import { ZoomButtons } from './ZoomButtons';

/** The two top rows with their spacing, at the default text size. */
export const TOP_CONTROLS_HEIGHT = 116;

type PriceMapControlsProps = {
  map: MapController;
  result: BrowsedListings;
  /** Replaces the notices and the lower buttons, because a small screen has no room for all. */
  card: ReactNode;
};

export function PriceMapControls({ map, result, card }: PriceMapControlsProps): ReactNode {
  const runtime = useRuntime();
  const fuelType = useStoreValue('settings', 'fuelType');
  const { top } = useSafeAreaInsets();
  const bottom = useBottomClearance();
  return (
    <Overlay className="absolute inset-x-0 justify-between gap-2" style={{ top, bottom }}>
      <Overlay className={`gap-2 px-4 pt-3 ${card ? '' : 'shrink'}`} style={CENTRED_COLUMN}>
        <Overlay className="flex-row items-start justify-between gap-2">
          <FiltersButton isFloating label={FUEL_NAMES[fuelType]} />
          <RoundButton
            icon="search"
            accessibleName="Search"
            background="raised"
            onPress={openSearch}
          />
        </Overlay>
        <SearchAreaButton map={map} isLoading={result.loadState === 'loading'} />
        {!card && <MapNotices result={result} />}
      </Overlay>
      {!card && (
        <Overlay className="min-h-11 flex-1 flex-wrap-reverse content-start justify-end gap-2 px-4">
          <ZoomButtons map={map} />
          <RoundButton
            icon="locate"
            accessibleName="Search near me"
            color="accent"
            background="raised"
            onPress={() => searchNearDevice(runtime)}
          />
        </Overlay>
      )}
      <Overlay className="min-h-4 shrink gap-2 px-4" style={CENTRED_COLUMN}>
        <DataCredit />
        {card}
      </Overlay>
    </Overlay>
  );
}
