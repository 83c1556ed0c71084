import { z } from 'zod';

import { DEFAULT_FILL_PROFILE, type FillProfile } from './best-stop';

export const FILL_PRESETS = {
  Car: DEFAULT_FILL_PROFILE,
  Bakkie: { litres: 80, litresPer100Km: 11 },
  Truck: { litres: 400, litresPer100Km: 35 },
} satisfies Record<string, FillProfile>;

function createQuantitySchema(min: number, max: number): z.ZodType<number, string> {
  const message = `Enter ${min} to ${max}`;
  return z
    .string()
    .transform((text) => Number(text.replace(/\s|l$/gi, '').replace(',', '.')))
    .pipe(z.number(message).min(min, message).max(max, message));
}

/** Parses typed litres and consumption, with a decimal point or comma. */
export const fillProfileTextSchema = z.object({
  litres: createQuantitySchema(1, 2000),
  litresPer100Km: createQuantitySchema(1, 100),
});
