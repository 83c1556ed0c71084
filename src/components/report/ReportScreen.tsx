import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import type { FuelType } from '../../../domain/fuel';
import { findStationAtFix } from '../../../domain/station-at-fix';
import { useDeviceFix } from '../../hooks/useDeviceFix';
import { useNearbyStations } from '../../hooks/useNearbyStations';
import { useDeviceNowMs } from '../../hooks/useNowMs';
import { useSearchOrigin } from '../../hooks/useSearchArea';
import { useStationDetail } from '../../hooks/useStationDetail';
import { useStoreValue } from '../../hooks/useStoreValue';
import { TaskScreen } from '../navigation/TaskScreen';
import { ReportForm } from './ReportForm';
import { SelectedStation } from './SelectedStation';
import { StationPicker } from './StationPicker';
import { useReportForm } from './useReportForm';

type ReportScreenProps = { stationId: string | undefined; requestedFuelType: FuelType | undefined };

/** The selected station is the route's `stationId`, so that Add station can set it too. */
export function ReportScreen({ stationId, requestedFuelType }: ReportScreenProps): ReactNode {
  const lastFuelType = useStoreValue('settings', 'lastReportedFuelType');
  const filterFuelType = useStoreValue('settings', 'fuelType');
  const [fuelType, setFuelType] = useState(requestedFuelType ?? lastFuelType ?? filterFuelType);
  const [isPickerRequested, setIsPickerRequested] = useState(false);
  const openPicker = (): void => setIsPickerRequested(true);

  const detail = useStationDetail(stationId, fuelType);
  const form = useReportForm(detail, fuelType, openPicker);

  const { fix, status } = useDeviceFix(stationId === undefined || isPickerRequested);
  const searchOrigin = useSearchOrigin();
  const origin = status === 'locating' ? null : (fix ?? searchOrigin);
  const nearby = useNearbyStations(origin);
  const deviceNowMs = useDeviceNowMs();
  const stationAtFix =
    fix && !nearby.isLoading ? findStationAtFix(fix, nearby.stations, deviceNowMs) : undefined;
  const preselectedId = stationId || isPickerRequested ? undefined : stationAtFix?.id;

  useEffect(() => {
    if (preselectedId) router.setParams({ stationId: preselectedId });
  }, [preselectedId]);

  const isFindingStation = stationId
    ? detail.loadState === 'loading'
    : status === 'locating' || nearby.isLoading || preselectedId !== undefined;
  // A driver who has started typing is not interrupted: Submit opens the picker instead.
  const needsPicker = !detail.station && !isFindingStation && !form.hasTyped;

  return (
    <TaskScreen title="Report price">
      {isPickerRequested || needsPicker ? (
        <StationPicker
          origin={origin}
          locationStatus={status}
          nearby={nearby}
          onSelect={({ id }) => {
            router.setParams({ stationId: id });
            setIsPickerRequested(false);
          }}
          onAddStation={() => {
            router.navigate('/add-station');
            setIsPickerRequested(false);
          }}
        />
      ) : (
        <ReportForm form={form} fuelType={fuelType} onSelectFuel={setFuelType}>
          <SelectedStation
            station={detail.station}
            fix={fix}
            isFinding={isFindingStation}
            onChange={openPicker}
          />
        </ReportForm>
      )}
    </TaskScreen>
  );
}
