import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { MIN_QUERY_LENGTH, type Station, type Town } from '../../domain/contract';
import type { Coordinates } from '../../domain/geo';
import { filterStationsByQuery, sortStationsByDistance } from '../../domain/station-search';
import { cleanText } from '../../domain/text';
import { useRuntime } from '../runtime/RuntimeProvider';
import { useKnownStations } from './useCache';
import { useLoadState, type LoadState } from './useLoadState';

const DEBOUNCE_DELAY_MS = 500;

type TextSearchResult = { state: LoadState | 'tooShort'; stations: Station[]; towns: Town[] };

/** Searches the server for `text`, or the cached stations when it cannot be reached. */
export function useTextSearch(
  text: string,
  origin: Coordinates | null,
  includesTowns: boolean,
): TextSearchResult {
  const { api } = useRuntime();
  const typedQuery = cleanText(text);
  const [query] = useDebounce(typedQuery, DEBOUNCE_DELAY_MS);
  const search = useQuery({
    queryKey: ['search', query, origin, includesTowns],
    enabled: query.length >= MIN_QUERY_LENGTH,
    queryFn: async () => {
      const [{ stations }, townReply] = await Promise.all([
        api.searchStations(query, origin),
        includesTowns ? api.searchTowns(query) : null,
      ]);
      // The server sorted by the distance from the rounded origin.
      return { stations: sortStationsByDistance(stations, origin), towns: townReply?.towns ?? [] };
    },
  });
  const state = useLoadState(search);

  const knownStations = useKnownStations();
  const cachedMatches = useMemo(
    () =>
      state === 'offline' ? filterStationsByQuery([...knownStations.values()], query, origin) : [],
    [state, knownStations, query, origin],
  );

  if (typedQuery.length < MIN_QUERY_LENGTH) return { state: 'tooShort', stations: [], towns: [] };
  if (typedQuery !== query) return { state: 'loading', stations: [], towns: [] };
  return { state, ...(search.data ?? { stations: cachedMatches, towns: [] }) };
}
