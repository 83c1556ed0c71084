import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The draggable pin. The bottom centre of this view is its position. */
export function PinMarker(): ReactNode {
  return (
    <View className="h-13 w-11 items-center">
      <View className="h-8 w-8 items-center justify-center rounded-full bg-accent">
        <View className="h-3 w-3 rounded-full bg-onAccent" />
      </View>
      <View className="-mt-px w-[3px] flex-1 rounded-b-full bg-accent" />
    </View>
  );
}
