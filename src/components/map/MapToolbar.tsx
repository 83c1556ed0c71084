import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FUEL_NAMES } from '../../../domain/fuel';
import type { BrowsedListings } from '../../hooks/useBrowsedListings';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { searchNearDevice } from '../../runtime/search-area';
import { FLOATING_SHADOW } from '../../theme/layout';
import { joinDetails } from '../../utils/format-station';
import { FiltersButton } from '../filters/FiltersButton';
import { openSearch } from '../navigation/navigate';
import { ActionButton } from '../ui/action-button';
import { RoundButton } from '../ui/round-button';
import type { MapController } from './canvas/types';
import { Overlay } from './Overlay';

/** Both rows with their spacing, at the default text size. */
export const TOOLBAR_HEIGHT = 116;

type MapToolbarProps = { map: MapController; result: BrowsedListings };

export function MapToolbar({ map, result: { area, loadState } }: MapToolbarProps): ReactNode {
  const runtime = useRuntime();
  const fuelType = useStoreValue('settings', 'fuelType');

  async function searchVisibleArea(): Promise<void> {
    runtime.stores.position.setState({ status: 'idle', searchedBox: await map.getVisibleBounds() });
  }

  return (
    <>
      <Overlay className="flex-row items-start gap-2">
        <Overlay className="flex-1 flex-row">
          <FiltersButton
            isFloating
            label={joinDetails([
              FUEL_NAMES[fuelType],
              area?.kind === 'circle' && `${area.radiusKm} km`,
            ])}
          />
        </Overlay>
        <RoundButton
          icon="search"
          accessibleName="Search"
          background="raised"
          onPress={openSearch}
        />
      </Overlay>
      <View
        className="max-w-full self-center overflow-hidden rounded-full bg-raised"
        style={FLOATING_SHADOW}
      >
        <ActionButton
          label="Search this area"
          variant="link"
          icon="refresh"
          className="px-4"
          isBusy={loadState === 'loading'}
          onPress={searchVisibleArea}
        />
      </View>
    </>
  );
}

export function NearMeButton(): ReactNode {
  const runtime = useRuntime();
  return (
    <RoundButton
      icon="locate"
      accessibleName="Search near me"
      color="accent"
      background="raised"
      onPress={() => searchNearDevice(runtime)}
    />
  );
}
