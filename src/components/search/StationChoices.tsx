import type { ReactNode } from 'react';

import type { Station } from '../../../domain/contract';
import type { Coordinates } from '../../../domain/geo';
import { describeStation } from '../../utils/format-station';
import { PanelList } from '../ui/panel';
import { PressableRow } from '../ui/pressable-row';
import { Section } from '../ui/section';

type StationChoicesProps = {
  title: string;
  stations: readonly Station[];
  origin: Coordinates | null;
  onSelect(station: Station): void;
};

export function StationChoices({
  title,
  stations,
  origin,
  onSelect,
}: StationChoicesProps): ReactNode {
  if (stations.length === 0) return null;
  return (
    <Section title={title}>
      <PanelList
        accessibleName={title}
        items={stations}
        getKey={({ id }) => id}
        renderItem={(station) => (
          <PressableRow
            icon="location"
            title={station.name}
            subtitle={describeStation(station, origin)}
            onPress={() => onSelect(station)}
          />
        )}
      />
    </Section>
  );
}
