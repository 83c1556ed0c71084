import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { fuelTypeSchema } from '../../domain/contract';
import { StationScreen } from '../../src/components/station/StationScreen';

export default function StationRoute(): ReactNode {
  const { id, fuelType } = useLocalSearchParams<{ id: string; fuelType?: string }>();
  return (
    <StationScreen
      stationId={id.toLowerCase()}
      requestedFuelType={fuelTypeSchema.safeParse(fuelType).data}
    />
  );
}
