import type { AgentRun, RegistrationFields } from '@paraph/api-schema';
import { useState } from 'react';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { showToast } from '@/stores/toast-store';

import { useApiMutation } from './use-api';

type DraftFields = RegistrationFields & { attachmentId?: string };

export interface RegistrationDraft {
  fields: DraftFields;
  /** Undefined once the user has chosen another owner. */
  ownerReason: string | undefined;
  updateFields(changes: Partial<DraftFields>): void;
  registerDocument(): Promise<void>;
}

/** The records agent's proposal with the user's corrections, or undefined while `run` has none. */
export function useRegistrationDraft(run: AgentRun | null | undefined): RegistrationDraft | undefined {
  const registerProposal = useApiMutation('registerProposal');
  const [corrections, setCorrections] = useState<Partial<DraftFields>>({});
  if (run?.proposal?.type !== 'registration') return undefined;

  const { kind, title, ownerId, ownerReason } = run.proposal;
  const fields = { kind, title, ownerId, attachmentId: run.attachment?.id, ...corrections };
  return {
    fields,
    ownerReason: fields.ownerId === ownerId ? ownerReason : undefined,
    updateFields: (changes) => setCorrections({ ...corrections, ...changes }),
    async registerDocument() {
      const { registrationNumber } = await registerProposal({ agentRunId: run.id, ...fields });
      playSuccessHaptic();
      showToast(`Registered as ${registrationNumber}`);
    },
  };
}
