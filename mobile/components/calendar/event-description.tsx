import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { splitMessageText } from '@/lib/chat/text-segments';
import { showErrorToast } from '@/stores/toast-store';

export function EventDescription({ text }: { text: string }): ReactNode {
  return (
    <Text selectable className="px-4 py-3">
      {splitMessageText(text, []).map((segment, index) =>
        segment.type === 'link' ? (
          <Text
            key={index}
            role="link"
            color="primary"
            className="underline"
            onPress={() => Linking.openURL(segment.url).catch(showErrorToast)}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
