import { TabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStoreValue } from '../../hooks/useStoreValue';
import { useBlockedWrites } from '../../hooks/useWrites';
import { CENTRED_COLUMN, FLOATING_SHADOW, TAB_PILL, useTabPillBottom } from '../../theme/layout';
import { openReportForm } from './navigate';
import { TabButton } from './TabButton';

export function FloatingTabBar(): ReactNode {
  const bottom = useTabPillBottom();
  const badgeCount = useBlockedWrites().length + useStoreValue('outbox', 'merges').length;
  return (
    <View
      role="navigation"
      className="absolute z-10"
      style={[CENTRED_COLUMN, { bottom, paddingHorizontal: TAB_PILL.margin }]}
    >
      <View
        className="flex-row rounded-full bg-raised px-2"
        style={[FLOATING_SHADOW, { height: TAB_PILL.height }]}
      >
        <TabTrigger name="index" asChild>
          <TabButton label="Cheapest" icon="pricetag" />
        </TabTrigger>
        <TabTrigger name="map" asChild>
          <TabButton label="Map" icon="map" />
        </TabTrigger>
        <TabButton
          role="button"
          label="Report"
          icon="add-circle"
          onPress={() => openReportForm()}
        />
        <TabTrigger name="list" asChild>
          <TabButton label="List" icon="list" />
        </TabTrigger>
        <TabTrigger name="my-reports" asChild>
          <TabButton label="My reports" icon="receipt" badgeCount={badgeCount} />
        </TabTrigger>
      </View>
    </View>
  );
}
