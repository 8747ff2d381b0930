import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, type RefreshControlProps, ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useColors } from '@/hooks/use-colors';

import { BottomBar } from './bottom-bar';
import { OfflineBanner } from './offline-banner';

const FOOTER_PADDING = 10;

/** The root of every screen: background, top safe area and the offline banner. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View testID="screen" className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <OfflineBanner />
      {children}
    </View>
  );
}

export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const { runAction, isPending } = useAsyncAction(onRefresh);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A scrolling column with the screen margin, which ends above the home indicator. */
export function ScrollContent({ ref, onRefresh, children }: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={ref}
      // A hardware keyboard could not otherwise scroll content that has no controls.
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow"
    >
      <View className="grow gap-3 px-4" style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}>
        {children}
      </View>
    </ScrollView>
  );
}

/** The bar at the bottom of a screen that holds its main actions. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BottomBar
      className="gap-2 border-t border-control bg-card px-4"
      style={{ paddingTop: FOOTER_PADDING, paddingBottom: insets.bottom + FOOTER_PADDING }}
      {...props}
    />
  );
}
