import { memo, type ReactNode } from 'react';

import { useStoreValue } from '../../hooks/useStoreValue';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { searchNearDevice } from '../../runtime/search-area';
import { ActionButton } from '../ui/action-button';

export const FindCheapestButton = memo(function FindCheapestButton(): ReactNode {
  const runtime = useRuntime();
  return (
    <ActionButton
      label="Find cheapest near me"
      icon="locate"
      isBusy={useStoreValue('position', 'status') === 'locating'}
      onPress={() => searchNearDevice(runtime)}
    />
  );
});
