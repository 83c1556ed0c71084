import { randomUUID } from 'node:crypto';

import type { Report, Station } from '../domain/contract';
import type { FuelType } from '../domain/fuel';
import { DEFAULT_PRICE_RANGE } from '../domain/money';
import { confirmReport } from '../server/confirmations/confirm-report';
import type { ServerContext } from '../server/context';
import { addReport } from '../server/reports/add-report';
import { createStation } from '../server/stations/add-station';
import { JOHANNESBURG, offsetCoordinates } from './coordinates';

/** Without `lat` and `lng`, the station is `distanceKm` from Johannesburg. */
export type StationSeed = Partial<Omit<Station, 'town'>> & {
  name: string;
  distanceKm?: number;
  bearingDegrees?: number;
};

export type ReportSeed = {
  priceCents: number;
  fuelType?: FuelType;
  ageMs?: number;
  confirmations?: number;
  deviceId?: string;
};

export type Seeder = {
  addStation(seed: StationSeed): Station;
  addReport(station: Station, seed: ReportSeed): Report;
  addPricedStation(seed: StationSeed & ReportSeed): Station;
};

/** Creates backdated data through the server's own write functions, as made-up devices. */
export function createSeeder(context: Omit<ServerContext, 'priceRange'>): Seeder {
  const seeder: Seeder = {
    addStation: (seed) => {
      const { id = randomUUID(), name, brand = null, address = null } = seed;
      const offset = offsetCoordinates(JOHANNESBURG, seed.distanceKm ?? 0, seed.bearingDegrees);
      const { lat = offset.lat, lng = offset.lng } = seed;
      const source = { deviceKey: null, osmRef: null };
      return createStation(context, { id, name, brand, address, lat, lng }, source);
    },

    addReport: (station, seed) => {
      const { priceCents, fuelType = 'D50', ageMs = 0, confirmations = 0 } = seed;
      const reportedAtMs = context.clock.getNowMs() - Math.round(ageMs);
      const clock = { getNowMs: () => reportedAtMs };
      const backdated = { ...context, clock, priceRange: DEFAULT_PRICE_RANGE };
      const newReport = { id: randomUUID(), stationId: station.id, fuelType, priceCents };
      let report = addReport(backdated, seed.deviceId ?? randomUUID(), newReport).resource;
      while (report.confirmations < confirmations) {
        const confirmation = { id: randomUUID(), reportId: report.id };
        report = confirmReport(backdated, randomUUID(), confirmation).resource;
      }
      return report;
    },

    addPricedStation: (seed) => {
      const station = seeder.addStation(seed);
      seeder.addReport(station, seed);
      return station;
    },
  };
  return seeder;
}
