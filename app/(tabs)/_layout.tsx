import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';

import { FloatingTabBar } from '../../src/components/navigation/FloatingTabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs>
      {/* Without a bounded height, a list would mount every row. */}
      <TabSlot style={{ flex: 1, flexShrink: 1, minHeight: 0 }} />
      <FloatingTabBar />
      {/* Declares the routes. The visible triggers are in the tab bar. */}
      <TabList style={{ display: 'none' }}>
        <TabTrigger name="index" href="/" />
        <TabTrigger name="map" href="/map" />
        <TabTrigger name="list" href="/list" />
        <TabTrigger name="my-reports" href="/my-reports" />
      </TabList>
    </Tabs>
  );
}
