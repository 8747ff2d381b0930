import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useMessageActions } from '@/hooks/use-message-actions';
import { useHasAccess } from '@/hooks/use-workspace';

import type { MessageMenuProps } from './menu-props';

/** The actions that continue from a message on another screen. */
export function WorkflowActions({ message, isThread, onClose }: MessageMenuProps): ReactNode {
  const isStaff = useHasAccess('staff');
  const { openThread } = useMessageActions(message);

  function replyInThread(): void {
    onClose();
    openThread();
  }

  function makeDocument(): void {
    onClose();
    router.push({ pathname: '/documents/new', params: { messageId: message.id } });
  }

  return (
    <RowGroup separatorInset={ROW_INSETS.icon}>
      {!isThread && <Row icon="forum" title="Reply in thread" hasChevron={false} onPress={replyInThread} />}
      {isStaff && <Row icon="note-add" title="Make document" hasChevron={false} onPress={makeDocument} />}
    </RowGroup>
  );
}
