import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { computeBoundingBox } from '../../../domain/geo';
import { useBrowsedListings } from '../../hooks/useBrowsedListings';
import { useStoreValue } from '../../hooks/useStoreValue';
import { CENTRED_COLUMN, useBottomClearance } from '../../theme/layout';
import { useColors } from '../../theme/useTheme';
import { AppText } from '../ui/app-text';
import { usePageTitle } from '../ui/use-page-title';
import { BaseMap } from './BaseMap';
import { COUNTRY_BOUNDS, NO_PADDING, type CameraTarget } from './camera';
import { DataCredit } from './DataCredit';
import { findPressedStationId } from './hit-test';
import { MapNotices } from './MapNotices';
import { MapToolbar, NearMeButton, TOOLBAR_HEIGHT } from './MapToolbar';
import { Overlay } from './Overlay';
import { createPriceFeatures } from './features';
import { SelectedListing } from './SelectedListing';
import { PRICE_PIN } from './style/bundled-data';
import { ZoomButtons } from './ZoomButtons';

export function PriceMapScreen(): ReactNode {
  usePageTitle('Map');
  const result = useBrowsedListings();
  const { listings, area, origin } = result;
  const lastFix = useStoreValue('position', 'lastFix');
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomClearance();

  const [selectedStationId, setSelectedStationId] = useState<string | null>(null);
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
      padding: { top: top + TOOLBAR_HEIGHT, right: side, bottom, left: side },
    };
  }, [area, top, bottom]);

  return (
    <View role="main" className="flex-1 bg-page">
      <AppText role="heading" aria-level={1} className="sr-only">
        Map
      </AppText>
      <BaseMap
        accessibleName="Map of prices. List has the same stations."
        failureAdvice="List has the same stations."
        target={target}
        features={features}
        onPress={async (press, map) => setSelectedStationId(await findPressedStationId(map, press))}
        renderControls={(map) => (
          <Overlay className="absolute inset-x-0 gap-2" style={{ top, bottom }}>
            <Overlay className="gap-2 px-4 pt-3" style={CENTRED_COLUMN}>
              <MapToolbar map={map} result={result} />
              <MapNotices result={result} />
            </Overlay>
            <Overlay className="flex-1 items-end justify-end gap-2 px-4">
              {/* A small screen has no room for both these buttons and the card. */}
              {!selectedListing && (
                <>
                  <ZoomButtons map={map} />
                  <NearMeButton />
                </>
              )}
            </Overlay>
            <Overlay className="gap-2 px-4" style={CENTRED_COLUMN}>
              <DataCredit />
              {selectedListing && (
                <SelectedListing
                  listing={selectedListing}
                  origin={origin}
                  onClose={() => setSelectedStationId(null)}
                />
              )}
            </Overlay>
          </Overlay>
        )}
      />
    </View>
  );
}
