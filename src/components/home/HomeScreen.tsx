import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAreaListings } from '../../hooks/useAreaListings';
import { useSearchCircle } from '../../hooks/useSearchArea';
import { useStoreValue } from '../../hooks/useStoreValue';
import { FiltersButton } from '../filters/FiltersButton';
import { FuelFilterRow } from '../filters/FuelFilterRow';
import { LocationBanner } from '../status/LocationBanner';
import { Screen, ScreenHeader } from '../ui/screen';
import { SkeletonRows } from '../ui/skeleton-rows';
import { useScrollProps } from '../ui/use-scroll-props';
import { FindCheapestButton } from './FindCheapestButton';
import { Introduction } from './Introduction';
import { ImminentPriceChange, NextPriceChange } from './PriceChangeNotices';
import { SearchResult } from './SearchResult';

export function HomeScreen(): ReactNode {
  const circle = useSearchCircle();
  const result = useAreaListings(circle, circle);
  const isLocating = useStoreValue('position', 'status') === 'locating';
  return (
    <Screen pageTitle="Cheapest fuel">
      <ScreenHeader title="Gooivol">
        <FiltersButton />
      </ScreenHeader>
      <ScrollView {...useScrollProps(result.reload)}>
        <View className="gap-3">
          <FuelFilterRow />
          <FindCheapestButton />
          <LocationBanner />
          <ImminentPriceChange />
          {circle && <SearchResult circle={circle} result={result} />}
          {!circle && isLocating && <SkeletonRows accessibleName="Finding your location" />}
          {!circle && !isLocating && <Introduction />}
          <NextPriceChange />
        </View>
      </ScrollView>
    </Screen>
  );
}
