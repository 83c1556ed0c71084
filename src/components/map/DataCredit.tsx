import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/app-text';

export function DataCredit(): ReactNode {
  return (
    <View className="shrink self-start rounded-md bg-card px-1.5">
      <AppText variant="caption" color="muted">
        © OpenStreetMap · Natural Earth · GeoNames
      </AppText>
    </View>
  );
}
