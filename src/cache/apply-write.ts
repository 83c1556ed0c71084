// The effect of a write on loaded data. Screens apply pending writes when they render, and the
// cache applies a write permanently once the server has stored it. Applying one twice is harmless.
import type { Listing, OwnReport, Price, Report } from '../../domain/contract';
import type { FuelType } from '../../domain/fuel';
import { toIsoTimestamp } from '../../domain/time';
import type { Write, WriteOf } from '../outbox/write';

export function toPrice(report: Report): Price {
  const { id, priceCents, reportedAt, lastActivityAt, confirmations } = report;
  return { reportId: id, priceCents, reportedAt, lastActivityAt, confirmations };
}

function toOwnReport(write: WriteOf<'report'>): OwnReport {
  const reportedAt = toIsoTimestamp(write.createdAtMs);
  return {
    id: write.id,
    station: write.station,
    stationId: write.station.id,
    fuelType: write.fuelType,
    priceCents: write.priceCents,
    reportedAt,
    lastActivityAt: reportedAt,
    confirmations: 0,
    mine: true,
    confirmedByMe: false,
  };
}

function addConfirmation<T extends Price | Report>(target: T, write: WriteOf<'confirm'>): T {
  return {
    ...target,
    confirmations: Math.max(target.confirmations, write.confirmations),
    lastActivityAt: toIsoTimestamp(Math.max(Date.parse(target.lastActivityAt), write.createdAtMs)),
  };
}

/** `reports` is ordered newest first. A report write is prepended whatever its station. */
export function applyWriteToReports<T extends Report>(
  reports: (T | OwnReport)[],
  write: Write,
): (T | OwnReport)[] {
  switch (write.kind) {
    case 'report':
      return reports.some(({ id }) => id === write.id) ? reports : [toOwnReport(write), ...reports];
    case 'confirm':
      return reports.map((report) =>
        report.id === write.reportId
          ? { ...addConfirmation(report, write), confirmedByMe: true }
          : report,
      );
    case 'delete':
      return reports.filter(({ id }) => id !== write.reportId);
    default:
      return reports;
  }
}

function applyWriteToPrice(price: Price | null, fuelType: FuelType, write: Write): Price | null {
  if (write.kind === 'report' && write.fuelType === fuelType && write.id !== price?.reportId) {
    return toPrice(toOwnReport(write));
  }
  if (write.kind === 'confirm' && write.reportId === price?.reportId) {
    return addConfirmation(price, write);
  }
  // The previous price is unknown until the station's detail is fetched.
  return write.kind === 'delete' && write.reportId === price?.reportId ? null : price;
}

/** Adds the write's station to `listings` if it is missing, whatever its position. */
export function applyWriteToListings(
  listings: Listing[],
  fuelType: FuelType,
  write: Write,
): Listing[] {
  if (write.kind === 'erase') return listings;
  const listed = listings.find(({ station }) => station.id === write.station.id);
  return upsertListing(listings, {
    station: listed?.station ?? write.station,
    price: applyWriteToPrice(listed?.price ?? null, fuelType, write),
  });
}

export function upsertListing(listings: readonly Listing[], listing: Listing): Listing[] {
  return [...listings.filter(({ station }) => station.id !== listing.station.id), listing];
}
