import type { Member } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/row';
import { ROLE_LABELS } from '@/lib/members/member-directory';

export function MemberRow({ member, onPress }: { member: Member; onPress?: () => unknown }): ReactNode {
  const { displayName, email, role } = member;
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={email}
      subtitleLineCount={1}
      value={role === 'employee' ? undefined : ROLE_LABELS[role]}
      onPress={onPress}
    />
  );
}
