import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { useStoreValue } from '../../hooks/useStoreValue';
import type { PositionState } from '../../store/position';
import { openSearch } from '../navigation/navigate';
import { ActionButton } from '../ui/action-button';
import { Notice } from '../ui/notice';

export const LOCATION_MESSAGES: Partial<Record<PositionState['status'], string>> = {
  denied: "Location is denied, so Gooivol can't see where you are.",
  disabled: 'Location is switched off on this device.',
  timedOut: 'Finding your location is taking too long.',
  abroad: 'You seem to be outside South Africa.',
  lastKnown: 'Location is slow, so this uses your last known position.',
};

/** Explains why the latest location request gave no current fix. */
export function LocationBanner(): ReactNode {
  const status = useStoreValue('position', 'status');
  const message = LOCATION_MESSAGES[status];
  if (!message) return null;
  return (
    <Notice icon="location-outline" message={message} tone="prominent">
      {status === 'denied' && Platform.OS !== 'web' && (
        <ActionButton label="Open settings" variant="link" onPress={() => Linking.openSettings()} />
      )}
      <ActionButton label="Choose a town" variant="link" onPress={openSearch} />
    </Notice>
  );
}
