import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';

import { SheetModal, type SheetStateProps } from './sheet-modal';
import { Text } from './text';

interface SheetProps extends SheetStateProps {
  title?: string;
  description?: string;
  /** Mounted only while the sheet is visible, so a form inside it starts anew each time. */
  children: ReactNode;
}

export function Sheet({ isOpen, onClose, title, description, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <SheetModal isOpen={isOpen} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <View
          onAccessibilityEscape={onClose}
          className="gap-3 px-5 pt-2"
          style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
        >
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
