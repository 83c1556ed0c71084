import type { ReactNode } from 'react';

import { useIsOnline, type LoadState } from '../../hooks/useLoadState';
import { useNowMs } from '../../hooks/useNowMs';
import { formatTime } from '../../utils/format-time';
import { ActionButton } from '../ui/action-button';
import { Notice } from '../ui/notice';

type OfflineBannerProps = {
  source: { loadState: LoadState; fetchedAtMs: number | null; reload(): unknown };
};

/** Shows only while cached data is displayed in place of a reply. */
export function OfflineBanner({ source }: OfflineBannerProps): ReactNode {
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  if (source.loadState !== 'offline' || source.fetchedAtMs === null) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      message={`Offline, showing data from ${formatTime(source.fetchedAtMs, nowMs)}`}
    >
      {isOnline && <ActionButton label="Retry" variant="link" onPress={source.reload} />}
    </Notice>
  );
}
