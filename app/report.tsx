import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { fuelTypeSchema, idSchema } from '../domain/contract';
import { ReportScreen } from '../src/components/report/ReportScreen';

export default function ReportRoute(): ReactNode {
  const { stationId, fuelType } = useLocalSearchParams();
  return (
    <ReportScreen
      stationId={idSchema.safeParse(stationId).data}
      requestedFuelType={fuelTypeSchema.safeParse(fuelType).data}
    />
  );
}
