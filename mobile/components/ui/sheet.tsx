import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';

import { SheetModal, type SheetStateProps } from './sheet-modal';
import { Text } from './text';

interface SheetProps extends SheetStateProps {
  title?: string;
  description?: string;
  /** Scrolls to the end when the keyboard leaves too little room, so that the last field and its button stay visible. */
  isEndAnchored?: boolean;
  /**
   * Mounted only while the sheet is visible, so a form inside it starts anew each time. It receives new props one commit
   * late, so a text input has to get its `value` from a hook inside it.
   */
  children: ReactNode;
}

export function Sheet({ isOpen, onClose, title, description, isEndAnchored, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);

  function handleLayout(): void {
    if (isEndAnchored && KeyboardController.isVisible()) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <SheetModal isOpen={isOpen} onClose={onClose}>
      <BottomSheetScrollView
        ref={scrollViewRef}
        onLayout={handleLayout}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View className="gap-3 px-5 pt-2" style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}>
          {title ? (
            <View className="gap-1">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {description ? <Text color="muted">{description}</Text> : null}
            </View>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}
