import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, getAvatarTone } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { TONES } from '@/constants/theme';
import { useMember } from '@/hooks/use-members';

const UNKNOWN_AUTHOR_NAME = 'Member';

interface AuthorProps {
  authorId: string | null;
}

export function AuthorAvatar({ authorId }: AuthorProps): ReactNode {
  return <Avatar name={useMember(authorId)?.displayName ?? UNKNOWN_AUTHOR_NAME} size="small" />;
}

export function AuthorLabel({ authorId }: AuthorProps): ReactNode {
  const author = useMember(authorId);
  const name = author?.displayName ?? UNKNOWN_AUTHOR_NAME;
  const isRemoved = author?.status === 'removed';
  const color = isRemoved ? 'muted' : TONES[getAvatarTone(name)].color;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Text variant="secondary" weight="semibold" color={color} numberOfLines={1} className="max-w-full">
        {name}
      </Text>
      {isRemoved && <Badge label="former member" />}
      {!isRemoved && author?.role === 'partner' && <Badge label="Partner" tone="warning" />}
    </View>
  );
}
