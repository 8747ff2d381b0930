import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/row';
import { useOpenDirectChat } from '@/hooks/use-open-direct-chat';
import { describeContact } from '@/lib/chats/contacts';

import { ContactList } from './contact-list';

export function NewDirectChat({ searchText }: { searchText: string }): ReactNode {
  const openDirectChat = useOpenDirectChat('replace');
  return (
    <ContactList
      searchText={searchText}
      renderContact={(member) => (
        <Row
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={describeContact(member)}
          subtitleLineCount={1}
          onPress={() => openDirectChat(member.id)}
        />
      )}
    />
  );
}
