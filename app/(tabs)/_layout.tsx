import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/layout/tab-bar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="today" />
      <Tabs.Screen name="forecast" />
      <Tabs.Screen name="places" />
      <Tabs.Screen name="wallpaper" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
