import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../src/components/ui/action-button';
import { EmptyState } from '../src/components/ui/empty-state';
import { Screen, ScreenHeader } from '../src/components/ui/screen';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen pageTitle="Page not found">
      <ScreenHeader title="Gooivol" />
      <View className="px-4">
        <EmptyState
          icon="trail-sign-outline"
          title="Page not found"
          message="That link doesn't lead anywhere in Gooivol."
        >
          <ActionButton label="Find cheap fuel" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </View>
    </Screen>
  );
}
