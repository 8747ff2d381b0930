import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

import { registerBottomBar } from '@/stores/toast-layout-store';

/** A view at the bottom of a screen, such as a footer or a composer. Toasts appear above it. */
export function BottomBar({
  className,
  style,
  onLayout,
  children,
}: Pick<ViewProps, 'className' | 'style' | 'onLayout' | 'children'>): ReactNode {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => (isFocused ? registerBottomBar(height) : undefined), [height, isFocused]);

  function handleLayout(event: LayoutChangeEvent): void {
    setHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <View className={className} style={style} onLayout={handleLayout}>
      {children}
    </View>
  );
}
