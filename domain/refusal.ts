import { z } from 'zod';

import { stationSchema } from './contract';

export const STATUS_BY_REFUSAL_CODE = {
  bad_request: 400,
  own_report: 403,
  not_yours: 403,
  https_required: 403,
  not_found: 404,
  duplicate_station: 409,
  already_confirmed: 409,
  id_taken: 409,
  too_large: 413,
  bad_price: 422,
  outside_country: 422,
  rate_limited: 429,
  internal_error: 500,
  busy: 503,
} as const;

export type RefusalCode = keyof typeof STATUS_BY_REFUSAL_CODE;

export const refusalReplySchema = z.object({
  error: z.object({
    /** A string, not an enum, so that an installed app can show codes added after its release. */
    code: z.string(),
    message: z.string(),
    /** With `duplicate_station`: the existing station. */
    station: stationSchema.optional(),
    /** With `rate_limited`: the time until the request would be accepted. */
    retryAfterSeconds: z.number().optional(),
    /** With `rate_limited`: the device's own report whose deletion lifts the limit, if any. */
    blockingReportId: z.string().optional(),
  }),
});

export type Refusal = z.infer<typeof refusalReplySchema>['error'];

/** Messages for the refusals that the app also detects without a request. */
export const REFUSAL_MESSAGES = {
  own_report: "You can't confirm your own report",
  already_confirmed: "You've already confirmed this price",
  outside_country: 'That spot is outside South Africa',
} as const satisfies Partial<Record<RefusalCode, string>>;
