import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Coordinates } from '../../../domain/geo';
import type { AssessedListing } from '../../../domain/ranking';
import { FLOATING_SHADOW } from '../../theme/layout';
import { describeStationWithTown } from '../../utils/format-station';
import { ListingRow } from '../prices/ListingRow';
import { DirectionsButton } from '../station/DirectionsButton';
import { Panel } from '../ui/panel';
import { RoundButton } from '../ui/round-button';

type SelectedListingProps = {
  listing: AssessedListing;
  origin: Coordinates | null;
  onClose(): void;
};

/** The card of the pressed pin. Its row opens Station detail. */
export function SelectedListing({ listing, origin, onClose }: SelectedListingProps): ReactNode {
  return (
    <Panel
      role="region"
      aria-label="Selected station"
      className="shrink border border-line px-4 pb-3"
      style={FLOATING_SHADOW}
    >
      <ScrollView alwaysBounceVertical={false}>
        <ListingRow listing={listing} subtitle={describeStationWithTown(listing.station, origin)} />
      </ScrollView>
      <View className="flex-row items-center gap-2">
        <DirectionsButton destination={listing.station} />
        <RoundButton icon="close" accessibleName="Close" background="page" onPress={onClose} />
      </View>
    </Panel>
  );
}
