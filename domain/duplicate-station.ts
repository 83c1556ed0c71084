import computeEditDistance from 'damerau-levenshtein';

import { isMajorBrandWord, splitCanonicalWords } from './brands';
import { computeDistanceKm, type Coordinates } from './geo';
import { compareByDistance } from './ranking';

export const DUPLICATE_RADIUS_KM = 0.1;
/** A name made only of filler words matches any station within this radius. */
const FILLER_NAME_RADIUS_KM = 0.03;
const MIN_LETTERS_FOR_TYPO = 4;

const FILLER_WORDS = new Set(['garage', 'motors', 'service', 'filling', 'station', 'vulstasie']);

const COMPASS_POINT_PATTERNS = [
  /^(n|north|northbound|noord)$/,
  /^(s|south|southbound|suid)$/,
  /^(e|east|eastbound|oos)$/,
  /^(w|west|westbound|wes)$/,
];

export type StationIdentity = Coordinates & { name: string; brand?: string | null };

type ParsedName = {
  /** The name's words, without fillers. */
  words: string[];
  /** The words of the brand field, and any major brand in the name. */
  brandWords: string[];
  /** A key that is equal for names with the same compass points, and empty for names with none. */
  compassKey: string;
};

/** Splits `text` into canonical words, without fillers such as "garage". */
export function splitSignificantWords(text: string): string[] {
  return splitCanonicalWords(text).filter((word) => !FILLER_WORDS.has(word));
}

function parseName({ name, brand }: StationIdentity): ParsedName {
  const words = splitSignificantWords(name);
  const brandFieldWords = splitSignificantWords(brand ?? '');
  const majorBrandWords = [...words, ...brandFieldWords].filter(isMajorBrandWord);
  const minorBrand = brandFieldWords.some(isMajorBrandWord) ? '' : brandFieldWords.join('');
  return {
    words,
    brandWords: [...majorBrandWords, minorBrand].filter(Boolean),
    compassKey: COMPASS_POINT_PATTERNS.filter((pattern) =>
      words.some((word) => pattern.test(word)),
    ).join(),
  };
}

function isSameWord(a: string, b: string): boolean {
  if (a === b) return true;
  if (COMPASS_POINT_PATTERNS.some((pattern) => pattern.test(a) && pattern.test(b))) return true;
  // A different digit is a different road or number, not a typo.
  if (/\d/.test(a + b) || Math.max(a.length, b.length) < MIN_LETTERS_FOR_TYPO) return false;
  return computeEditDistance(a, b).steps <= 1;
}

function includesWord(words: readonly string[], word: string): boolean {
  return words.some((candidate) => isSameWord(candidate, word));
}

function haveDifferentBrands(a: ParsedName, b: ParsedName): boolean {
  const bothBranded = a.brandWords.length > 0 && b.brandWords.length > 0;
  return bothBranded && !a.brandWords.some((word) => includesWord(b.brandWords, word));
}

function haveDifferentCompassPoints(a: ParsedName, b: ParsedName): boolean {
  return a.compassKey !== '' && b.compassKey !== '' && a.compassKey !== b.compassKey;
}

/** Ignores word boundaries as well, so that "Quick Stop" is contained in "Quickstop". */
function containsName(outer: ParsedName, inner: ParsedName): boolean {
  const outerWords = [...outer.words, ...outer.brandWords, outer.words.join('')];
  return (
    inner.words.every((word) => includesWord(outerWords, word)) ||
    outerWords.includes(inner.words.join(''))
  );
}

function areNamesSimilar(a: ParsedName, b: ParsedName, distanceKm: number): boolean {
  if (haveDifferentBrands(a, b) || haveDifferentCompassPoints(a, b)) return false;
  if (a.words.length === 0 || b.words.length === 0) return distanceKm <= FILLER_NAME_RADIUS_KM;
  return containsName(a, b) || containsName(b, a);
}

/** Returns the nearest of `stations` that is within 100 m of `candidate` and has a similar name. */
export function findDuplicateStation<T extends StationIdentity>(
  candidate: StationIdentity,
  stations: readonly T[],
): T | undefined {
  const candidateName = parseName(candidate);
  return stations
    .map((station) => ({ station, distanceKm: computeDistanceKm(candidate, station) }))
    .filter(({ distanceKm }) => distanceKm <= DUPLICATE_RADIUS_KM)
    .sort(compareByDistance)
    .find(({ station, distanceKm }) =>
      areNamesSimilar(candidateName, parseName(station), distanceKm),
    )?.station;
}
