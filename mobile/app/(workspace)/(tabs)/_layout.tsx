import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/navigation/tab-bar';
import { useTabs } from '@/hooks/use-tabs';

/** These tabs mount at the start, so that their lists are cached before the phone goes offline. */
const PRELOADED_ROUTE_NAMES = ['chats', 'approvals'];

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
          <Tabs.Screen name={routeName} options={{ lazy: !PRELOADED_ROUTE_NAMES.includes(routeName) }} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
