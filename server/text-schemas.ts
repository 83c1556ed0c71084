// Schemas for values that arrive as text: query parameters, CSV fields and settings.
import { z } from 'zod';

import {
  latitudeSchema,
  longitudeSchema,
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
} from '../domain/contract';
import { cleanText } from '../domain/text';

/** Stricter than `z.coerce.number()`, which reads "" as 0 and "0x10" as 16. */
export const numberTextSchema = z
  .string('expected a number')
  .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i, 'expected a number')
  .transform(Number);

export const positiveIntegerTextSchema = numberTextSchema.pipe(z.int().positive());
export const latitudeTextSchema = numberTextSchema.pipe(latitudeSchema);
export const longitudeTextSchema = numberTextSchema.pipe(longitudeSchema);
export const coordinatesTextSchema = z.object({
  lat: latitudeTextSchema,
  lng: longitudeTextSchema,
});

export const searchQuerySchema = z.object({
  q: z.string().overwrite(cleanText).min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH),
});
