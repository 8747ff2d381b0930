import type { Member } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/row';
import { joinDetails } from '@/lib/format/text';
import { ROLE_LABELS } from '@/lib/members/member-directory';

export function MemberRow({ member, onPress }: { member: Member; onPress?: () => unknown }): ReactNode {
  const { displayName, email, role } = member;
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={joinDetails(role !== 'employee' && ROLE_LABELS[role], email)}
      subtitleLineCount={1}
      onPress={onPress}
    />
  );
}
