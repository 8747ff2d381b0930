import { MAX_TASK_EXCERPT_LENGTH, truncateText } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useMember } from '@/hooks/use-members';
import { formatMemberName } from '@/lib/members/member-directory';

export function SourceExcerpt({ text, authorId }: { text: string; authorId: string | null | undefined }): ReactNode {
  const author = useMember(authorId);
  return (
    <View className="flex-row gap-3 px-4 py-3">
      <View className="w-[3px] rounded-full bg-primary-fill" />
      <View className="flex-1">
        {author && (
          <Text variant="secondary" weight="semibold">
            {formatMemberName(author)}
          </Text>
        )}
        <Text selectable>{truncateText(text, MAX_TASK_EXCERPT_LENGTH)}</Text>
      </View>
    </View>
  );
}
