import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

/** The height of an error message and the button under the focused field, at the largest text size. */
const KEYBOARD_OFFSET = 180;

interface SignInLayoutProps {
  header?: ReactNode;
  artwork: ReactNode;
  title: string;
  description: string;
  children: ReactNode;
}

export function SignInLayout({ header, artwork, title, description, children }: SignInLayoutProps): ReactNode {
  return (
    <Screen>
      <View className="min-h-12">{header}</View>
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4 pb-12 pt-8">
          <View className="gap-2 px-1 pb-3">
            {artwork}
            <Text role="heading" variant="display" className="mt-3">
              {title}
            </Text>
            <Text color="muted">{description}</Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
