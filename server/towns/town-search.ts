import type { Town } from '../../domain/contract';
import { splitFoldedWords } from '../../domain/text';
import { toTown, type TownRecord } from './towns';

const MAX_TOWN_SEARCH_RESULTS = 10;

/** A lower rank is a better match. */
const MATCH_RANK = {
  exactName: 0,
  exactOtherName: 1,
  prefix: 2,
  wordPrefixes: 3,
  substring: 4,
  none: Infinity,
} as const;

/** `joined` has no spaces, so that "capetown" and "Cape Town" are equal. */
type FoldedName = { words: string[]; joined: string };
type IndexEntry = { town: Town; name: FoldedName; allNames: FoldedName[] };

/** The towns with their names folded, largest population first. */
export type TownSearchIndex = readonly IndexEntry[];

function foldName(name: string): FoldedName {
  const words = splitFoldedWords(name);
  return { words, joined: words.join('') };
}

export function buildTownSearchIndex(towns: readonly TownRecord[]): TownSearchIndex {
  return towns
    .toSorted((a, b) => b.population - a.population)
    .map((record) => {
      const name = foldName(record.name);
      return { town: toTown(record), name, allNames: [name, ...record.otherNames.map(foldName)] };
    });
}

function hasWordPrefixes(name: FoldedName, query: FoldedName): boolean {
  return query.words.every((prefix) => name.words.some((word) => word.startsWith(prefix)));
}

function rankMatch({ name, allNames }: IndexEntry, query: FoldedName): number {
  if (name.joined === query.joined) return MATCH_RANK.exactName;
  if (allNames.some(({ joined }) => joined === query.joined)) return MATCH_RANK.exactOtherName;
  if (allNames.some(({ joined }) => joined.startsWith(query.joined))) return MATCH_RANK.prefix;
  if (allNames.some((candidate) => hasWordPrefixes(candidate, query)))
    return MATCH_RANK.wordPrefixes;
  if (allNames.some(({ joined }) => joined.includes(query.joined))) return MATCH_RANK.substring;
  return MATCH_RANK.none;
}

/** Returns the best matches first. The sort is stable, so larger towns lead within a rank. */
export function searchTowns(index: TownSearchIndex, queryText: string): Town[] {
  const query = foldName(queryText);
  if (query.words.length === 0) return [];
  return index
    .map((entry) => ({ town: entry.town, rank: rankMatch(entry, query) }))
    .filter(({ rank }) => rank !== MATCH_RANK.none)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_TOWN_SEARCH_RESULTS)
    .map(({ town }) => town);
}
