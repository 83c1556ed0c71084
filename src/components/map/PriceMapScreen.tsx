import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Area } from '../../../domain/area';
import { computeBoundingBox } from '../../../domain/geo';
import { useBrowsedListings } from '../../hooks/useBrowsedListings';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useBottomClearance } from '../../theme/layout';
import { useColors } from '../../theme/useTheme';
import { AppText } from '../ui/app-text';
import { usePageTitle } from '../ui/use-page-title';
import { BaseMap } from './BaseMap';
import { COUNTRY_BOUNDS, NO_PADDING, type CameraTarget } from './camera';
import { createPriceFeatures } from './features';
import { findPressedStationId } from './hit-test';
import { PriceMapControls, TOP_CONTROLS_HEIGHT } from './PriceMapControls';
import { SelectedListing } from './SelectedListing';
import { PRICE_PIN } from './style/bundled-data';

export function PriceMapScreen(): ReactNode {
  usePageTitle('Map');
  const result = useBrowsedListings();
  const { listings, area, origin } = result;
  const lastFix = useStoreValue('position', 'lastFix');
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomClearance();

  // A new search closes the card, which would otherwise hide that search's notices.
  const [selection, setSelection] = useState<{ area: Area | null; stationId: string | null }>();
  const selectedStationId = selection?.area === area ? selection.stationId : null;
  const selectStation = (stationId: string | null): void => setSelection({ area, stationId });
  const selectedListing = listings.find(({ station }) => station.id === selectedStationId);
  const features = useMemo(
    () => createPriceFeatures({ listings, selectedStationId, fix: lastFix, colors }),
    [listings, selectedStationId, colors, lastFix],
  );

  const target = useMemo<CameraTarget>(() => {
    // A searched box is the viewport itself, so the camera stays where it is.
    if (area?.kind === 'box') return { bounds: area, padding: NO_PADDING };
    const side = PRICE_PIN.width / 2;
    return {
      bounds: area ? computeBoundingBox(area) : COUNTRY_BOUNDS,
      padding: { top: top + TOP_CONTROLS_HEIGHT, right: side, bottom, left: side },
    };
  }, [area, top, bottom]);

  const card = selectedListing && (
    <SelectedListing
      listing={selectedListing}
      origin={origin}
      onClose={() => selectStation(null)}
    />
  );

  return (
    <View role="main" className="flex-1 bg-page">
      <AppText role="heading" aria-level={1} className="absolute opacity-0">
        Map
      </AppText>
      <BaseMap
        accessibleName="Map of prices. List has the same stations."
        failureAdvice="List has the same stations."
        target={target}
        features={features}
        onPress={async (press, map) => selectStation(await findPressedStationId(map, press))}
        renderControls={(map) => <PriceMapControls map={map} result={result} card={card} />}
      />
    </View>
  );
}
