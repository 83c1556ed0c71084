// Made-up stations, with Diesel 50ppm prices near R21.45.
import { MAJOR_BRANDS } from '../domain/brands';
import type { Coordinates } from '../domain/geo';
import { JOHANNESBURG, offsetCoordinates } from './coordinates';
import type { StationSeed } from './seeder';

type Template = [name: string, distanceKm: number, priceCents: number | null, ageHours: number];

/** Includes a tie (R21.45 at 3 km and 8 km), a 30 h old price, an 8-day-old one and a typo. */
const TEMPLATES: Template[] = [
  ['Kloof Corner', 0.06, 2249, 2],
  ['Acacia Motors', 3, 2145, 3],
  ['Hillside Garage', 8, 2145, 10],
  ['Protea Service Station', 1.6, 2190, 0.3],
  ['Midway Truck Stop', 12, 2105, 30],
  ['Old Mill Garage', 1.5, 2080, 8 * 24],
  ['Willow Park', 5.2, 2162, 75],
  ['Ridge Road Garage', 6.1, 2174, 130],
  ['Baobab Fuels', 4.1, 2215, 1],
  ['Sunbird Motors', 9.5, 2188, 6],
  ['Kraal Filling Station', 14, 2169, 14],
  ['Marula Auto', 17, 2158, 20],
  ['Vlei View Garage', 2.3, 2236, 50],
  ['Fynbos Fuel Stop', 7.2, 2228, 4],
  ['Koppie Motors', 10.8, 2204, 8],
  ['Jacaranda Garage', 15.5, 2241, 12],
  ['Station Street Fuels', 4.4, 3145, 5],
  ['Weaver Lane Motors', 3.6, null, 0],
  ['Farside Fuels', 27, 2095, 7],
  ['Long Haul Depot', 43, 2079, 18],
];

const STREETS = ['Main Road', 'Church Street', 'Market Street', 'River Road', 'Station Road'];

type Centre = Coordinates & {
  stationCount: number;
  /** For a coastal city: the sector, in degrees, that is on land. */
  landBearings?: [first: number, span: number];
};

const CENTRES: Centre[] = [
  { ...JOHANNESBURG, stationCount: TEMPLATES.length },
  { lat: -25.7479, lng: 28.2293, stationCount: 16 }, // Pretoria
  { lat: -33.9249, lng: 18.4241, stationCount: 16, landBearings: [92, 40] }, // Cape Town
  { lat: -29.8587, lng: 31.0218, stationCount: 16, landBearings: [255, 100] }, // Durban
  { lat: -33.9608, lng: 25.6022, stationCount: 12, landBearings: [260, 70] }, // Gqeberha
  { lat: -29.1183, lng: 26.2141, stationCount: 12 }, // Bloemfontein
  { lat: -32.3567, lng: 22.583, stationCount: 2 }, // Beaufort West
];

export type SampleStation = {
  station: StationSeed & { id: string };
  priceCents: number | null;
  ageHours: number;
};

export const SAMPLE_STATIONS: SampleStation[] = CENTRES.flatMap((centre, centreIndex) =>
  TEMPLATES.slice(0, centre.stationCount).map(([name, distanceKm, priceCents, ageHours], index) => {
    const [firstBearing, bearingSpan] = centre.landBearings ?? [0, 360];
    const bearingDegrees = firstBearing + ((index * 137) % bearingSpan);
    const station = {
      id: `00000000-0000-4000-8000-${String(centreIndex * 100 + index).padStart(12, '0')}`,
      name,
      brand: MAJOR_BRANDS[(index + 7) % MAJOR_BRANDS.length],
      address: `${7 + index * 7} ${STREETS[index % STREETS.length]}`,
      ...offsetCoordinates(centre, distanceKm, bearingDegrees),
    };
    return { station, priceCents, ageHours };
  }),
);
