import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, SCREEN_MARGIN } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { getBottomBarsHeight, useToastLayoutStore } from '@/stores/toast-layout-store';
import { dismissToast, type Toast, useToastStore } from '@/stores/toast-store';

import { Icon } from './icon';
import { Text } from './text';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;
const TOAST_MARGIN = 8;

/** Draws the first toast of the queue. Render it inside `KeyboardProvider`, after the screens and their sheets. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toasts[0]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => dismissToast(toast), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return <PositionedToast toast={toast} />;
}

/** Stays above the keyboard and every `BottomBar`. A sheet fills the bottom, so then it is at the top of the backdrop. */
function PositionedToast({ toast }: { toast: Toast }): ReactNode {
  const insets = useSafeAreaInsets();
  const barsHeight = useToastLayoutStore(getBottomBarsHeight);
  const isAtTop = useToastLayoutStore(({ openSheetCount }) => openSheetCount > 0);
  const position = isAtTop
    ? { top: insets.top + TOAST_MARGIN }
    : { bottom: Math.max(barsHeight, insets.bottom) + TOAST_MARGIN };

  return (
    <KeyboardStickyView
      testID="toast"
      enabled={!isAtTop}
      offset={{ opened: insets.bottom }}
      style={{
        position: 'absolute',
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        ...position,
        // A toast without an action lets taps through to the screen beneath it.
        pointerEvents: toast.action ? 'auto' : 'none',
      }}
    >
      <Animated.View key={toast.message} entering={FadeIn.duration(ANIMATION_DURATION_MS)}>
        <ToastContent toast={toast} />
      </Animated.View>
    </KeyboardStickyView>
  );
}

function ToastContent({ toast }: { toast: Toast }): ReactNode {
  const isError = toast.tone === 'danger';
  const { runAction } = useAsyncAction(() => {
    dismissToast(toast);
    return toast.action?.onPress();
  });

  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center gap-2.5 rounded-button px-4',
        isError ? 'bg-danger-fill' : 'bg-success-fill',
      )}
    >
      <Icon name={isError ? 'error-outline' : 'check-circle'} size={20} color="on-fill" />
      <Text weight="medium" color="on-fill" className="flex-1 py-3">
        {toast.message}
      </Text>
      {toast.action && (
        <Pressable role="button" onPress={runAction} className="min-h-11 min-w-11 justify-center active:opacity-60">
          <Text weight="bold" color="on-fill">
            {toast.action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
