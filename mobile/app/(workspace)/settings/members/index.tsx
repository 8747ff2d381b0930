import type { Member } from '@paraph/api-schema';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MemberRow } from '@/components/members/member-row';
import { AccessGuard } from '@/components/navigation/access-guard';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/headers';
import { ItemList } from '@/components/ui/item-list';
import { ROW_INSETS } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { StateMessage } from '@/components/ui/state-message';
import { useMembersQuery } from '@/hooks/use-members';
import { matchesQuery } from '@/lib/format/text';

const SECTION_TITLES = ['Invited', 'Staff', 'Partners'];

export default function MembersScreen(): ReactNode {
  const { data: members, error, refetch } = useMembersQuery();
  const [searchText, setSearchText] = useState('');

  return (
    <AccessGuard accessLevel="admin">
      <Screen>
        <StackHeader
          title="Members"
          actions={
            <Button
              label="Invite"
              icon="add"
              isCompact
              className="mr-1"
              onPress={() => router.push('/settings/members/invite')}
            />
          }
        >
          <SearchField value={searchText} onChangeText={setSearchText} placeholder="Name or e-mail" />
        </StackHeader>
        <ItemList
          query={{ data: members && selectMembers(members, searchText), error, refetch }}
          getSectionTitle={getSectionTitle}
          separatorInset={ROW_INSETS.avatar}
          renderItem={(member) => (
            <MemberRow member={member} onPress={() => router.push(`/settings/members/${member.id}`)} />
          )}
          emptyState={
            <StateMessage icon="person-search" title="Nobody matches" description="Check the spelling, or invite them.">
              <Button label="Show all members" variant="secondary" isCompact onPress={() => setSearchText('')} />
            </StateMessage>
          }
        />
      </Screen>
    </AccessGuard>
  );
}

function getSectionTitle(member: Member): string {
  if (member.status === 'invited') return 'Invited';
  return member.role === 'partner' ? 'Partners' : 'Staff';
}

function selectMembers(members: Member[], searchText: string): Member[] {
  const matches = members.filter(
    ({ status, displayName, email }) => status !== 'removed' && matchesQuery(`${displayName} ${email}`, searchText),
  );
  return SECTION_TITLES.flatMap((title) => matches.filter((member) => getSectionTitle(member) === title));
}
