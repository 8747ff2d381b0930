import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. A layout event can arrive after its row has been
 * removed or moved, and FlashList 2.0.2 throws when the handler's index is beyond the data.
 */
export function FlashListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const onLayoutRef = useRef<ViewProps['onLayout']>(undefined);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
