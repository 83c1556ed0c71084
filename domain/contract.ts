// The HTTP contract. The server parses requests with these schemas, and the app parses replies.
import { z } from 'zod';

import { FUEL_TYPES } from './fuel';
import { cleanText } from './text';

export const API_BASE_PATH = '/api/v1';
export const DEVICE_ID_HEADER = 'X-Device-Id';
export const MIN_QUERY_LENGTH = 3;
export const MAX_QUERY_LENGTH = 100;
export const MAX_RADIUS_KM = 300;
export const MAX_LISTING_COUNT = 2000;

export const idSchema = z.guid().toLowerCase();
export const fuelTypeSchema = z.enum(FUEL_TYPES);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
const timestampSchema = z.iso.datetime();

// Resources

export const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  brand: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  town: z.string().nullable(),
  address: z.string().nullable(),
});

const priceFields = {
  priceCents: z.int(),
  reportedAt: timestampSchema,
  lastActivityAt: timestampSchema,
  confirmations: z.int(),
};

const priceSchema = z.object({ reportId: z.string(), ...priceFields });

const reportSchema = z.object({
  id: z.string(),
  stationId: z.string(),
  fuelType: fuelTypeSchema,
  ...priceFields,
  mine: z.boolean(),
  confirmedByMe: z.boolean(),
});

const ownReportSchema = reportSchema.extend({ station: stationSchema });
const listingSchema = z.object({ station: stationSchema, price: priceSchema.nullable() });
const nationalMediansSchema = z.object({
  D50: z.int().nullable(),
  D10: z.int().nullable(),
  D500: z.int().nullable(),
  P93: z.int().nullable(),
  P95: z.int().nullable(),
});

const townSchema = z.object({
  name: z.string(),
  province: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export type Station = z.infer<typeof stationSchema>;
export type Price = z.infer<typeof priceSchema>;
export type Report = z.infer<typeof reportSchema>;
export type OwnReport = z.infer<typeof ownReportSchema>;
export type Listing = z.infer<typeof listingSchema>;
export type NationalMedians = z.infer<typeof nationalMediansSchema>;
export type Town = z.infer<typeof townSchema>;

// Request bodies

export const newStationSchema = z.object({
  id: idSchema,
  name: z
    .string()
    .overwrite(cleanText)
    .min(2, 'Enter a name of 2 to 80 characters')
    .max(80, 'Enter a name of 2 to 80 characters'),
  brand: z
    .string()
    .overwrite(cleanText)
    .max(40, 'Keep the brand to 40 characters')
    .nullish()
    .transform((brand) => brand || null),
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const newReportSchema = z.object({
  id: idSchema,
  stationId: idSchema,
  fuelType: fuelTypeSchema,
  /** Any number parses: the range is a server setting, and violating it is `bad_price`. */
  priceCents: z.number(),
});

export const newConfirmationSchema = z.object({ id: idSchema });

export type NewStation = z.infer<typeof newStationSchema>;
export type NewReport = z.infer<typeof newReportSchema>;
export type NewConfirmation = z.infer<typeof newConfirmationSchema>;

// Replies

const replySchema = z.object({ now: timestampSchema });

export const listingsReplySchema = replySchema.extend({
  listings: z.array(listingSchema),
  nationalMedians: nationalMediansSchema,
  truncated: z.boolean(),
});
export const stationSearchReplySchema = replySchema.extend({ stations: z.array(stationSchema) });
export const stationDetailReplySchema = replySchema.extend({
  station: stationSchema,
  prices: z.array(reportSchema),
  reports: z.array(reportSchema),
  nationalMedians: nationalMediansSchema,
});
export const stationReplySchema = replySchema.extend({ station: stationSchema });
export const reportReplySchema = replySchema.extend({ report: reportSchema });
export const ownReportsReplySchema = replySchema.extend({
  reports: z.array(ownReportSchema),
  nextCursor: z.string().nullable(),
});
export const townSearchReplySchema = replySchema.extend({ towns: z.array(townSchema) });
export const nearestTownReplySchema = replySchema.extend({ town: townSchema });
export const configReplySchema = replySchema.extend({
  priceMinCents: z.int(),
  priceMaxCents: z.int(),
});

export type ListingsReply = z.infer<typeof listingsReplySchema>;
export type StationSearchReply = z.infer<typeof stationSearchReplySchema>;
export type StationDetailReply = z.infer<typeof stationDetailReplySchema>;
export type StationReply = z.infer<typeof stationReplySchema>;
export type ReportReply = z.infer<typeof reportReplySchema>;
export type OwnReportsReply = z.infer<typeof ownReportsReplySchema>;
export type TownSearchReply = z.infer<typeof townSearchReplySchema>;
export type NearestTownReply = z.infer<typeof nearestTownReplySchema>;
export type ConfigReply = z.infer<typeof configReplySchema>;
