import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Report, Station } from '../../../domain/contract';
import { FUEL_NAMES, FUEL_TYPES, type FuelType } from '../../../domain/fuel';
import { MissingPrice } from '../prices/MissingPrice';
import { AppText } from '../ui/app-text';
import { PanelList } from '../ui/panel';
import { PriceTile } from './PriceTile';
import { useConfirmPrice } from './useConfirmPrice';

type CurrentPricesProps = {
  station: Station;
  /** At most one for each fuel. */
  reports: readonly Report[];
  selectedFuelType: FuelType;
  onSelectFuel(fuelType: FuelType): void;
};

export function CurrentPrices({
  station,
  reports,
  selectedFuelType,
  onSelectFuel,
}: CurrentPricesProps): ReactNode {
  const confirmPrice = useConfirmPrice(station);
  const unpricedFuelTypes = FUEL_TYPES.filter(
    (fuelType) => !reports.some((report) => report.fuelType === fuelType),
  );
  return (
    <>
      {reports.length > 0 && (
        <View className="flex-row flex-wrap gap-3">
          {reports.map((report) => (
            <PriceTile
              key={report.fuelType}
              report={report}
              isSelected={report.fuelType === selectedFuelType}
              onSelect={() => onSelectFuel(report.fuelType)}
              onConfirm={() => confirmPrice(report)}
            />
          ))}
        </View>
      )}
      {unpricedFuelTypes.length > 0 && (
        <PanelList
          accessibleName="Fuels with no price"
          items={unpricedFuelTypes}
          getKey={(fuelType) => fuelType}
          renderItem={(fuelType) => (
            <View className="flex-row flex-wrap items-center gap-x-3">
              <Pressable
                role="button"
                onPress={() => onSelectFuel(fuelType)}
                className="min-h-13 grow justify-center active:opacity-60"
              >
                <AppText variant={fuelType === selectedFuelType ? 'label' : 'body'}>
                  {FUEL_NAMES[fuelType]}
                </AppText>
              </Pressable>
              <MissingPrice station={station} fuelType={fuelType} />
            </View>
          )}
        />
      )}
    </>
  );
}
