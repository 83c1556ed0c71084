import { scaleLinear } from 'd3-scale';

import type { Comparison } from '../../../domain/comparison';
import { computeMedianCents } from '../../../domain/median';
import { formatPrice } from '../../../domain/money';
import { isLargeDifference } from '../../../domain/price-entry';
import type { PricedListing } from '../../../domain/ranking';
import { formatDistance } from '../../utils/format-station';
import type { ChartPoint } from '../charts/StepLine';

export const CHART_HEIGHT = 180;
const MARGIN = { top: 14, right: 8, bottom: 28, left: 56 };
const PRICE_PADDING_CENTS = 10;
const TAP_RADIUS = 22;

export type ChartDot = ChartPoint & { listing: PricedListing };
type AxisTick = { position: number; label: string };

export type DistanceChartModel = {
  dots: ChartDot[];
  frontierDots: ChartDot[];
  priceTicks: AxisTick[];
  distanceTicks: AxisTick[];
  left: number;
  right: number;
};

/** Leaves out the doubted prices that are far from the rest, which would flatten the scale. */
export function selectPlottedListings({ ranked, typicalCents }: Comparison): PricedListing[] {
  const referenceCents =
    typicalCents ?? computeMedianCents(ranked.map(({ price }) => price.priceCents)) ?? 0;
  return ranked.filter(({ price: { doubt, priceCents } }) => {
    if (doubt === 'unusuallyLow' || doubt === 'unusuallyHigh') return false;
    // A typo from before the price change carries that doubt instead of `unusual`.
    return doubt === null || !isLargeDifference(priceCents, referenceCents);
  });
}

export function buildDistanceChartModel(
  plotted: readonly PricedListing[],
  frontier: readonly PricedListing[],
  radiusKm: number,
  width: number,
): DistanceChartModel {
  const pricesCents = plotted.map(({ price }) => price.priceCents);
  const right = width - MARGIN.right;
  const scaleX = scaleLinear([0, radiusKm], [MARGIN.left, right]);
  const scaleY = scaleLinear(
    [
      Math.min(...pricesCents) - PRICE_PADDING_CENTS,
      Math.max(...pricesCents) + PRICE_PADDING_CENTS,
    ],
    [CHART_HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(4);
  const toDot = (listing: PricedListing): ChartDot => ({
    listing,
    x: Math.round(scaleX(listing.distanceKm)),
    y: Math.round(scaleY(listing.price.priceCents)),
  });
  return {
    dots: plotted.map(toDot),
    frontierDots: frontier.map(toDot),
    priceTicks: scaleY
      .ticks(4)
      .map((cents) => ({ position: scaleY(cents), label: formatPrice(cents) })),
    distanceTicks: scaleX
      .ticks(5)
      .map((km) => ({ position: scaleX(km), label: km === radiusKm ? `${km} km` : String(km) })),
    left: MARGIN.left,
    right,
  };
}

/** Returns the dot nearest to `tap` within `TAP_RADIUS`. Separate targets would overlap. */
export function findTappedDot(dots: readonly ChartDot[], tap: ChartPoint): ChartDot | undefined {
  const measureOffset = ({ x, y }: ChartPoint): number => Math.hypot(x - tap.x, y - tap.y);
  return dots
    .filter((dot) => measureOffset(dot) <= TAP_RADIUS)
    .sort((a, b) => measureOffset(a) - measureOffset(b))[0];
}

/** Returns the chart as a sentence, for screen readers. */
export function describeFrontier(frontier: readonly PricedListing[]): string {
  if (frontier.length === 0) return 'Price against distance. No price here is trusted.';
  const steps = frontier.map(
    ({ station, price, distanceKm }) =>
      `${formatPrice(price.priceCents)} at ${station.name}, ${formatDistance(distanceKm)} away`,
  );
  return `Price against distance. The nearest trusted price is ${steps.join('; then ')}.`;
}
