import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { AssessedListing } from '../../../domain/ranking';
import { useStoreValue } from '../../hooks/useStoreValue';
import { isLabelledDoubt } from '../../utils/format-price';
import { openStation } from '../navigation/navigate';
import { AppText } from '../ui/app-text';
import { PressableRow, RowLabel } from '../ui/pressable-row';
import { MissingPrice } from './MissingPrice';
import { BestStopTag, DoubtTag } from './PriceTags';
import { PriceWithAge } from './PriceWithAge';

type ListingRowProps = {
  listing: AssessedListing;
  subtitle: string;
  rank?: number;
  isBestStop?: boolean;
};

function Row({ listing, subtitle, rank, isBestStop }: ListingRowProps): ReactNode {
  const fuelType = useStoreValue('settings', 'fuelType');
  const { station, price } = listing;
  const handlePress = (): void => openStation(station.id);

  if (!price) {
    return (
      <PressableRow title={station.name} subtitle={subtitle} onPress={handlePress}>
        <MissingPrice station={station} fuelType={fuelType} />
      </PressableRow>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className="flex-row flex-wrap items-center gap-x-2 gap-y-1 py-3 active:opacity-60"
    >
      {rank !== undefined && (
        <AppText variant="detailMedium" color="muted" className="min-w-5">
          {rank}
        </AppText>
      )}
      <RowLabel title={station.name} subtitle={subtitle} />
      <PriceWithAge price={price} />
      {(isBestStop || isLabelledDoubt(price.doubt)) && (
        <View className={`w-full ${rank === undefined ? '' : 'pl-[28px]'}`}>
          {isBestStop ? <BestStopTag /> : <DoubtTag doubt={price.doubt} />}
        </View>
      )}
    </Pressable>
  );
}

/** Compares by value, because each change of radius assesses every listing into a new object. */
function arePropsEqual(
  { listing: previous, ...previousProps }: ListingRowProps,
  { listing: next, ...nextProps }: ListingRowProps,
): boolean {
  return (
    previous.station === next.station &&
    shallow(previous.price, next.price) &&
    shallow(previousProps, nextProps)
  );
}

/** A station with its price for the selected fuel, or with Report where it has none. */
export const ListingRow = memo(Row, arePropsEqual);
