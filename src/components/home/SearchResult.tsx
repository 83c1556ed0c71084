import { useDeferredValue, useMemo, type ReactNode } from 'react';

import type { CircleArea } from '../../../domain/area';
import { compareListings } from '../../../domain/comparison';
import { isPriceRegulated } from '../../../domain/fuel';
import { formatPrice } from '../../../domain/money';
import { recommendStop } from '../../../domain/recommendation';
import type { AreaListings } from '../../hooks/useAreaListings';
import { useNowMs } from '../../hooks/useNowMs';
import { useStoreValue } from '../../hooks/useStoreValue';
import { formatLastPriceChange } from '../../utils/format-price';
import { AreaBanners } from '../status/AreaStatus';
import { Footnote } from '../ui/notice';
import { Section } from '../ui/section';
import { DistanceChart } from './DistanceChart';
import { EmptyResult } from './EmptyResult';
import { RankedList } from './RankedList';
import { RecommendationPanel } from './RecommendationPanel';
import { ResultSource } from './ResultSource';

type SearchResultProps = { circle: CircleArea; result: AreaListings };

export function SearchResult({ circle, result }: SearchResultProps): ReactNode {
  const nowMs = useNowMs();
  const fuelType = useStoreValue('settings', 'fuelType');
  const comparison = useMemo(() => compareListings(result.listings), [result.listings]);
  const recommendation = recommendStop(comparison, useStoreValue('settings', 'fillProfile'));
  const bestStop = recommendation.kind === 'bestStop' ? recommendation.listing : null;
  const { ranked, topTen, cheapestSinceChange, typicalCents } = comparison;
  // The chart is below the top ten, so it renders after them.
  const chart = useMemo(
    () => <DistanceChart comparison={comparison} bestStop={bestStop} radiusKm={circle.radiusKm} />,
    [comparison, bestStop, circle.radiusKm],
  );
  const deferredChart = useDeferredValue<ReactNode>(chart, null);

  return (
    <>
      <AreaBanners result={result} />
      <ResultSource result={result} />
      {isPriceRegulated(fuelType) && (
        <Footnote
          icon="information-circle-outline"
          message="The petrol price is regulated, so it should be the same across your area."
        />
      )}
      {ranked.length === 0 ? (
        <EmptyResult circle={circle} result={result} />
      ) : (
        <>
          <RecommendationPanel recommendation={recommendation} origin={circle} />
          {cheapestSinceChange.length > 0 && (
            <Section title={`Cheapest since ${formatLastPriceChange(nowMs)}`}>
              <RankedList
                accessibleName="Since the price change"
                listings={cheapestSinceChange}
                origin={circle}
                bestStop={bestStop}
              />
            </Section>
          )}
          <Section
            title={`Cheapest of ${ranked.length}`}
            aside={typicalCents === null ? null : `Typical ${formatPrice(typicalCents)}`}
          >
            <RankedList
              accessibleName="Cheapest stations"
              listings={topTen}
              origin={circle}
              bestStop={bestStop}
              isNumbered
            />
          </Section>
          {deferredChart}
        </>
      )}
    </>
  );
}
