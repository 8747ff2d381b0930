import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useHasAccess } from '@/hooks/use-workspace';
import type { ChatAddress } from '@/lib/chat/chat-address';

/** The entry in the composer's sheet. */
export function StartProcessRow({ address, onClose }: { address: ChatAddress; onClose: () => void }): ReactNode {
  const { conversationId, parentId } = address;
  if (!useHasAccess('staff')) return null;

  function startProcess(): void {
    onClose();
    router.push({ pathname: '/processes/new', params: parentId ? { conversationId, parentId } : { conversationId } });
  }

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="account-tree" />}
        title="Start process"
        subtitle="Leave, invoice, support or approval"
        onPress={startProcess}
      />
    </RowGroup>
  );
}
