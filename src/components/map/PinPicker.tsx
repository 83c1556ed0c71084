import { useMemo, useState, type ReactNode } from 'react';

import type { Station } from '../../../domain/contract';
import { computeBoundingBox, computeBoxCentre, type Coordinates } from '../../../domain/geo';
import { useColors } from '../../theme/useTheme';
import { RoundButton } from '../ui/round-button';
import { BaseMap } from './BaseMap';
import { NO_PADDING, type CameraTarget } from './camera';
import { DataCredit } from './DataCredit';
import { Overlay } from './Overlay';
import { collectPoints, createLandmarkPoints } from './points';
import { ZoomButtons } from './ZoomButtons';

const FORECOURT_RADIUS_KM = 0.2;
/** Without a fix, the pin starts at a town's centre, and the station may be anywhere in the town. */
const TOWN_RADIUS_KM = 2;

type PinPickerProps = {
  pin: Coordinates;
  fix: Coordinates | null;
  stations: readonly Station[];
  onMovePin(pin: Coordinates): void;
};

function createPinTarget({ lat, lng }: Coordinates, fix: Coordinates | null): CameraTarget {
  const radiusKm = fix ? FORECOURT_RADIUS_KM : TOWN_RADIUS_KM;
  return { bounds: computeBoundingBox({ lat, lng, radiusKm }), padding: NO_PADDING };
}

export function PinPicker({ pin, fix, stations, onMovePin }: PinPickerProps): ReactNode {
  const colors = useColors();
  const points = useMemo(
    () => collectPoints(createLandmarkPoints(stations, colors), fix),
    [stations, colors, fix],
  );

  // The camera follows a pin that the parent moves, and stays still when the driver moves it.
  const [target, setTarget] = useState(() => createPinTarget(pin, fix));
  const [expectedPin, setExpectedPin] = useState(pin);
  if (pin.lat !== expectedPin.lat || pin.lng !== expectedPin.lng) {
    setExpectedPin(pin);
    setTarget(createPinTarget(pin, fix));
  }

  function movePin(position: Coordinates): void {
    setExpectedPin(position);
    onMovePin(position);
  }

  return (
    <BaseMap
      accessibleName="Map of the station's position"
      failureAdvice="You can still add the station that you're standing at."
      hasScaleBar
      target={target}
      points={points}
      draggablePin={{ position: pin, onDragEnd: movePin }}
      onPress={({ position }) => movePin(position)}
      renderControls={(map) => (
        <Overlay className="absolute inset-0 gap-1 p-1">
          <Overlay className="flex-1 flex-wrap-reverse content-start gap-2 p-1">
            <ZoomButtons map={map} />
            {/* The way to place the pin by keyboard, where arrow keys pan the map. */}
            <RoundButton
              icon="pin-outline"
              accessibleName="Move the pin to the centre of the map"
              background="raised"
              onPress={async () => movePin(computeBoxCentre(await map.getVisibleBounds()))}
            />
          </Overlay>
          <DataCredit />
        </Overlay>
      )}
    />
  );
}
