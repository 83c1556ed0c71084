// The GeoJSON that style/feature-layers.ts draws over the base map.
import type { Feature, FeatureCollection, Point } from 'geojson';

import { includesBrand, MAJOR_BRANDS } from '../../../domain/brands';
import type { Station } from '../../../domain/contract';
import { computeBoundingBox, type Circle, type Coordinates } from '../../../domain/geo';
import { formatPrice } from '../../../domain/money';
import { sortListings, type AssessedListing, type AssessedPrice } from '../../../domain/ranking';
import type { Colors } from '../../theme/colors';
import { FRESHNESS_COLORS } from '../../theme/freshness-colors';
import { isLabelledDoubt } from '../../utils/format-price';
import { formatDistance } from '../../utils/format-station';
import { formatAge } from '../../utils/format-time';
import { createPointFeature } from './geometry';

/** The map has no streets, so rings around the fix give the driver a scale to place a pin by. */
const RING_RADII_KM = [0.05, 0.1, 0.2, 0.5];
const RING_SEGMENT_COUNT = 72;

type StationProperties = {
  stationId: string;
  color: string;
  /** Where stations collide, the lowest rank shows. */
  rank: number;
} & ({ caption: string } | { price: string; age: string; isSelected: boolean });

export type StationFeature = Feature<Point, StationProperties>;

type PriceMapContent = {
  listings: readonly AssessedListing[];
  selectedStationId: string | null;
  fix: Coordinates | null;
  colors: Colors;
};

function collectFeatures(features: Feature[], fix: Coordinates | null): FeatureCollection {
  const fixFeatures = fix ? [createPointFeature(fix, { isFix: true })] : [];
  return { type: 'FeatureCollection', features: [...features, ...fixFeatures] };
}

/** A pin has no room for a doubt's label, so it shows "?" and its card shows the label. */
function formatPinPrice({ priceCents, doubt }: AssessedPrice): string {
  return formatPrice(priceCents) + (isLabelledDoubt(doubt) ? '?' : '');
}

/** Ranks the selected station first, and then the cheapest. */
export function createPriceFeatures({
  listings,
  selectedStationId,
  fix,
  colors,
}: PriceMapContent): FeatureCollection {
  const pins = sortListings(listings, 'price').map(({ station, price }, index): StationFeature => {
    const isSelected = station.id === selectedStationId;
    const dot = {
      stationId: station.id,
      color: price ? colors[FRESHNESS_COLORS[price.freshness].dot] : colors.greyDot,
      rank: isSelected ? 0 : index + 1,
    };
    if (!price && !isSelected) return createPointFeature(station, { ...dot, caption: 'No price' });
    return createPointFeature(station, {
      ...dot,
      isSelected,
      price: price ? formatPinPrice(price) : '—',
      age: price ? formatAge(price.ageMs) : 'No price',
    });
  });
  return collectFeatures(pins, fix);
}

function createDistanceRing(circle: Circle): Feature[] {
  const { lat, lng, radiusKm } = circle;
  const { east, north, south } = computeBoundingBox(circle);
  const coordinates = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / RING_SEGMENT_COUNT;
    return [lng + (east - lng) * Math.sin(angle), lat + (north - lat) * Math.cos(angle)];
  });
  return [
    {
      type: 'Feature',
      geometry: { type: 'LineString', coordinates },
      properties: { isRing: true },
    },
    createPointFeature({ lat: south, lng }, { caption: formatDistance(radiusKm) }),
  ];
}

export function createPickerFeatures(
  stations: readonly Station[],
  fix: Coordinates | null,
  colors: Colors,
): FeatureCollection {
  const dots = stations.map((station): StationFeature => {
    // A known brand is the caption, because a name may need glyphs that are not bundled.
    const brand = MAJOR_BRANDS.find((major) => includesBrand(station.brand ?? station.name, major));
    return createPointFeature(station, {
      stationId: station.id,
      color: colors.greyDot,
      rank: 0,
      caption: brand ?? 'Station',
    });
  });
  const rings = RING_RADII_KM.flatMap((radiusKm) =>
    fix ? createDistanceRing({ ...fix, radiusKm }) : [],
  );
  return collectFeatures([...dots, ...rings], fix);
}
