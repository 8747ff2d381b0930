import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/row';
import { useCurrentMember, useCurrentWorkspace } from '@/hooks/use-workspace';
import { joinDetails } from '@/lib/format/text';
import { ROLE_LABELS } from '@/lib/members/member-directory';

export function ProfileRow(): ReactNode {
  const { displayName, role } = useCurrentMember();
  const workspace = useCurrentWorkspace();
  return (
    <Row
      leading={<Avatar name={displayName} size="large" />}
      title={displayName}
      subtitle={joinDetails(ROLE_LABELS[role], workspace.name)}
      aria-label={`Profile of ${displayName}`}
      onPress={() => router.push('/settings/profile')}
    />
  );
}
