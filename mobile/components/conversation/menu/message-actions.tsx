import type { ReactNode } from 'react';

import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useMessageActions } from '@/hooks/use-message-actions';
import { useCurrentMember } from '@/hooks/use-workspace';
import { getMessagePermissions } from '@/lib/chat/message-permissions';
import { useIsOnline } from '@/stores/connection-store';

import { CopyTextRow } from './copy-text-row';
import type { MenuPage, MessageMenuProps } from './menu-props';

interface MessageActionsProps extends MessageMenuProps {
  onOpenPage: (page: MenuPage) => void;
}

/** The actions on the message itself. */
export function MessageActions({ message, onEdit, onClose, onOpenPage }: MessageActionsProps): ReactNode {
  const member = useCurrentMember();
  const currentTime = useCurrentTime();
  const isOffline = !useIsOnline();
  const { togglePin } = useMessageActions(message);
  const { isAuthor, canEdit, canDelete } = getMessagePermissions(message, member.id, new Date(currentTime));

  function startEditing(): void {
    onClose();
    onEdit(message);
  }

  return (
    <RowGroup separatorInset={ROW_INSETS.icon}>
      {message.text !== '' && <CopyTextRow text={message.text} onCopied={onClose} />}
      <Row
        icon="push-pin"
        title={message.pinnedAt ? 'Unpin' : 'Pin'}
        hasChevron={false}
        isDisabled={isOffline}
        onPress={() => togglePin().then(onClose)}
      />
      {message.reactions.length > 0 && <Row icon="mood" title="Who reacted" onPress={() => onOpenPage('reactions')} />}
      {isAuthor && <Row icon="done-all" title="Read by" isDisabled={isOffline} onPress={() => onOpenPage('readers')} />}
      {canEdit && <Row icon="edit" title="Edit" hasChevron={false} isDisabled={isOffline} onPress={startEditing} />}
      {canDelete && (
        <Row
          icon="delete-outline"
          title="Delete"
          color="danger"
          isDisabled={isOffline}
          onPress={() => onOpenPage('deletion')}
        />
      )}
    </RowGroup>
  );
}
