import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useColors } from '../../theme/useTheme';
import { DialogHost } from '../ui/dialog';
import { ToastHost } from '../ui/toast';
import { BackgroundTasks } from './BackgroundTasks';

/** Not `presentation: 'modal'`: on iOS, a native modal would cover the dialogs and toasts. */
const TASK_SCREEN_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function AppShell(): ReactNode {
  const { page } = useColors();
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="report" options={TASK_SCREEN_OPTIONS} />
          <Stack.Screen name="add-station" options={TASK_SCREEN_OPTIONS} />
          <Stack.Screen name="search" options={TASK_SCREEN_OPTIONS} />
        </Stack>
      </BottomSheetModalProvider>
      <ToastHost />
      <DialogHost />
      <BackgroundTasks />
    </GestureHandlerRootView>
  );
}
