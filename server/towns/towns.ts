import type { Town } from '../../domain/contract';
import { computeDistanceKm, type Coordinates } from '../../domain/geo';

/** `otherNames` holds former names and names in other languages. */
export type TownRecord = Town & { population: number; otherNames: readonly string[] };

export function toTown({ name, province, lat, lng }: TownRecord): Town {
  return { name, province, lat, lng };
}

export function findNearestTown(towns: readonly TownRecord[], point: Coordinates): Town {
  let nearestTown: TownRecord | undefined;
  let minDistanceKm = Infinity;
  for (const town of towns) {
    const distanceKm = computeDistanceKm(point, town);
    if (distanceKm < minDistanceKm) {
      nearestTown = town;
      minDistanceKm = distanceKm;
    }
  }
  if (!nearestTown) throw new Error('towns must not be empty');
  return toTown(nearestTown);
}
