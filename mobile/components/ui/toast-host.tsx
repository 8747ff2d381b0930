import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/stores/connection-store';
import { dismissToast, type Toast, useToastStore } from '@/stores/toast-store';

import { Icon } from './icon';
import { Text } from './text';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;
/** The height of a header's bar of buttons with a gap beneath it, and of the offline banner above it. */
const HEADER_BAR_CLEARANCE = 50;
const OFFLINE_BANNER_CLEARANCE = 32;

/** Shows toasts under the header's buttons, where neither the keyboard nor a sheet covers them. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const toast = useToastStore((state) => state.toasts[0]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => dismissToast(toast), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const top = insets.top + HEADER_BAR_CLEARANCE + (isOnline ? 0 : OFFLINE_BANNER_CLEARANCE);
  return (
    // A toast without an action lets taps through to the screen beneath it.
    <View className="absolute inset-x-4" style={{ top, pointerEvents: toast.action ? 'auto' : 'none' }}>
      <Animated.View key={toast.message} entering={FadeInUp.duration(ANIMATION_DURATION_MS)}>
        <ToastContent toast={toast} />
      </Animated.View>
    </View>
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
