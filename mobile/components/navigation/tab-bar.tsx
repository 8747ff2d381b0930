import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge } from '@/components/ui/badge';
import { BottomBar } from '@/components/ui/bottom-bar';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const MIN_BOTTOM_PADDING = 12;

export interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

interface TabBarProps {
  tabs: Tab[];
  activeRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function TabBar({ tabs, activeRouteName, onSelect }: TabBarProps): ReactNode {
  const insets = useSafeAreaInsets();

  function selectTab(routeName: string): void {
    playSelectionHaptic();
    onSelect(routeName);
  }

  return (
    <BottomBar className="bg-background">
      <View
        role="tablist"
        collapsable={false}
        className="flex-row rounded-t-tab-bar bg-tab-bar px-1"
        style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
      >
        {tabs.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isActive={tab.routeName === activeRouteName}
            onPress={() => selectTab(tab.routeName)}
          />
        ))}
      </View>
    </BottomBar>
  );
}

function TabButton({ tab, isActive, onPress }: { tab: Tab; isActive: boolean; onPress: () => void }): ReactNode {
  const { label, icon, badgeCount = 0 } = tab;
  const color = isActive ? 'on-fill' : 'on-tab-bar';
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
      // The labels keep their size, as in the system's own tab bars; iOS enlarges one on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="flex-1 items-center gap-1 pt-2.5 active:opacity-70"
    >
      <View
        className={clsx(
          'h-[30px] w-14 items-center justify-center rounded-[15px]',
          isActive ? 'bg-primary-fill' : 'bg-clear',
        )}
      >
        <Icon name={icon} color={color} />
        <View className="absolute -top-1 left-9">
          <CountBadge value={badgeCount} variant="inverted" isCompact />
        </View>
      </View>
      <Text
        variant="tab"
        weight={isActive ? 'semibold' : 'medium'}
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Pressable>
  );
}
