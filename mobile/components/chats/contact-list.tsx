import type { Member } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { ItemList } from '@/components/ui/item-list';
import { ROW_INSETS } from '@/components/ui/row';
import { StateMessage } from '@/components/ui/state-message';
import { useMembersQuery } from '@/hooks/use-members';
import { useCurrentMember, useHasAccess } from '@/hooks/use-workspace';
import { selectContacts } from '@/lib/chats/contacts';

import { InviteButton } from './invite-button';

interface ContactListProps {
  searchText: string;
  /** The user is always left out. */
  excludedIds?: string[];
  renderContact: (member: Member) => ReactNode;
}

/** The people who can be added to a chat. */
export function ContactList({ searchText, excludedIds = [], renderContact }: ContactListProps): ReactNode {
  const { data: members, error, refetch } = useMembersQuery();
  const currentMember = useCurrentMember();
  const contacts = members && selectContacts(members, [currentMember.id, ...excludedIds], searchText);
  return (
    <ItemList
      query={{ data: contacts, error, refetch }}
      getSectionTitle={({ role }) => (role === 'partner' ? 'Partners' : 'Colleagues')}
      separatorInset={ROW_INSETS.avatar}
      renderItem={renderContact}
      emptyState={<EmptyContactList title={searchText.trim() ? 'Nobody matches' : 'Nobody to add yet'} />}
    />
  );
}

function EmptyContactList({ title }: { title: string }): ReactNode {
  const isAdmin = useHasAccess('admin');
  const description = isAdmin
    ? 'Invite people to the workspace to chat with them.'
    : 'An admin can invite people to the workspace.';
  return (
    <StateMessage icon="person-search" title={title} description={description}>
      <InviteButton />
    </StateMessage>
  );
}
