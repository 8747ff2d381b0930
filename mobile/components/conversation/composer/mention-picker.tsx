import type { ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import type { MentionPickerState } from '@/hooks/use-mention-picker';

export function MentionPicker({ picker }: { picker: MentionPickerState }): ReactNode {
  if (picker.suggestions.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="max-h-52 grow-0 border-b border-control"
      contentContainerClassName="py-1"
    >
      {picker.suggestions.map((member) => (
        <Pressable
          key={member.id}
          role="button"
          aria-label={`Mention ${member.displayName}`}
          onPress={() => picker.selectSuggestion(member)}
          className="min-h-11 flex-row items-center gap-2.5 px-4 active:opacity-60"
        >
          <Avatar name={member.displayName} size="small" />
          <Text weight="semibold" numberOfLines={1} className="shrink">
            {member.displayName}
          </Text>
          {member.role === 'partner' && <Badge label="Partner" tone="warning" />}
          <Text variant="secondary" color="muted" numberOfLines={1} className="flex-1">
            {member.email}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
