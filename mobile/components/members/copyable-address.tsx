import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { copyText } from '@/components/ui/copy-text';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { allowAddressBreaks } from '@/lib/format/text';

/** A tap copies `address`. Selecting the text would also copy the zero-width spaces at which it wraps. */
export function CopyableAddress({ address }: { address: string }): ReactNode {
  const { runAction } = useAsyncAction(() => copyText(address));
  return (
    <Pressable
      role="button"
      aria-label={address}
      accessibilityHint="Copies the address"
      onPress={runAction}
      className="-my-2 min-h-11 max-w-full justify-center py-2 active:opacity-60"
    >
      <Text color="muted" className="text-center">
        {allowAddressBreaks(address)}
      </Text>
    </Pressable>
  );
}
