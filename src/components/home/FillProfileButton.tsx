import type { ReactNode } from 'react';

import { useStoreValue } from '../../hooks/useStoreValue';
import { ActionButton } from '../ui/action-button';
import { useSheetRef } from '../ui/sheet';
import { FillProfileSheet } from './FillProfileSheet';

export function FillProfileButton(): ReactNode {
  const sheetRef = useSheetRef();
  const { litres, litresPer100Km } = useStoreValue('settings', 'fillProfile');
  const label = `${litres} L · ${litresPer100Km} L/100 km`;
  return (
    <>
      <ActionButton
        label={label}
        accessibleName={`Your vehicle: ${label}`}
        variant="neutral"
        icon="car-outline"
        className="grow"
        onPress={() => sheetRef.current?.present()}
      />
      <FillProfileSheet sheetRef={sheetRef} />
    </>
  );
}
