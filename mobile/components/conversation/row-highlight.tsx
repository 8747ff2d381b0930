import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

const HIGHLIGHT_DURATION_MS = 2500;

/** Tints the row of a linked message. `onEnd` should unmount it. */
export function RowHighlight({ onEnd }: { onEnd: () => void }): ReactNode {
  useEffect(() => {
    const timer = setTimeout(onEnd, HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onEnd]);

  return (
    <Animated.View exiting={FadeOut} style={StyleSheet.absoluteFill}>
      <View testID="row-highlight" className="flex-1 bg-primary opacity-25" />
    </Animated.View>
  );
}
