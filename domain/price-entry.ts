import { z } from 'zod';

import {
  differsByMoreThanPercent,
  formatAmount,
  formatPriceRangeError,
  isPriceInRange,
  type PriceRange,
} from './money';
import { cleanText } from './text';

const PRICE_PATTERN = /^r? ?(\d+)(?:[.,](\d*))? ?(?:(?:\/|p\/|per) ?l(?:itre)?)?$/i;
const MAX_RAND_DIGITS = 2;
const MAX_DECIMALS = 2;
const LARGE_DIFFERENCE_PERCENT = 15;

type PriceDigits = { integerDigits: string; decimalDigits: string | undefined };

function splitPriceText(text: string): PriceDigits | null {
  const [, integerDigits, decimalDigits] =
    PRICE_PATTERN.exec(cleanText(text).normalize('NFKC')) ?? [];
  return integerDigits === undefined ? null : { integerDigits, decimalDigits };
}

function convertToCents({ integerDigits, decimalDigits }: PriceDigits): number {
  // Without a separator, "21" is rand and "2145" is cents.
  const isCents = decimalDigits === undefined && integerDigits.length > MAX_RAND_DIGITS;
  const centDigits = isCents ? '' : (decimalDigits ?? '').padEnd(MAX_DECIMALS, '0');
  return Number.parseInt(integerDigits + centDigits, 10);
}

/** Creates the schema that parses typed or pasted text into whole cents within `range`. */
export function createPriceTextSchema(range: PriceRange): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const digits = splitPriceText(text);
    if ((digits?.decimalDigits?.length ?? 0) > MAX_DECIMALS) {
      context.addIssue('Use at most two decimals');
      return z.NEVER;
    }
    const priceCents = digits && convertToCents(digits);
    if (priceCents === null || !isPriceInRange(priceCents, range)) {
      context.addIssue(formatPriceRangeError(range));
      return z.NEVER;
    }
    return priceCents;
  });
}

/** Returns true when the driver must confirm `priceCents` before it is reported. */
export function isLargeDifference(priceCents: number, referenceCents: number): boolean {
  return differsByMoreThanPercent(priceCents, referenceCents, LARGE_DIFFERENCE_PERCENT);
}

/** Inserts the decimal point once four bare digits are typed: "2145" becomes "21.45". */
export function punctuatePriceText(text: string, range: PriceRange): string {
  // With a maximum of R100 or more, a fifth digit may follow.
  const isComplete = /^\d{4}$/.test(text) && Number(text) * 10 > range.priceMaxCents;
  return isComplete ? formatAmount(Number(text)) : text;
}
