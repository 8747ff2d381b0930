import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, use } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/hooks/use-colors';

import { IsInSheetContext } from './sheet-context';
import { MAX_FONT_SCALE } from './text';

export interface InputProps extends Omit<TextInputProps, 'className'> {
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame. Inside a sheet, it lifts the sheet above the keyboard. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const NativeInput = (use(IsInSheetContext) ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;
  return (
    <NativeInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      // iOS takes the cursor's colour from selectionColor, which Android would draw opaque behind selected text.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      style={[styles.input, { color: colors.foreground }, style]}
      {...props}
    />
  );
}

// BottomSheetTextInput is not registered with NativeWind, so it would drop a className.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
