import type { Member } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { ROLE_LABELS } from '@/lib/members/member-directory';

const ROLE_TONES = { manager: 'info', admin: 'primary', partner: 'warning' } as const;

export function MemberRow({ member, onPress }: { member: Member; onPress?: () => unknown }): ReactNode {
  const { displayName, email, role } = member;
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={email}
      subtitleLineCount={1}
      trailing={role !== 'employee' && <Badge label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
