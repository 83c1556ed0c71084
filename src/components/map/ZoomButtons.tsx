import type { ReactNode } from 'react';

import { RoundButton } from '../ui/round-button';
import type { MapController } from './canvas/types';

export function ZoomButtons({ map }: { map: MapController }): ReactNode {
  return (
    <>
      <RoundButton
        icon="add"
        accessibleName="Zoom in"
        background="raised"
        onPress={() => map.zoomBy(1)}
      />
      <RoundButton
        icon="remove"
        accessibleName="Zoom out"
        background="raised"
        onPress={() => map.zoomBy(-1)}
      />
    </>
  );
}
