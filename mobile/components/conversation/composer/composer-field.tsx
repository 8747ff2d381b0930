import { MAX_MESSAGE_LENGTH } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Input, type InputProps } from '@/components/ui/input';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { formatCount } from '@/lib/format/text';

/** Longer text scrolls inside the field, at any text size. */
const INPUT_STYLE = { maxHeight: 124 };

export function ComposerField(props: InputProps): ReactNode {
  return (
    <View className="min-h-11 flex-1 flex-row items-center rounded-field bg-control px-3">
      <Input multiline style={INPUT_STYLE} {...props} />
    </View>
  );
}

export function countExcessCharacters(text: string): number {
  return Math.max(text.trim().length - MAX_MESSAGE_LENGTH, 0);
}

/** The field has no `maxLength`, which would cut a pasted text without saying so. */
export function LengthError({ text }: { text: string }): ReactNode {
  const excessCount = countExcessCharacters(text);
  if (excessCount === 0) return null;
  return (
    <Text
      role="alert"
      variant="secondary"
      color="danger"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      className="px-4 pt-2"
    >
      {`Messages can be up to ${MAX_MESSAGE_LENGTH.toLocaleString('en-US')} characters. `}
      {`Remove ${formatCount(excessCount, 'character')} or send it in parts.`}
    </Text>
  );
}
