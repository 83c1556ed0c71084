import type { ReactNode } from 'react';

import type { Station } from '../../../domain/contract';
import type { Fix } from '../../../domain/fix';
import { isAtStation } from '../../../domain/station-at-fix';
import { useDeviceNowMs } from '../../hooks/useNowMs';
import {
  describeStationBriefly,
  describeStationWithTown,
  joinDetails,
} from '../../utils/format-station';
import { ActionButton } from '../ui/action-button';
import { AppIcon } from '../ui/app-icon';
import { Panel } from '../ui/panel';
import { RowLabel } from '../ui/pressable-row';
import { Spinner } from '../ui/spinner';

type SelectedStationProps = {
  station: Station | undefined;
  fix: Fix | null;
  isFinding: boolean;
  onChange(): void;
};

function StationLabel({ station, fix, isFinding }: SelectedStationProps): ReactNode {
  const deviceNowMs = useDeviceNowMs();
  if (!station) {
    return isFinding ? (
      <RowLabel title="Finding the station…" subtitle="Type the price meanwhile" />
    ) : (
      <RowLabel title="No station yet" subtitle="Where did you fill up?" />
    );
  }
  const subtitle =
    fix && isAtStation(fix, station, deviceNowMs)
      ? joinDetails([describeStationBriefly(station, null), 'you are here'])
      : describeStationWithTown(station, fix);
  return <RowLabel title={station.name} subtitle={subtitle} />;
}

export function SelectedStation(props: SelectedStationProps): ReactNode {
  const { station, isFinding, onChange } = props;
  const label = station ? 'Change' : 'Choose';
  return (
    <Panel className="flex-row flex-wrap items-center justify-end gap-x-3 px-4 py-2">
      {!station && isFinding ? <Spinner /> : <AppIcon name="location" size={22} color="accent" />}
      <StationLabel {...props} />
      <ActionButton
        label={label}
        accessibleName={`${label} station`}
        variant="link"
        onPress={onChange}
      />
    </Panel>
  );
}
