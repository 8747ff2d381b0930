import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/navigation/tab-bar';
import { useTabs } from '@/hooks/use-tabs';

export default function TabsLayout(): ReactNode {
  const tabs = useTabs();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs.filter((tab) => tab.isAllowed)}
          activeRouteName={state.routes[state.index]?.name}
          onSelect={navigation.navigate}
        />
      )}
    >
      {tabs.map(({ routeName, isAllowed }) => (
        <Tabs.Protected key={routeName} guard={isAllowed}>
          <Tabs.Screen name={routeName} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
