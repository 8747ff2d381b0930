import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConnectionHint } from '@/components/ui/notice';
import type { RegistrationDraft } from '@/hooks/use-registration-draft';
import { DOCUMENT_KIND_LABELS } from '@/lib/documents/document-labels';
import { useIsOnline } from '@/stores/connection-store';

export function RegisterButton({ draft, isCompact }: { draft: RegistrationDraft; isCompact?: boolean }): ReactNode {
  const isOnline = useIsOnline();
  const { kind } = draft.fields;
  return (
    <>
      <Button
        label={`Register as ${kind === 'other' ? 'document' : DOCUMENT_KIND_LABELS[kind].toLowerCase()}`}
        isCompact={isCompact}
        isDisabled={!isOnline}
        onPress={draft.registerDocument}
      />
      <ConnectionHint />
    </>
  );
}
