import type { Conversation } from '@paraph/api-schema';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { GroupTitleForm } from '@/components/chats/group-title-form';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentMember, useHasAccess, useWorkspaceRuntime } from '@/hooks/use-workspace';
import { invalidateRecordTypes } from '@/lib/queries/query-client';
import { showToast } from '@/stores/toast-store';

export function GroupActions({ group }: { group: Conversation }): ReactNode {
  const { api, queryClient } = useWorkspaceRuntime();
  const currentMember = useCurrentMember();
  const isStaff = useHasAccess('staff');
  const renameGroup = useApiMutation('renameGroup');
  const [openSheet, setOpenSheet] = useState<'rename' | 'leave'>();
  const closeSheet = () => setOpenSheet(undefined);

  async function saveTitle({ title }: { title: string }): Promise<void> {
    await renameGroup({ conversationId: group.id, title });
    closeSheet();
  }

  /** Navigates before the refetch, which would replace this screen with the no-access state. */
  async function leaveGroup(): Promise<void> {
    await api.removeGroupMember({ conversationId: group.id, memberId: currentMember.id });
    router.dismissTo('/chats');
    showToast('You left the group');
    await invalidateRecordTypes(queryClient, ['conversation']);
  }

  return (
    <>
      <RowGroup separatorInset={ROW_INSETS.icon}>
        {isStaff && (
          <Row icon="person-add" title="Add people" onPress={() => router.push(`/chats/${group.id}/add-members`)} />
        )}
        {isStaff && <Row icon="edit" title="Rename group" onPress={() => setOpenSheet('rename')} />}
        <Row icon="logout" title="Leave group" color="danger" onPress={() => setOpenSheet('leave')} />
      </RowGroup>
      <Sheet isOpen={openSheet === 'rename'} onClose={closeSheet} title="Rename group">
        <GroupTitleForm defaultTitle={group.title ?? ''} submitLabel="Save" onSubmit={saveTitle} />
      </Sheet>
      <ConfirmationSheet
        isOpen={openSheet === 'leave'}
        onClose={closeSheet}
        title="Leave this group?"
        description="You won’t see its messages or files until someone adds you again."
        confirmLabel="Leave"
        isDestructive
        onConfirm={leaveGroup}
      />
    </>
  );
}
