import { useMemo, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Comparison } from '../../../domain/comparison';
import type { PricedListing } from '../../../domain/ranking';
import { formatCount } from '../../../domain/text';
import { openStation } from '../navigation/navigate';
import { AppText } from '../ui/app-text';
import { Panel } from '../ui/panel';
import { Section } from '../ui/section';
import { useMeasuredWidth } from '../ui/use-measured-width';
import {
  buildDistanceChartModel,
  CHART_HEIGHT,
  describeFrontier,
  findTappedDot,
  selectPlottedListings,
} from './distance-chart-model';
import { BestStopMarker, DistancePlot } from './DistancePlot';

type DistanceChartProps = {
  comparison: Comparison;
  bestStop: PricedListing | null;
  radiusKm: number;
};

export function DistanceChart({ comparison, bestStop, radiusKm }: DistanceChartProps): ReactNode {
  const { frontier, ranked } = comparison;
  const [width, handleLayout] = useMeasuredWidth();
  const model = useMemo(
    () => buildDistanceChartModel(selectPlottedListings(comparison), frontier, radiusKm, width),
    [comparison, frontier, radiusKm, width],
  );
  if (model.dots.length < 2) return null;

  const bestStopDot = model.frontierDots.find(({ listing }) => listing === bestStop);
  const omittedCount = ranked.length - model.dots.length;

  function openTappedStation({ nativeEvent }: GestureResponderEvent): void {
    const dot = findTappedDot(model.dots, { x: nativeEvent.locationX, y: nativeEvent.locationY });
    if (dot) openStation(dot.listing.station.id);
  }

  return (
    <Section title="How far for how much">
      <Panel className="gap-2 p-4">
        <View
          accessible
          role="img"
          aria-label={describeFrontier(frontier)}
          onLayout={handleLayout}
          onStartShouldSetResponder={() => true}
          onResponderRelease={openTappedStation}
          // Makes a tap's location relative to this view, whichever shape is under it.
          style={{ height: CHART_HEIGHT, pointerEvents: 'box-only' }}
        >
          {width > 0 && (
            <Svg width={width} height={CHART_HEIGHT}>
              <DistancePlot model={model} />
              {bestStopDot && <BestStopMarker dot={bestStopDot} left={model.left} />}
            </Svg>
          )}
        </View>
        <AppText variant="detail" color="muted">
          {frontier.length > 0 &&
            'The line is the lowest trusted price within each distance, as the crow flies. '}
          Tap a dot to open its station.
          {omittedCount > 0 && ` Not shown: ${formatCount(omittedCount, 'unusual price')}.`}
        </AppText>
      </Panel>
    </Section>
  );
}
