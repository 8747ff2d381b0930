import type { PolicySummary } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { navigateBack } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { useApiMutation } from '@/hooks/use-api';
import { useIsOnline } from '@/stores/connection-store';
import { showToast } from '@/stores/toast-store';

export function PolicyRemoval({ policy }: { policy: PolicySummary }): ReactNode {
  const deletePolicy = useApiMutation('deletePolicy');
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);

  async function removePolicy(): Promise<void> {
    await deletePolicy({ policyId: policy.id });
    showToast('Policy removed');
    navigateBack();
  }

  return (
    <>
      <IconButton icon="delete-outline" label="Remove policy" isDisabled={!isOnline} onPress={() => setIsOpen(true)} />
      <ConfirmationSheet
        title={`Remove “${policy.title}”?`}
        description="Its rules and your corrections are deleted. Earlier findings stay."
        confirmLabel="Remove"
        isDestructive
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onConfirm={removePolicy}
      />
    </>
  );
}
