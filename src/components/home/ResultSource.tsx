import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { isRecentFix } from '../../../domain/fix';
import { compareByDistance } from '../../../domain/ranking';
import type { AreaListings } from '../../hooks/useAreaListings';
import { useDeviceNowMs, useNowMs } from '../../hooks/useNowMs';
import { useStoreValue } from '../../hooks/useStoreValue';
import { formatAge, formatTime } from '../../utils/format-time';
import { AppText } from '../ui/app-text';
import { RoundButton } from '../ui/round-button';
import { Spinner } from '../ui/spinner';

function useOriginDescription({ listings }: AreaListings): string {
  const centre = useStoreValue('settings', 'centre');
  const lastFix = useStoreValue('position', 'lastFix');
  const deviceNowMs = useDeviceNowMs();
  if (centre) return `From the centre of ${centre.label}`;

  const town = [...listings].sort(compareByDistance)[0]?.station.town;
  if (!lastFix || isRecentFix(lastFix, deviceNowMs)) return `Near ${town ?? 'you'}`;
  const fixAge = formatAge(deviceNowMs - lastFix.timestampMs);
  return town ? `Near ${town}, where you were ${fixAge}` : `Where you were ${fixAge}`;
}

/** Says where and when the result was found. */
export const ResultSource = memo(function ResultSource({
  result,
}: {
  result: AreaListings;
}): ReactNode {
  const nowMs = useNowMs();
  const originDescription = useOriginDescription(result);
  if (result.fetchedAtMs === null) return null;
  return (
    <View className="-my-3 min-h-11 flex-row items-center pl-1">
      <AppText variant="detail" color="muted" className="flex-1 py-3">
        {originDescription} · updated {formatTime(result.fetchedAtMs, nowMs)}
      </AppText>
      <View className="w-11">
        {result.loadState === 'loading' ? (
          <Spinner color="muted" />
        ) : (
          <RoundButton
            icon="refresh"
            accessibleName="Refresh prices"
            color="muted"
            background="page"
            onPress={result.reload}
          />
        )}
      </View>
    </View>
  );
});
