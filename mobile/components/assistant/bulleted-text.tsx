import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { splitBulletList } from '@/lib/format/text';

/** The text of an answer. A list at its end gets its own panel, in which wrapped lines stay indented. */
export function BulletedText({ text }: { text: string }): ReactNode {
  const { introduction, bulletItems } = splitBulletList(text);
  return (
    <>
      <Text selectable>{introduction}</Text>
      {bulletItems.length > 0 && (
        <View role="list" className="gap-2 rounded-field bg-nested p-3">
          {bulletItems.map((item, index) => (
            <View key={index} role="listitem" className="flex-row items-center gap-2.5">
              <Icon name="check" size={18} color="agent" />
              <Text className="flex-1">{item}</Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
