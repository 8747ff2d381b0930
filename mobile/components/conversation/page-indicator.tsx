import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

/** Stands where messages are not loaded yet. */
export function PageIndicator({ hasFailed, onRetry }: { hasFailed: boolean; onRetry: () => unknown }): ReactNode {
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-center px-4">
      {hasFailed ? (
        <>
          <Text variant="secondary" color="muted">
            Couldn’t load more messages.
          </Text>
          <Button label="Retry" variant="plain" isCompact onPress={onRetry} />
        </>
      ) : (
        <Spinner />
      )}
    </View>
  );
}
