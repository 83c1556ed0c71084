import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CENTRED_COLUMN } from '../../theme/layout';
import { AppText } from './app-text';
import { usePageTitle } from './use-page-title';

type ScreenProps = { pageTitle: string; children: ReactNode };

/** The centred column of a screen, clear of the status bar. */
export function Screen({ pageTitle, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  usePageTitle(pageTitle);
  // Hidden screens stay mounted. They update only after the visible one has rendered.
  const deferredChildren = useDeferredValue(children);
  const isFocused = useIsFocused();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <View className="flex-1" style={CENTRED_COLUMN}>
        {isFocused ? children : deferredChildren}
      </View>
    </View>
  );
}

type ScreenHeaderProps = { title: string; children?: ReactNode };

export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactNode {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-end gap-2 px-4 pb-2 pt-3">
      <AppText
        role="heading"
        aria-level={1}
        variant="screenTitle"
        allowFontScaling={false}
        className="shrink grow"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
