import type { Request } from 'express';
import { z } from 'zod';

import { MAX_RADIUS_KM } from '../../domain/contract';
import { computeBoundingBox, computeBoxCentre } from '../../domain/geo';
import { parseInput } from '../parse-input';
import type { Area } from '../prices/listings';
import {
  coordinatesTextSchema,
  latitudeTextSchema,
  longitudeTextSchema,
  numberTextSchema,
} from '../text-schemas';

const circleQuerySchema = coordinatesTextSchema.extend({
  radiusKm: numberTextSchema.pipe(z.number().positive().max(MAX_RADIUS_KM)),
});

const boxQuerySchema = z.object({
  bbox: z
    .string()
    .transform((text) => text.split(','))
    .pipe(
      z.tuple(
        [longitudeTextSchema, latitudeTextSchema, longitudeTextSchema, latitudeTextSchema],
        'expected west,south,east,north',
      ),
    )
    .transform(([west, south, east, north]) => ({ west, south, east, north }))
    .refine(
      ({ west, south, east, north }) => west <= east && south <= north,
      'expected west <= east and south <= north',
    ),
});

/** Parses `bbox` when it is present, and otherwise `lat`, `lng` and `radiusKm`. */
export function parseArea(query: Request['query']): Area {
  if ('bbox' in query) {
    const { bbox } = parseInput(boxQuerySchema, query);
    return { ...bbox, ...computeBoxCentre(bbox), radiusKm: null };
  }
  const circle = parseInput(circleQuerySchema, query);
  return { ...computeBoundingBox(circle), ...circle };
}
