import type { DocumentSummary } from '@paraph/api-schema';
import { useRef, useState } from 'react';

import type { DecisionSheetProps } from '@/components/documents/decision-sheet';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { type Decision, DECISION_FORMS } from '@/lib/documents/decisions';
import { showToast } from '@/stores/toast-store';

import { useApiMutation } from './use-api';

/** After an approval the next card moves under the finger, where the second tap of a double tap would approve it. */
const DOUBLE_TAP_INTERVAL_MS = 500;

export interface Decisions {
  /** Approves the pending step at once, without a comment. */
  approveStep: (document: DocumentSummary) => Promise<void>;
  /** Opens the `DecisionSheet` for the step that is pending now; a later step never replaces it. */
  openDecision: (action: Decision['action'], document: DocumentSummary) => void;
  sheetProps: DecisionSheetProps;
}

export function useDecisions(): Decisions {
  const approveDocument = useApiMutation('approveDocument');
  const lastApprovalTimeRef = useRef(-Infinity);
  const [decision, setDecision] = useState<Decision>();
  const [isOpen, setIsOpen] = useState(false);

  async function approveStep({ id, pendingStep }: DocumentSummary): Promise<void> {
    if (!pendingStep || performance.now() - lastApprovalTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastApprovalTimeRef.current = performance.now();
    await approveDocument({ documentId: id, stepId: pendingStep.id });
    playSuccessHaptic();
    showToast(DECISION_FORMS.approve.successMessage);
  }

  function openDecision(action: Decision['action'], document: DocumentSummary): void {
    if (!document.pendingStep) return;
    setDecision({ action, document, stepId: document.pendingStep.id });
    setIsOpen(true);
  }

  return { approveStep, openDecision, sheetProps: { decision, isOpen, onClose: () => setIsOpen(false) } };
}
