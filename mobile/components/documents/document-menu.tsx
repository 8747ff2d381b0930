import type { DocumentAction, DocumentDetails } from '@paraph/api-schema';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ConnectionHint } from '@/components/ui/notice';
import { Row, ROW_INSETS, type RowProps } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useApiMutation } from '@/hooks/use-api';
import type { Decisions } from '@/hooks/use-decisions';
import { useDocumentProcess } from '@/hooks/use-document-process';
import { useShareAttachment } from '@/hooks/use-file-loader';
import { useIsOnline } from '@/stores/connection-store';

const MENU_ITEMS = [
  { action: 'approve', icon: 'add-comment', title: 'Approve with a comment' },
  { action: 'reassign', icon: 'swap-horiz', title: 'Reassign to a colleague' },
  { action: 'reject', icon: 'block', title: 'Reject', color: 'danger' },
  { action: 'edit', icon: 'edit', title: 'Edit details' },
  { action: 'add_version', icon: 'upload-file', title: 'Upload a new version' },
  { action: 'withdraw', icon: 'cancel-schedule-send', title: 'Withdraw from approval' },
  { action: 'archive', icon: 'archive', title: 'Archive' },
] as const satisfies (RowProps & { action: DocumentAction })[];

/** The header's buttons: Share, and a menu with the allowed actions that the footer does not offer. */
export function DocumentMenu({ document, decisions }: { document: DocumentDetails; decisions: Decisions }): ReactNode {
  const { id: documentId, allowedActions, versions } = document;
  const isOnline = useIsOnline();
  const shareAttachment = useShareAttachment();
  const withdrawDocument = useApiMutation('withdrawDocument');
  const archiveDocument = useApiMutation('archiveDocument');
  const [openSheet, setOpenSheet] = useState<'menu' | 'withdraw' | 'archive'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const hiddenActions: DocumentAction[] = useDocumentProcess(document) ? ['edit', 'add_version'] : [];
  const menuItems = MENU_ITEMS.filter(
    ({ action }) => allowedActions.includes(action) && !hiddenActions.includes(action),
  );
  const attachment = versions[0]?.attachment;

  function selectAction(action: (typeof MENU_ITEMS)[number]['action']): void {
    closeSheet();
    if (action === 'withdraw' || action === 'archive') setOpenSheet(action);
    else if (action === 'edit') router.push(`/documents/${documentId}/edit`);
    else if (action === 'add_version') router.push(`/documents/${documentId}/new-version`);
    else decisions.openDecision(action, document);
  }

  return (
    <>
      {attachment && <IconButton icon="ios-share" label="Share" onPress={() => shareAttachment(attachment)} />}
      {menuItems.length > 0 && (
        <IconButton icon="more-horiz" label="More actions" onPress={() => setOpenSheet('menu')} />
      )}
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet}>
        <RowGroup separatorInset={ROW_INSETS.icon}>
          {menuItems.map(({ action, ...rowProps }) => (
            <Row
              key={action}
              {...rowProps}
              hasChevron={false}
              isDisabled={!isOnline}
              onPress={() => selectAction(action)}
            />
          ))}
        </RowGroup>
        <ConnectionHint />
      </Sheet>
      <ConfirmationSheet
        isOpen={openSheet === 'withdraw'}
        onClose={closeSheet}
        title="Withdraw this document?"
        description="It becomes a draft again. When you submit it, every approver decides anew."
        confirmLabel="Withdraw document"
        onConfirm={() => withdrawDocument({ documentId })}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'archive'}
        onClose={closeSheet}
        title="Archive this document?"
        description="Its versions and history are kept, and you can restore it at any time."
        confirmLabel="Archive document"
        onConfirm={() => archiveDocument({ documentId })}
      />
    </>
  );
}
