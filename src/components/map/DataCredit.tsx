import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

/** Ignores the text size setting, to leave the map visible. The privacy screen repeats it. */
export function DataCredit(): ReactNode {
  return (
    <View className="self-start rounded-md bg-card px-1.5">
      <Text allowFontScaling={false} className="font-regular text-[11px] leading-[16px] text-muted">
        © OpenStreetMap · Natural Earth · GeoNames
      </Text>
    </View>
  );
}
