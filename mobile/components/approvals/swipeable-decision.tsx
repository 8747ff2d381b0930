import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DecisionHandlers } from '@/components/documents/decision-buttons';
import { Icon, type IconName } from '@/components/ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useIsOnline } from '@/stores/connection-store';
import { showErrorToast } from '@/stores/toast-store';

const ACTION_WIDTH = 112;
const ACTIVATION_DISTANCE = 10;
/** An approval cannot be undone, so the finger has to uncover the whole action. */
const APPROVE_DISTANCE = 128;
const RETURN_DISTANCE = ACTION_WIDTH / 2;
const TIMING_CONFIG = { duration: ANIMATION_DURATION_MS };

/**
 * A swipe to the right approves, and a swipe to the left returns. `children` offer both as buttons too. The library's
 * Swipeable adds the velocity to the distance and also acts on a cancelled gesture, so a short fling would approve.
 */
export function SwipeableDecision({
  onApprove,
  onReturn,
  children,
}: DecisionHandlers & { children: ReactNode }): ReactNode {
  const isOnline = useIsOnline();
  const offset = useSharedValue(0);
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const approveStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));
  const returnStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  async function finishSwipe(distance: number): Promise<void> {
    if (distance >= APPROVE_DISTANCE) {
      offset.set(withTiming(ACTION_WIDTH, TIMING_CONFIG));
      await onApprove().catch(showErrorToast);
    } else if (distance <= -RETURN_DISTANCE) {
      onReturn();
    }
    offset.set(withTiming(0, TIMING_CONFIG));
  }

  const swipeGesture = Gesture.Pan()
    .enabled(isOnline)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .withTestId('decision-swipe')
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => scheduleOnRN(finishSwipe, isCompleted ? translationX : 0));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden rounded-card">
        <Animated.View style={[StyleSheet.absoluteFill, approveStyle]}>
          <SwipeAction icon="check" label="Approve" className="items-start bg-success-fill" />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, returnStyle]}>
          <SwipeAction icon="undo" label="Return" className="items-end bg-danger-fill" />
        </Animated.View>
        <Animated.View style={cardStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function SwipeAction({ icon, label, className }: { icon: IconName; label: string; className: string }): ReactNode {
  return (
    <View aria-hidden className={clsx('flex-1 justify-center', className)}>
      <View className="items-center gap-1" style={{ width: ACTION_WIDTH }}>
        <Icon name={icon} size={28} color="on-fill" />
        <Text weight="semibold" color="on-fill" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </View>
  );
}
