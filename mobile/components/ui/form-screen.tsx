import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FormStatus } from '@/hooks/use-validated-form';
import { useIsOnline } from '@/stores/connection-store';

import { Button, type ButtonProps } from './button';
import { DiscardGuard } from './discard-guard';
import { ScreenTitle, StackHeader } from './headers';
import { ConnectionHint, Notice } from './notice';
import { Screen, ScreenFooter } from './screen';

/** Leaves room for the focused field's error message, or for a toast. */
const FOCUSED_FIELD_MARGIN = 72;

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'isDisabled'> {
  form: FormStatus;
}

/** The form's button, with the server's rejection above it. It is disabled offline. */
export function SubmitButton({ form, isDisabled = false, ...buttonProps }: SubmitButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      <Notice tone="danger" message={form.errorMessage} />
      <Button
        {...buttonProps}
        onPress={form.submitForm}
        isLoading={form.isSubmitting}
        isDisabled={isDisabled || !isOnline}
      />
      <ConnectionHint />
    </>
  );
}

interface FormScreenProps {
  title: string;
  subtitle?: string;
  form: FormStatus;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  /** During an upload the form cannot be submitted, and leaving it asks first. */
  isUploading?: boolean;
  children: ReactNode;
}

/** A pushed screen with fields. The focused field and the submit button stay above the keyboard. */
export function FormScreen({
  title,
  subtitle,
  form,
  submitLabel,
  submitVariant,
  isUploading = false,
  children,
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerHeightAboveKeyboard = Math.max(footerHeight - insets.bottom, 0);

  return (
    <Screen>
      <StackHeader />
      <KeyboardAwareScrollView
        bottomOffset={footerHeightAboveKeyboard + FOCUSED_FIELD_MARGIN}
        extraKeyboardSpace={-insets.bottom}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 px-4 pb-6">
          <ScreenTitle title={title} subtitle={subtitle} />
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <SubmitButton
            form={{ ...form, isSubmitting: form.isSubmitting || isUploading }}
            label={submitLabel}
            variant={submitVariant}
          />
        </ScreenFooter>
      </KeyboardStickyView>
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges || isUploading} />
    </Screen>
  );
}
