import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Station } from '../../../domain/contract';
import { FUEL_NAMES, type FuelType } from '../../../domain/fuel';
import { openReportForm } from '../navigation/navigate';
import { ActionButton } from '../ui/action-button';
import { AppText } from '../ui/app-text';

type MissingPriceProps = { station: Station; fuelType: FuelType };

export function MissingPrice({ station, fuelType }: MissingPriceProps): ReactNode {
  return (
    <View className="ml-auto flex-row items-center gap-4">
      <AppText color="muted">—</AppText>
      <ActionButton
        label="Report"
        accessibleName={`Report ${FUEL_NAMES[fuelType]} at ${station.name}`}
        variant="link"
        onPress={() => openReportForm(station.id, fuelType)}
      />
    </View>
  );
}
