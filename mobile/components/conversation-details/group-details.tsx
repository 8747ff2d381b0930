import type { Conversation, Member } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ItemList } from '@/components/ui/item-list';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useMemberDirectory } from '@/hooks/use-members';
import { useCurrentMember, useHasAccess } from '@/hooks/use-workspace';
import { describeContact } from '@/lib/chats/contacts';
import { allowAddressBreaks } from '@/lib/format/text';

import { ConversationOverview } from './conversation-overview';
import { GroupActions } from './group-actions';
import { GroupMemberActions } from './group-member-actions';

interface GroupDetailsProps {
  group: Conversation;
  onRefresh: () => Promise<unknown>;
}

export function GroupDetails({ group, onRefresh }: GroupDetailsProps): ReactNode {
  const directory = useMemberDirectory();
  const currentMember = useCurrentMember();
  const isStaff = useHasAccess('staff');
  // selectedMember outlives isSheetOpen, so that the sheet keeps its content while it closes.
  const [selectedMember, setSelectedMember] = useState<Member>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const memberIds = new Set(group.memberIds);
  const members = [...directory.values()].filter(({ id }) => memberIds.has(id));

  function selectMember(member: Member): void {
    setSelectedMember(member);
    setIsSheetOpen(true);
  }

  function renderMember(member: Member): ReactNode {
    const isCurrentMember = member.id === currentMember.id;
    return (
      <Row
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={describeContact(member)}
        subtitleLineCount={1}
        trailing={
          isCurrentMember ? (
            <Badge label="You" />
          ) : (
            member.role === 'partner' && <Badge label="Partner" tone="warning" />
          )
        }
        hasChevron={isStaff && !isCurrentMember}
        onPress={isStaff && !isCurrentMember ? () => selectMember(member) : undefined}
      />
    );
  }

  return (
    <>
      <ItemList
        query={{ data: members, error: null, refetch: onRefresh }}
        header={
          <>
            <ConversationOverview conversation={group} />
            <GroupActions group={group} />
          </>
        }
        getSectionTitle={() => 'Members'}
        separatorInset={ROW_INSETS.avatar}
        renderItem={renderMember}
        emptyState={null}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={selectedMember?.displayName}
        description={selectedMember && allowAddressBreaks(selectedMember.email)}
      >
        {selectedMember && <GroupMemberActions conversationId={group.id} member={selectedMember} onDone={closeSheet} />}
      </Sheet>
    </>
  );
}
