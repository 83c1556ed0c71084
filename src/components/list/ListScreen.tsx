import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { FUEL_NAMES } from '../../../domain/fuel';
import { hasPrice, SORT_ORDERS, sortListings, type SortOrder } from '../../../domain/ranking';
import { formatCount } from '../../../domain/text';
import { useBrowsedListings } from '../../hooks/useBrowsedListings';
import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';
import { describeStationWithTown } from '../../utils/format-station';
import { FiltersButton } from '../filters/FiltersButton';
import { FindCheapestButton } from '../home/FindCheapestButton';
import { Introduction } from '../home/Introduction';
import { openSearch } from '../navigation/navigate';
import { ListingRow } from '../prices/ListingRow';
import { AreaBanners, EmptyArea } from '../status/AreaStatus';
import { LocationBanner } from '../status/LocationBanner';
import { ChoiceChips } from '../ui/choice-chips';
import { PanelRow } from '../ui/panel';
import { RoundButton } from '../ui/round-button';
import { Screen, ScreenHeader } from '../ui/screen';
import { ScreenList } from '../ui/screen-list';
import { Section } from '../ui/section';

const SORT_LABELS: Record<SortOrder, string> = {
  price: 'Price',
  distance: 'Distance',
  freshness: 'Freshness',
};

export function ListScreen(): ReactNode {
  const result = useBrowsedListings();
  const fuelType = useStoreValue('settings', 'fuelType');
  const [sortOrder, setSortOrder] = useSetting('sortOrder');
  const { area, origin } = result;
  const listings = useMemo(
    () => sortListings(result.listings, sortOrder),
    [result.listings, sortOrder],
  );
  const pricedCount = listings.filter(hasPrice).length;

  const header = (
    <View className="gap-3">
      {area ? (
        <ChoiceChips
          accessibleName="Sort by"
          options={SORT_ORDERS}
          selected={sortOrder}
          getLabel={(option) => SORT_LABELS[option]}
          onSelect={setSortOrder}
        />
      ) : (
        <FindCheapestButton />
      )}
      <LocationBanner />
      <AreaBanners result={result} />
      {!area && <Introduction />}
      {area && pricedCount === 0 && <EmptyArea result={result} />}
      {pricedCount > 0 && (
        <Section title={FUEL_NAMES[fuelType]} aside={formatCount(pricedCount, 'price')} />
      )}
    </View>
  );

  return (
    <Screen pageTitle="List">
      <ScreenHeader title="List">
        <FiltersButton label={area?.kind === 'box' ? 'Map area' : undefined} />
        <RoundButton icon="search" accessibleName="Search" onPress={openSearch} />
      </ScreenHeader>
      <ScreenList
        // A new search starts at the top of its list.
        key={`${fuelType} ${origin?.lat} ${origin?.lng}`}
        reload={result.reload}
        data={listings}
        keyExtractor={({ station }) => station.id}
        getItemType={({ price }) => (price ? 'priced' : 'unpriced')}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <>
            {index === pricedCount && (
              <View className="pt-3">
                <Section title="No recent price" />
              </View>
            )}
            <PanelRow
              isFirst={index === 0 || index === pricedCount}
              isLast={index === pricedCount - 1 || index === listings.length - 1}
            >
              <ListingRow listing={item} subtitle={describeStationWithTown(item.station, origin)} />
            </PanelRow>
          </>
        )}
      />
    </Screen>
  );
}
