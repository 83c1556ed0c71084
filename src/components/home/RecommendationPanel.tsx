import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { BestStop } from '../../../domain/best-stop';
import type { Coordinates } from '../../../domain/geo';
import type { Recommendation } from '../../../domain/recommendation';
import { useNowMs } from '../../hooks/useNowMs';
import { formatLastPriceChange } from '../../utils/format-price';
import { describeStationBriefly } from '../../utils/format-station';
import { openStation } from '../navigation/navigate';
import { BestStopTag } from '../prices/PriceTags';
import { PriceWithAge } from '../prices/PriceWithAge';
import { DirectionsButton } from '../station/DirectionsButton';
import { AppText } from '../ui/app-text';
import { Notice } from '../ui/notice';
import { Divider, Panel } from '../ui/panel';
import { FillProfileButton } from './FillProfileButton';

function Saving({ bestStop }: { bestStop: BestStop }): ReactNode {
  if (bestStop.listing === bestStop.nearest) {
    return (
      <AppText>
        This is the nearest trusted price, and driving further won’t save you money.
      </AppText>
    );
  }
  const savingRand = Math.round(bestStop.savingCents / 100);
  return (
    <AppText>
      <AppText variant="label">
        {savingRand > 0 ? `Save about R${savingRand}` : 'Save under R1'}
      </AppText>{' '}
      over the nearest trusted price, after the fuel to get there and back.
    </AppText>
  );
}

type RecommendationPanelProps = { recommendation: Recommendation; origin: Coordinates };

export function RecommendationPanel({
  recommendation,
  origin,
}: RecommendationPanelProps): ReactNode {
  const nowMs = useNowMs();
  if (recommendation.kind !== 'bestStop') {
    const reason =
      recommendation.kind === 'pricesJustChanged'
        ? `Most of these prices are from before ${formatLastPriceChange(nowMs)}, and the garage next door has probably changed too.`
        : 'Every price here is old or unusual, so check the pump before you fill up.';
    return <Notice icon="help-circle-outline" message={`No best stop yet. ${reason}`} />;
  }

  const { station, price } = recommendation.listing;
  return (
    <Panel role="region" aria-label="Best stop" className="gap-3 p-4">
      <Pressable
        role="button"
        onPress={() => openStation(station.id)}
        className="flex-row flex-wrap items-end gap-x-3 active:opacity-60"
      >
        <View className="shrink grow basis-[7rem] gap-1">
          <BestStopTag />
          <AppText variant="heading">{station.name}</AppText>
          <AppText variant="detail" color="muted">
            {describeStationBriefly(station, origin)}
          </AppText>
        </View>
        <PriceWithAge price={price} variant="priceLarge" />
      </Pressable>
      <Divider />
      <Saving bestStop={recommendation} />
      <View className="flex-row flex-wrap gap-2">
        <DirectionsButton destination={station} />
        <FillProfileButton />
      </View>
    </Panel>
  );
}
