import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time';

/** Diesel 50ppm on Saturday 9 January 2027 at 12:00 SAST, as in docs/ranking.md. */
export const WORKED_EXAMPLE = [
  { name: 'Station Street Fuels', distanceKm: 4.4, priceCents: 2145, ageMs: 20 * MS_PER_MINUTE },
  { name: 'Ridge Road Garage', distanceKm: 6.1, priceCents: 2980, ageMs: 96 * MS_PER_HOUR },
  { name: 'Midway Truck Stop', distanceKm: 12, priceCents: 3045, ageMs: 30 * MS_PER_HOUR },
  { name: 'Acacia Motors', distanceKm: 2.6, priceCents: 3145, ageMs: 3 * MS_PER_HOUR },
  { name: 'Willow Park', distanceKm: 5.2, priceCents: 3145, ageMs: 75 * MS_PER_HOUR },
  { name: 'Hillside Garage', distanceKm: 9, priceCents: 3199, ageMs: 10 * MS_PER_HOUR },
  { name: 'Kloof Corner', distanceKm: 0.8, priceCents: 3249, ageMs: 2 * MS_PER_HOUR },
  { name: 'Old Mill Garage', distanceKm: 1.5, priceCents: 2800, ageMs: 8 * MS_PER_DAY },
  { name: 'Farside Fuels', distanceKm: 21, priceCents: 2700, ageMs: MS_PER_HOUR },
];
