import type { ReactNode } from 'react';

import { useRegistrationDraft } from '@/hooks/use-registration-draft';

import { RegisterButton } from './register-button';
import { RegisteredDetails } from './registered-details';
import { RegistrationDetails } from './registration-details';
import type { ProposalProps } from '../proposal-details';

export function RegistrationProposalView({
  run,
  children,
}: Omit<ProposalProps<'registration'>, 'proposal'>): ReactNode {
  const draft = useRegistrationDraft(run);
  if (run.documentId) return <RegisteredDetails documentId={run.documentId} />;
  if (!draft) return null;
  return (
    <>
      <RegistrationDetails draft={draft} />
      {children}
      <RegisterButton draft={draft} isCompact />
    </>
  );
}
