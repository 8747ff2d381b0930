import type { ReactNode } from 'react';

import { Button } from './button';
import { Sheet } from './sheet';
import type { SheetStateProps } from './sheet-modal';

interface ConfirmationSheetProps extends SheetStateProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this succeeds, and stays open when a returned promise rejects. */
  onConfirm: () => unknown;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={confirmAndClose}
        className="mt-2"
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
