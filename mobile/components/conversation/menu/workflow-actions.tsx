import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, ROW_INSETS, type RowProps } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useMessageActions } from '@/hooks/use-message-actions';
import { useHasAccess } from '@/hooks/use-workspace';

import type { MessageMenuProps } from './menu-props';

/** The actions that continue from a message on another screen. */
export function WorkflowActions({ message, isThread, onClose }: MessageMenuProps): ReactNode {
  const isStaff = useHasAccess('staff');
  const { openThread } = useMessageActions(message);
  const staffActions: (RowProps & { href: Href })[] = [
    { icon: 'task-alt', title: 'Make task', href: `/tasks/new?messageId=${message.id}` },
    { icon: 'assignment-ind', title: 'Make assignment', href: `/tasks/new?kind=assignment&messageId=${message.id}` },
    { icon: 'note-add', title: 'Make document', href: `/documents/new?messageId=${message.id}` },
    { icon: 'account-tree', title: 'Start process', href: `/processes/new?messageId=${message.id}`, hasChevron: true },
  ];

  function replyInThread(): void {
    onClose();
    openThread();
  }

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <RowGroup separatorInset={ROW_INSETS.icon}>
      {!isThread && <Row icon="forum" title="Reply in thread" hasChevron={false} onPress={replyInThread} />}
      {isStaff &&
        staffActions.map(({ href, ...rowProps }) => (
          <Row key={rowProps.title} hasChevron={false} {...rowProps} onPress={() => openScreen(href)} />
        ))}
    </RowGroup>
  );
}
