import type { Member } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useApiMutation } from '@/hooks/use-api';
import { useOpenDirectChat } from '@/hooks/use-open-direct-chat';
import { showToast } from '@/stores/toast-store';

interface GroupMemberActionsProps {
  conversationId: string;
  member: Member;
  onDone: () => void;
}

export function GroupMemberActions({ conversationId, member, onDone }: GroupMemberActionsProps): ReactNode {
  const openDirectChat = useOpenDirectChat();
  const removeGroupMember = useApiMutation('removeGroupMember');
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  async function removeMember(): Promise<void> {
    await removeGroupMember({ conversationId, memberId: member.id });
    showToast(`${member.displayName} was removed`);
    onDone();
  }

  if (isConfirmingRemoval) {
    return (
      <>
        <Text>They will no longer see this group’s messages or files. What they wrote stays.</Text>
        <Button label="Remove" variant="danger" onPress={removeMember} />
        <Button label="Cancel" variant="secondary" onPress={onDone} />
      </>
    );
  }
  return (
    <RowGroup separatorInset={ROW_INSETS.icon}>
      <Row icon="chat" title="Send a message" onPress={() => openDirectChat(member.id).then(onDone)} />
      <Row icon="person-remove" title="Remove from group" color="danger" onPress={() => setIsConfirmingRemoval(true)} />
    </RowGroup>
  );
}
