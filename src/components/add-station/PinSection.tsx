import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Station } from '../../../domain/contract';
import { computeDistanceKm, type Coordinates } from '../../../domain/geo';
import type { DeviceFix } from '../../hooks/useDeviceFix';
import { formatDistance, joinDetails } from '../../utils/format-station';
import { PinPicker } from '../map/PinPicker';
import { openSearch } from '../navigation/navigate';
import { LOCATION_MESSAGES } from '../status/LocationBanner';
import { ActionButton } from '../ui/action-button';
import { AppText } from '../ui/app-text';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { RoundButton } from '../ui/round-button';
import { Spinner } from '../ui/spinner';
import { FieldError } from '../ui/text-field';
import type { PinState } from './pin-state';

type PinSectionProps = {
  pinState: PinState | null;
  town: string | null;
  deviceFix: DeviceFix;
  stations: readonly Station[];
  /** Null returns the pin to the fix, or else to the town. */
  onPlacePin(pin: Coordinates | null): void;
};

export function PinSection({
  pinState,
  town,
  deviceFix,
  stations,
  onPlacePin,
}: PinSectionProps): ReactNode {
  const { fix, status, requestAgain } = deviceFix;
  const locationMessage = LOCATION_MESSAGES[status];

  if (status === 'locating') {
    return (
      <Panel className="min-h-[220px] grow items-center justify-center gap-2">
        <Spinner />
        <AppText color="muted">Finding your location…</AppText>
      </Panel>
    );
  }
  if (!pinState) {
    return (
      <Notice
        icon="location-outline"
        tone="prominent"
        message={`${locationMessage} Choose a town, then place the pin.`}
      >
        <ActionButton label="Try again" variant="link" onPress={requestAgain} />
        <ActionButton label="Choose a town" variant="link" onPress={openSearch} />
      </Notice>
    );
  }

  const { pin, problem } = pinState;
  return (
    <>
      <AppText variant="detailMedium" color="muted" className="px-1">
        {town ? `Location: ${town}` : 'Location'}
      </AppText>
      <Panel className="min-h-[220px] grow overflow-hidden">
        <PinPicker pin={pin} fix={fix} stations={stations} onMovePin={onPlacePin} />
      </Panel>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="detailMedium" className="px-1">
            {joinDetails([
              `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`,
              fix && `${formatDistance(computeDistanceKm(fix, pin))} from you`,
            ])}
          </AppText>
          {problem ? (
            <FieldError message={problem} />
          ) : (
            <AppText variant="detail" color="muted" className="px-1">
              Drag the pin or tap the map to move it.
            </AppText>
          )}
        </View>
        {!fix && (
          <RoundButton
            icon="search"
            accessibleName="Choose a town"
            onPress={() => {
              onPlacePin(null);
              openSearch();
            }}
          />
        )}
        <RoundButton
          icon="locate"
          accessibleName="Move the pin to my location"
          onPress={() => {
            onPlacePin(null);
            requestAgain();
          }}
        />
      </View>
    </>
  );
}
