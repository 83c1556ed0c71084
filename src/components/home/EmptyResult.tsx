import type { ReactNode } from 'react';

import type { CircleArea } from '../../../domain/area';
import { compareByDistance, hasPrice, hideStalePrices } from '../../../domain/ranking';
import type { AreaListings } from '../../hooks/useAreaListings';
import { useSurroundings } from '../../hooks/useSurroundings';
import { EmptyArea } from '../status/AreaStatus';
import { Section } from '../ui/section';
import { RankedList } from './RankedList';

const UNPRICED_STATION_COUNT = 3;

type EmptyResultProps = { circle: CircleArea; result: AreaListings };

function Alternatives({ circle }: Pick<EmptyResultProps, 'circle'>): ReactNode {
  const nearestFirst = hideStalePrices(useSurroundings().listings).sort(compareByDistance);
  const sections = [
    { title: 'Nearest known price', listings: nearestFirst.filter(hasPrice).slice(0, 1) },
    {
      title: 'Nearest stations to report on',
      listings: nearestFirst.filter(({ price }) => !price).slice(0, UNPRICED_STATION_COUNT),
    },
  ];
  return sections
    .filter(({ listings }) => listings.length > 0)
    .map(({ title, listings }) => (
      <Section key={title} title={title}>
        <RankedList accessibleName={title} listings={listings} origin={circle} />
      </Section>
    ));
}

export function EmptyResult({ circle, result }: EmptyResultProps): ReactNode {
  const isFirstLoad = result.coverage !== 'complete' && result.loadState === 'loading';
  return (
    <>
      <EmptyArea result={result} />
      {!isFirstLoad && <Alternatives circle={circle} />}
    </>
  );
}
