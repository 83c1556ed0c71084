import type { ReactNode } from 'react';

import type { Coordinates } from '../../../domain/geo';
import type { AssessedListing } from '../../../domain/ranking';
import { describeStationBriefly } from '../../utils/format-station';
import { ListingRow } from '../prices/ListingRow';
import { PanelList } from '../ui/panel';

type RankedListProps = {
  accessibleName: string;
  listings: readonly AssessedListing[];
  origin: Coordinates;
  bestStop?: AssessedListing | null;
  isNumbered?: boolean;
};

export function RankedList({
  accessibleName,
  listings,
  origin,
  bestStop,
  isNumbered = false,
}: RankedListProps): ReactNode {
  return (
    <PanelList
      accessibleName={accessibleName}
      items={listings}
      // Keyed by rank: updating a row costs less than mounting one, and rows hold no state.
      getKey={(_listing, index) => index}
      renderItem={(listing, index) => (
        <ListingRow
          listing={listing}
          subtitle={describeStationBriefly(listing.station, origin)}
          rank={isNumbered ? index + 1 : undefined}
          isBestStop={listing === bestStop}
        />
      )}
    />
  );
}
