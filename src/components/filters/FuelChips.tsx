import type { ReactNode } from 'react';

import { FUEL_NAMES, FUEL_TYPES, type FuelType } from '../../../domain/fuel';
import { ChoiceChips } from '../ui/choice-chips';

type FuelChipsProps = {
  selected: FuelType;
  onSelect(fuelType: FuelType): void;
  isSingleRow?: boolean;
};

export function FuelChips(props: FuelChipsProps): ReactNode {
  return (
    <ChoiceChips
      {...props}
      accessibleName="Fuel"
      options={FUEL_TYPES}
      getLabel={(fuelType) => FUEL_NAMES[fuelType]}
    />
  );
}
