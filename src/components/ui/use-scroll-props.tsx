import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useIsOnline } from '../../hooks/useLoadState';
import { useBottomClearance } from '../../theme/layout';
import { useColors } from '../../theme/useTheme';

type ScrollProps = Pick<ScrollViewProps, 'refreshControl' | 'contentContainerStyle'>;

/** Returns the props of a screen's scroller: gutters, room for the tab bar, and pull to refresh. */
export function useScrollProps(reload: () => Promise<unknown>): ScrollProps {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void reload().finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: {
      paddingHorizontal: 16,
      paddingTop: 4,
      paddingBottom: useBottomClearance(),
    },
    refreshControl: (
      <RefreshControl
        // Offline, `reload` settles only on reconnection.
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.raised}
      />
    ),
  };
}
