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

function FiltersForm({ onClose }: { onClose(): void }): ReactNode {
  const runtime = useRuntime();
  const [fuelType, setFuelType] = useSetting('fuelType');
  const radiusKm = useStoreValue('settings', 'radiusKm');
  const centre = useStoreValue('settings', 'centre');
  const townLabel = centre ? `${centre.label} · Change` : 'Choose a town';

  function selectOrigin(origin: (typeof ORIGIN_OPTIONS)[number]): void {
    onClose();
    if (origin === 'device') void searchNearDevice(runtime);
    else openSearch();
  }

  return (
    <>
      <Section title="Fuel">
        <FuelChips selected={fuelType} onSelect={setFuelType} />
      </Section>
      <Section title="Distance">
        <ChoiceChips
          accessibleName="Distance"
          options={RADIUS_OPTIONS_KM}
          selected={radiusKm}
          getLabel={(option) => `${option} km`}
          onSelect={(option) => setSearchRadius(runtime, option)}
        />
      </Section>
      <Section title="Town">
        <ChoiceChips
          accessibleName="Town"
          options={ORIGIN_OPTIONS}
          selected={centre ? 'town' : 'device'}
          getLabel={(origin) => (origin === 'device' ? 'Near me' : townLabel)}
          onSelect={selectOrigin}
        />
      </Section>
      <StalePricesSwitch />
    </>
  );
}

export const SearchFiltersSheet = memo(function SearchFiltersSheet({
  sheetRef,
}: {
  sheetRef: SheetRef;
}): ReactNode {
  return (
    <Sheet sheetRef={sheetRef} title="Filters">
      <FiltersForm onClose={() => sheetRef.current?.dismiss()} />
    </Sheet>
  );
});
