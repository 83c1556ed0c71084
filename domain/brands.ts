import { foldText } from './text';

export const MAJOR_BRANDS = [
  'Engen',
  'Astron Energy',
  'Shell',
  'BP',
  'TotalEnergies',
  'Sasol',
  'Puma',
  'MBT',
] as const;

/** Splits `text` into folded words, with each brand as one word under its present name. */
export function splitCanonicalWords(text: string): string[] {
  return foldText(text)
    .replace(/\b(astron energy|caltex)\b/g, 'astron')
    .replace(/\btotal ?energies\b/g, 'total')
    .split(' ')
    .filter(Boolean);
}

const MAJOR_BRAND_WORDS = new Set(MAJOR_BRANDS.flatMap(splitCanonicalWords));

export function isMajorBrandWord(canonicalWord: string): boolean {
  return MAJOR_BRAND_WORDS.has(canonicalWord);
}

/** Returns true when `name` already states `brand`, under its present or former name. */
export function includesBrand(name: string, brand: string): boolean {
  const nameWords = splitCanonicalWords(name);
  return splitCanonicalWords(brand).every((word) => nameWords.includes(word));
}
