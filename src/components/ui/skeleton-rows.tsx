import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Panel } from './panel';

type SkeletonRowsProps = { accessibleName: string; rowCount?: number };

export function SkeletonRows({ accessibleName, rowCount = 5 }: SkeletonRowsProps): ReactNode {
  return (
    <Panel accessible role="progressbar" aria-label={accessibleName} className="gap-6 p-4">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-4">
          <View className="flex-1 gap-2">
            <View className="h-4 w-2/3 rounded-md bg-line" />
            <View className="h-3 w-1/2 rounded-md bg-page" />
          </View>
          <View className="h-6 w-16 rounded-md bg-line" />
        </View>
      ))}
    </Panel>
  );
}
