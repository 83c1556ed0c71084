import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useBlockedWrites } from '../../hooks/useWrites';
import { concernsStation } from '../../outbox/write';
import { ActionButton } from '../ui/action-button';
import { Notice } from '../ui/notice';

/** The tab bar's badge is out of sight on Station detail, where a failed write would just vanish. */
export function BlockedWritesNotice({ stationId }: { stationId: string }): ReactNode {
  if (!useBlockedWrites().some((write) => concernsStation(write, stationId))) return null;
  return (
    <Notice icon="alert-circle-outline" tone="error" message="Your update here wasn't sent.">
      <ActionButton label="Review" variant="link" onPress={() => router.dismissTo('/my-reports')} />
    </Notice>
  );
}
