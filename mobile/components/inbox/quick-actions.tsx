import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';

export function QuickActions(): ReactNode {
  return (
    <RowGroup title="Quick actions" separatorInset={ROW_INSETS.icon}>
      <Row icon="forum" title="Start a chat" onPress={() => router.push('/chats/new')} />
      <Row icon="note-add" title="Add a document" onPress={() => router.push('/documents/new')} />
      <Row icon="add-task" title="Add a task" onPress={() => router.push('/tasks/new')} />
    </RowGroup>
  );
}
