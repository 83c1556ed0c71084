import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Station } from '../../../domain/contract';
import type { Coordinates } from '../../../domain/geo';
import type { DeviceFix } from '../../hooks/useDeviceFix';
import { useIsOnline } from '../../hooks/useLoadState';
import type { NearbyStations } from '../../hooks/useNearbyStations';
import { StationChoices } from '../search/StationChoices';
import { TextSearch } from '../search/TextSearch';
import { LOCATION_MESSAGES } from '../status/LocationBanner';
import { ActionButton } from '../ui/action-button';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { SkeletonRows } from '../ui/skeleton-rows';

const NEAREST_STATION_COUNT = 10;

type StationPickerProps = {
  origin: Coordinates | null;
  locationStatus: DeviceFix['status'];
  nearby: NearbyStations;
  onSelect(station: Station): void;
  onAddStation(): void;
};

function NearestStations({
  origin,
  locationStatus,
  nearby,
  onSelect,
}: StationPickerProps): ReactNode {
  const isOnline = useIsOnline();
  if (nearby.stations.length > 0) {
    return (
      <StationChoices
        title="Nearest stations"
        stations={nearby.stations.slice(0, NEAREST_STATION_COUNT)}
        origin={origin}
        onSelect={onSelect}
      />
    );
  }
  if (locationStatus === 'locating' || nearby.isLoading) {
    return <SkeletonRows accessibleName="Finding the nearest stations" rowCount={3} />;
  }
  return (
    <EmptyState
      icon="location-outline"
      title="Where did you fill up?"
      message={
        isOnline
          ? "Search for the station, or add it if it's missing."
          : "You're offline, with no nearby stations loaded. You can still add one and report on it."
      }
    />
  );
}

export function StationPicker(props: StationPickerProps): ReactNode {
  const { origin, locationStatus, onSelect, onAddStation } = props;
  const locationMessage = LOCATION_MESSAGES[locationStatus];
  return (
    <>
      <TextSearch
        origin={origin}
        onSelectStation={onSelect}
        suggestions={
          <>
            {locationMessage && (
              <Notice icon="location-outline" tone="prominent" message={locationMessage} />
            )}
            <NearestStations {...props} />
          </>
        }
      />
      <View className="px-4 py-3">
        <ActionButton label="Add a station" variant="tonal" icon="add" onPress={onAddStation} />
      </View>
    </>
  );
}
