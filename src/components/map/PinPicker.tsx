import { useMemo, useState, type ReactNode } from 'react';

import type { Station } from '../../../domain/contract';
import { computeBoxCentre, type Coordinates } from '../../../domain/geo';
import { useColors } from '../../theme/useTheme';
import { RoundButton } from '../ui/round-button';
import { BaseMap } from './BaseMap';
import type { CameraTarget } from './camera';
import { DataCredit } from './DataCredit';
import { Overlay } from './Overlay';
import { createPickerFeatures } from './features';
import { ZoomButtons } from './ZoomButtons';

/** About a metre to the pixel. */
const FORECOURT_ZOOM = 16;
/** Without a fix, the pin starts at a town's centre, which may be far from the station. */
const TOWN_ZOOM = 12.5;

type PinPickerProps = {
  pin: Coordinates;
  fix: Coordinates | null;
  stations: readonly Station[];
  onMovePin(pin: Coordinates): void;
};

/** Uses a zoom level, not bounds: the map may have no height while the keyboard is open. */
function createPinTarget(pin: Coordinates, fix: Coordinates | null): CameraTarget {
  return { centre: pin, zoom: fix ? FORECOURT_ZOOM : TOWN_ZOOM };
}

export function PinPicker({ pin, fix, stations, onMovePin }: PinPickerProps): ReactNode {
  const colors = useColors();
  const features = useMemo(
    () => createPickerFeatures(stations, fix, colors),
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
      target={target}
      features={features}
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
