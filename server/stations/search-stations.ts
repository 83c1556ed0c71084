import type { Station } from '../../domain/contract';
import type { Coordinates } from '../../domain/geo';
import { MAX_STATION_SEARCH_RESULTS } from '../../domain/station-search';
import { splitFoldedWords } from '../../domain/text';
import type { Database } from '../db/database';
import { defineStatement } from '../db/statement';
import { STATION_COLUMNS } from './station-sql';

type WordParameters = { longestWord: string; otherWordsJson: string };

function buildSearchSql(orderBy: string): string {
  // The longest word rejects most rows before the slower json_each subquery runs.
  return `
    SELECT ${STATION_COLUMNS}
    FROM stations
    WHERE instr(search_text, :longestWord)
      AND NOT EXISTS (SELECT 1 FROM json_each(:otherWordsJson) WHERE NOT instr(search_text, value))
    ORDER BY ${orderBy}
    LIMIT ${MAX_STATION_SEARCH_RESULTS}`;
}

const selectMatchesByName = defineStatement<WordParameters, Station>(buildSearchSql('search_text'));
const selectMatchesByDistance = defineStatement<WordParameters & Coordinates, Station>(
  buildSearchSql('distance_km(:lat, :lng, lat, lng)'),
);

/** Returns the matches nearest to `origin` first, or in alphabetical order without one. */
export function searchStations(
  database: Database,
  query: string,
  origin: Coordinates | null,
): Station[] {
  const [longestWord, ...otherWords] = splitFoldedWords(query).sort((a, b) => b.length - a.length);
  if (longestWord === undefined) return [];

  const words = { longestWord, otherWordsJson: JSON.stringify(otherWords) };
  return origin
    ? selectMatchesByDistance(database).all({ ...words, ...origin })
    : selectMatchesByName(database).all(words);
}
