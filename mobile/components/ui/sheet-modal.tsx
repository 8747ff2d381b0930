import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useId, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, SCREEN_MARGIN } from '@/constants/theme';
import { registerOpenSheet } from '@/stores/toast-layout-store';

import { IsInSheetContext } from './sheet-context';
import { SheetLayer, useSheetStackEntry } from './sheet-stack';

export interface SheetStateProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
}

interface SheetModalProps extends SheetStateProps {
  /** By default the sheet is as tall as its content. */
  isFullHeight?: boolean;
  /** One of @gorhom/bottom-sheet's own scrollables. */
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

/** Drives the imperative `BottomSheetModal` from `isOpen`, and closes it on Android's back button and VoiceOver's escape. */
export function SheetModal({ isOpen, onClose, isFullHeight = false, children }: SheetModalProps): ReactNode {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // dismiss() on a modal that is already closed makes it ignore the next present().
  const isPresentedRef = useRef(false);
  // A sheet is drawn above the whole stack, so it would cover a screen that a notification or a link opens.
  const isVisible = useIsFocused() && isOpen;
  const sheetId = useId();
  useSheetStackEntry(sheetId, isVisible);
  useEffect(() => (isVisible ? registerOpenSheet() : undefined), [isVisible]);
  // A new containerComponent would remount the sheet, so it reads onClose through a ref.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  const renderContainer = useCallback(
    (props: PropsWithChildren) => (
      <SheetLayer sheetId={sheetId} onAccessibilityEscape={() => onCloseRef.current()}>
        {props.children}
      </SheetLayer>
    ),
    [sheetId],
  );

  useEffect(() => {
    const modal = modalRef.current;
    if (!isVisible || !modal) return;
    Keyboard.dismiss();
    modal.present();
    isPresentedRef.current = true;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCloseRef.current();
      return true;
    });
    return () => {
      backSubscription.remove();
      const wasPresented = isPresentedRef.current;
      isPresentedRef.current = false;
      if (wasPresented) modal.dismiss();
    };
  }, [isVisible]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + SCREEN_MARGIN}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={renderContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-card" />;
}

function SheetHandle(): ReactNode {
  return <View className="my-2 h-[5px] w-9 self-center rounded-full bg-border" />;
}
