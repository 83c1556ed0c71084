import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import {
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
  type Station,
  type Town,
} from '../../../domain/contract';
import type { Coordinates } from '../../../domain/geo';
import { useTextSearch } from '../../hooks/useTextSearch';
import { EmptyState } from '../ui/empty-state';
import { Footnote, Notice } from '../ui/notice';
import { PanelList } from '../ui/panel';
import { PressableRow } from '../ui/pressable-row';
import { Section } from '../ui/section';
import { SkeletonRows } from '../ui/skeleton-rows';
import { TextField } from '../ui/text-field';
import { StationChoices } from './StationChoices';

type TextSearchProps = {
  origin: Coordinates | null;
  autoFocus?: boolean;
  onSelectStation(station: Station): void;
  /** Without it, towns are not searched. */
  onSelectTown?(town: Town): void;
  /** Shown until the query is long enough. */
  suggestions?: ReactNode;
};

export function TextSearch({
  origin,
  autoFocus,
  onSelectStation,
  onSelectTown,
  suggestions,
}: TextSearchProps): ReactNode {
  const [text, setText] = useState('');
  const { state, stations, towns } = useTextSearch(text, origin, onSelectTown !== undefined);
  const isEmpty = stations.length === 0 && towns.length === 0;

  return (
    <>
      <View className="px-4 pb-3">
        <TextField
          label={onSelectTown ? 'Search for a town or station' : 'Search for a station'}
          placeholder={onSelectTown ? 'Town, station or street' : 'Name, brand, street or town'}
          value={text}
          onChangeText={setText}
          autoFocus={autoFocus}
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          enterKeyHint="search"
          clearButtonMode="while-editing"
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
        {state === 'tooShort' && (text !== '' || !suggestions) && (
          <Footnote icon="search" message={`Type at least ${MIN_QUERY_LENGTH} characters.`} />
        )}
        {state === 'tooShort' && suggestions}
        {state === 'loading' && isEmpty && <SkeletonRows accessibleName="Searching" rowCount={3} />}
        {state === 'offline' && (
          <Notice
            icon="cloud-offline-outline"
            message="Offline, so only the stations already on this device can be found."
          />
        )}
        {state === 'loaded' && isEmpty && (
          <EmptyState
            icon="search"
            title={`Nothing found for “${text.trim()}”`}
            message="Check the spelling, or try fewer words."
          />
        )}
        {onSelectTown && towns.length > 0 && (
          <Section title="Towns">
            <PanelList
              accessibleName="Towns"
              items={towns}
              getKey={({ name, lat, lng }) => `${name} ${lat} ${lng}`}
              renderItem={(town) => (
                <PressableRow
                  icon="business"
                  title={town.name}
                  subtitle={town.province}
                  onPress={() => onSelectTown(town)}
                />
              )}
            />
          </Section>
        )}
        <StationChoices
          title="Stations"
          stations={stations}
          origin={origin}
          onSelect={onSelectStation}
        />
      </ScrollView>
    </>
  );
}
