import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { playLightHaptic, playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { ANIMATION_DURATION_MS } from '@/constants/theme';

const CANCEL_DISTANCE = 100;
const LOCK_DISTANCE = 70;
const HELD_SCALE = 1.3;
const ORIGIN = { x: 0, y: 0 };

interface RecordButtonProps {
  isHeld: boolean;
  onStart: () => void;
  onRelease: () => void;
  onLock: () => void;
  onCancel: () => void;
}

/** Hold to record, slide left to cancel, slide up to lock. */
export function RecordButton({ isHeld, onStart, onRelease, onLock, onCancel }: RecordButtonProps): ReactNode {
  const touchOriginRef = useRef<typeof ORIGIN>(null);
  const offset = useSharedValue(ORIGIN);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: withTiming(isHeld ? HELD_SCALE : 1, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  function startTouch({ nativeEvent }: GestureResponderEvent): void {
    touchOriginRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    playLightHaptic();
    onStart();
  }

  function endTouch(onEnd: () => void): void {
    if (!touchOriginRef.current) return;
    touchOriginRef.current = null;
    offset.set(withTiming(ORIGIN, { duration: ANIMATION_DURATION_MS }));
    playSelectionHaptic();
    onEnd();
  }

  function moveTouch({ nativeEvent }: GestureResponderEvent): void {
    if (!touchOriginRef.current) return;
    const x = Math.min(nativeEvent.pageX - touchOriginRef.current.x, 0);
    const y = Math.min(nativeEvent.pageY - touchOriginRef.current.y, 0);
    if (x <= -CANCEL_DISTANCE) endTouch(onCancel);
    else if (y <= -LOCK_DISTANCE) endTouch(onLock);
    else offset.set(x < y ? { x, y: 0 } : { x: 0, y });
  }

  function startLockedRecording(): void {
    onStart();
    onLock();
  }

  return (
    <View
      accessible
      role="button"
      aria-label="Record voice message"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={startLockedRecording}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startTouch}
      onResponderMove={moveTouch}
      onResponderRelease={() => endTouch(onRelease)}
      // The system takes the touch for a permission prompt or a call; that must neither send nor discard.
      onResponderTerminate={() => endTouch(onLock)}
    >
      {isHeld && (
        <View className="pointer-events-none absolute bottom-[72px] w-11 items-center rounded-full border border-border bg-card pb-1.5 pt-3">
          <Icon name="lock-outline" size={20} />
          <Icon name="keyboard-arrow-up" />
        </View>
      )}
      <Animated.View style={animatedStyle}>
        <View className="h-11 w-11 items-center justify-center rounded-button bg-primary-fill">
          <Icon name="mic" color="on-fill" />
        </View>
      </Animated.View>
    </View>
  );
}
