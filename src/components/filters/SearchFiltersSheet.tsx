import { memo, type ReactNode } from 'react';

import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { searchNearDevice, setSearchRadius } from '../../runtime/search-area';
import { RADIUS_OPTIONS_KM } from '../../store/settings';
import { openSearch } from '../navigation/navigate';
import { ChoiceChips } from '../ui/choice-chips';
import { Section } from '../ui/section';
import { Sheet, type SheetRef } from '../ui/sheet';
import { FuelChips } from './FuelChips';
import { StalePricesSwitch } from './StalePricesSwitch';

const ORIGIN_OPTIONS = ['device', 'town'] as const;

function FuelFilter(): ReactNode {
  const [fuelType, setFuelType] = useSetting('fuelType');
  return <FuelChips selected={fuelType} onSelect={setFuelType} />;
}

function DistanceFilter(): ReactNode {
  const runtime = useRuntime();
  return (
    <ChoiceChips
      accessibleName="Distance"
      options={RADIUS_OPTIONS_KM}
      selected={useStoreValue('settings', 'radiusKm')}
      getLabel={(radiusKm) => `${radiusKm} km`}
      onSelect={(radiusKm) => setSearchRadius(runtime, radiusKm)}
    />
  );
}

function TownFilter({ onClose }: { onClose(): void }): ReactNode {
  const runtime = useRuntime();
  const centre = useStoreValue('settings', 'centre');
  const townLabel = centre ? `${centre.label} · Change` : 'Choose a town';

  function selectOrigin(origin: (typeof ORIGIN_OPTIONS)[number]): void {
    onClose();
    if (origin === 'device') void searchNearDevice(runtime);
    else openSearch();
  }

  return (
    <ChoiceChips
      accessibleName="Town"
      options={ORIGIN_OPTIONS}
      selected={centre ? 'town' : 'device'}
      getLabel={(origin) => (origin === 'device' ? 'Near me' : townLabel)}
      onSelect={selectOrigin}
    />
  );
}

export const SearchFiltersSheet = memo(function SearchFiltersSheet({
  sheetRef,
}: {
  sheetRef: SheetRef;
}): ReactNode {
  return (
    <Sheet sheetRef={sheetRef} title="Filters">
      <Section title="Fuel">
        <FuelFilter />
      </Section>
      <Section title="Distance">
        <DistanceFilter />
      </Section>
      <Section title="Town">
        <TownFilter onClose={() => sheetRef.current?.dismiss()} />
      </Section>
      <StalePricesSwitch />
    </Sheet>
  );
});
