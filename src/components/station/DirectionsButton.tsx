import type { ReactNode } from 'react';

import type { Coordinates } from '../../../domain/geo';
import { openDirections } from '../../utils/directions';
import { ActionButton } from '../ui/action-button';
import { showToast } from '../ui/toast';

export function DirectionsButton({ destination }: { destination: Coordinates }): ReactNode {
  function showCoordinates(): void {
    showToast(`No maps app opened. The station is at ${destination.lat}, ${destination.lng}.`);
  }

  return (
    <ActionButton
      label="Directions"
      variant="tonal"
      icon="navigate"
      className="grow"
      onPress={() => openDirections(destination).catch(showCoordinates)}
    />
  );
}
