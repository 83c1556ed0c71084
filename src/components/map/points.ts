// The GeoJSON that style/point-layers.ts draws.
import type { Feature, FeatureCollection, Point } from 'geojson';

import { includesBrand, MAJOR_BRANDS } from '../../../domain/brands';
import type { Station } from '../../../domain/contract';
import type { Coordinates } from '../../../domain/geo';
import { formatPrice } from '../../../domain/money';
import { sortListings, type AssessedListing } from '../../../domain/ranking';
import type { Colors } from '../../theme/colors';
import { FRESHNESS_COLORS } from '../../theme/freshness-colors';
import { formatAge } from '../../utils/format-time';
import { createPointFeature } from './geometry';

type StationProperties = {
  stationId: string;
  color: string;
  /** Where stations collide, the lowest rank shows. */
  rank: number;
} & ({ caption: string } | { price: string; age: string; isSelected: boolean });

export type StationPoint = Feature<Point, StationProperties>;

/** Ranks the selected station first, and then the cheapest. */
export function createListingPoints(
  listings: readonly AssessedListing[],
  selectedStationId: string | null,
  colors: Colors,
): StationPoint[] {
  return sortListings(listings, 'price').map(({ station, price }, index) => {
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
      price: price ? formatPrice(price.priceCents) : '—',
      age: price ? formatAge(price.ageMs) : 'No price',
    });
  });
}

/** Captions each station with a known brand, because its name may need glyphs that are not bundled. */
export function createLandmarkPoints(stations: readonly Station[], colors: Colors): StationPoint[] {
  return stations.map((station) => {
    const brand = MAJOR_BRANDS.find((major) => includesBrand(station.brand ?? station.name, major));
    return createPointFeature(station, {
      stationId: station.id,
      color: colors.greyDot,
      rank: 0,
      caption: brand ?? 'Station',
    });
  });
}

export function collectPoints(
  stationPoints: readonly StationPoint[],
  fix: Coordinates | null,
): FeatureCollection {
  const fixPoints = fix ? [createPointFeature(fix, { isFix: true })] : [];
  return { type: 'FeatureCollection', features: [...stationPoints, ...fixPoints] };
}
