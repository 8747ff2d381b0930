import type { Member } from '@paraph/api-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CopyableAddress } from '@/components/members/copyable-address';
import { InvitationActions } from '@/components/members/invitation-actions';
import { MemberPosition } from '@/components/members/member-position';
import { MemberRemoval } from '@/components/members/member-removal';
import { AccessGuard } from '@/components/navigation/access-guard';
import { Avatar } from '@/components/ui/avatar';
import { StackHeader } from '@/components/ui/headers';
import { NoAccessMessage, QueryView } from '@/components/ui/query-view';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMembersQuery } from '@/hooks/use-members';

export default function MemberScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const membersQuery = useMembersQuery();
  return (
    <AccessGuard accessLevel="admin">
      <Screen>
        <StackHeader />
        <QueryView query={membersQuery}>
          {(members) => <MemberDetails member={members.find(({ id }) => id === memberId)} />}
        </QueryView>
      </Screen>
    </AccessGuard>
  );
}

function MemberDetails({ member }: { member: Member | undefined }): ReactNode {
  if (!member || member.status === 'removed')
    return <NoAccessMessage description="This person is not in the workspace." />;
  return (
    <ScrollContent>
      <View className="items-center gap-1 pb-3">
        <Avatar name={member.displayName} size="hero" />
        <Text role="heading" variant="title" className="mt-2 max-w-full text-center">
          {member.displayName}
        </Text>
        <CopyableAddress address={member.email} />
      </View>
      <MemberPosition member={member} />
      {member.invitationExpiresAt ? (
        <InvitationActions member={member} expiresAt={member.invitationExpiresAt} />
      ) : (
        <MemberRemoval member={member} />
      )}
    </ScrollContent>
  );
}
