import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { CENTRED_COLUMN } from '../../theme/layout';
import { ActionButton } from '../ui/action-button';
import { AppText } from '../ui/app-text';
import { EmptyState } from '../ui/empty-state';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  // The error may have occurred before the first screen replaced the splash screen.
  useEffect(() => hideSplashScreen(), []);
  return (
    <View role="main" className="flex-1 justify-center bg-page p-4">
      <View className="gap-3" style={CENTRED_COLUMN}>
        <AppText role="heading" aria-level={1} variant="title" className="text-center">
          Gooivol
        </AppText>
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          message="Reports that you've already submitted are safe."
        >
          <ActionButton label="Try again" onPress={retry} />
        </EmptyState>
        <AppText selectable variant="caption" color="muted" className="text-center">
          {error.message}
        </AppText>
      </View>
    </View>
  );
}
