import { clsx } from 'clsx';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods, SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { DecisionHandlers } from '@/components/documents/decision-buttons';
import { Icon, type IconName } from '@/components/ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useIsOnline } from '@/stores/connection-store';
import { showErrorToast } from '@/stores/toast-store';

/** An approval cannot be undone, so the swipe, with its momentum, has to uncover the whole action. */
const APPROVE_THRESHOLD = 128;

/** A swipe to the right approves, and a swipe to the left returns. `children` offer both as buttons too. */
export function SwipeableDecision({
  onApprove,
  onReturn,
  children,
}: DecisionHandlers & { children: ReactNode }): ReactNode {
  const isOnline = useIsOnline();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function runSwipeAction(direction: SwipeDirection): Promise<void> {
    if (direction === SwipeDirection.RIGHT) await onApprove().catch(showErrorToast);
    else onReturn();
    swipeableRef.current?.close();
  }

  return (
    <View className="overflow-hidden rounded-card">
      <Swipeable
        ref={swipeableRef}
        enabled={isOnline}
        leftThreshold={APPROVE_THRESHOLD}
        renderLeftActions={() => <SwipeAction icon="check" label="Approve" className="bg-success-fill" />}
        renderRightActions={() => <SwipeAction icon="undo" label="Return" className="bg-danger-fill" />}
        onSwipeableWillOpen={runSwipeAction}
      >
        {children}
      </Swipeable>
    </View>
  );
}

function SwipeAction({ icon, label, className }: { icon: IconName; label: string; className: string }): ReactNode {
  return (
    <>
      <View className={clsx('absolute inset-0', className)} />
      <View aria-hidden className="w-28 items-center justify-center gap-1">
        <Icon name={icon} size={28} color="on-fill" />
        <Text weight="semibold" color="on-fill" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </>
  );
}
