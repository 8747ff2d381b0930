import type { ReactNode } from 'react';

import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import type { SheetStateProps } from '@/components/ui/sheet-modal';
import { useChatEngine } from '@/hooks/use-chat';
import type { OutboxEntry } from '@/lib/chat/outbox-entry';

import { CopyTextRow } from './copy-text-row';

/** The long-press sheet of a message in the outbox. */
export function PendingMenu({ entry, ...sheetState }: SheetStateProps & { entry: OutboxEntry }): ReactNode {
  const { outbox } = useChatEngine();
  const description = entry.errorMessage ?? 'It is saved on this phone and goes out as soon as the connection allows.';
  return (
    <Sheet {...sheetState} title="Not sent yet" description={description}>
      <RowGroup separatorInset={ROW_INSETS.icon}>
        {entry.text !== '' && <CopyTextRow text={entry.text} onCopied={sheetState.onClose} />}
        <Row
          icon="delete-outline"
          title="Cancel sending"
          color="danger"
          onPress={() => outbox.removeEntry(entry.idempotencyKey)}
        />
      </RowGroup>
    </Sheet>
  );
}
