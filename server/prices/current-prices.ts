import type { Listing } from '../../domain/contract';
import type { Coordinates } from '../../domain/geo';
import type { Database } from '../db/database';
import { defineStatement } from '../db/statement';
import { listNewestReports, type PriceKey, toPrice } from '../reports/report-sql';
import { getStation } from '../stations/station-sql';

type CurrentPriceRecord = PriceKey &
  Coordinates & { priceCents: number | null; lastActivityAtMs: number | null; listingJson: string };

const upsertCurrentPrice = defineStatement<CurrentPriceRecord>(`
  INSERT INTO current_prices
    (fuel_type, lat, lng, station_id, price_cents, last_activity_at_ms, listing_json)
  VALUES (:fuelType, :lat, :lng, :stationId, :priceCents, :lastActivityAtMs, :listingJson)
  ON CONFLICT DO UPDATE SET
    price_cents = excluded.price_cents,
    last_activity_at_ms = excluded.last_activity_at_ms,
    listing_json = excluded.listing_json`);

/**
 * Recomputes one row of `current_prices` from the source tables. Every transaction that changes a
 * station, a report or a confirmation calls this for the rows it affects.
 */
export function refreshCurrentPrice(database: Database, { stationId, fuelType }: PriceKey): void {
  const station = getStation(database, stationId);
  const [report] = listNewestReports(database, { stationId, fuelType, viewerKey: null, limit: 1 });
  const listing: Listing = { station, price: report ? toPrice(report) : null };
  upsertCurrentPrice(database).run({
    stationId,
    fuelType,
    lat: station.lat,
    lng: station.lng,
    priceCents: report?.priceCents ?? null,
    lastActivityAtMs: report?.lastActivityAtMs ?? null,
    listingJson: JSON.stringify(listing),
  });
}
