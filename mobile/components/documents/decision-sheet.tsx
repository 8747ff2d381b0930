import { endpoints } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { SubmitButton } from '@/components/ui/form-screen';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { FormSelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import type { SheetStateProps } from '@/components/ui/sheet-modal';
import { FormTextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useColleagueOptions } from '@/hooks/use-colleague-options';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { type Decision, DECISION_FORMS } from '@/lib/documents/decisions';
import { showToast } from '@/stores/toast-store';

export interface DecisionSheetProps extends SheetStateProps {
  decision: Decision | undefined;
}

/** The form outlives the sheet, so a comment is still there when the same decision is opened again. */
export function DecisionSheet({ decision, ...sheetProps }: DecisionSheetProps): ReactNode {
  return decision && <DecisionForm key={`${decision.action}:${decision.stepId}`} {...decision} {...sheetProps} />;
}

function DecisionForm({ action, document, stepId, isOpen, onClose }: Decision & SheetStateProps): ReactNode {
  const { endpointName, title, commentLabel, hint, submitLabel, successMessage } = DECISION_FORMS[action];
  const sendDecision = useApiMutation(endpointName) as (input: object) => Promise<unknown>;
  const colleagueOptions = useColleagueOptions([document.ownerId]);
  const form = useValidatedForm<DecisionValues, DecisionValues>({
    schema: endpoints[endpointName].input,
    defaultValues: { documentId: document.id, stepId, comment: '' },
    async onSubmit(values) {
      await sendDecision(values);
      if (action === 'approve') playSuccessHaptic();
      showToast(successMessage);
      onClose();
    },
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} description={document.title} isEndAnchored>
      {action === 'reassign' && (
        <FormSelectField
          control={form.control}
          name="approverId"
          label="Colleague"
          options={colleagueOptions}
          emptyText="Nobody else can take this step."
        />
      )}
      <FormTextField control={form.control} name="comment" label={commentLabel} hint={hint} multiline />
      <SubmitButton form={form} label={submitLabel} variant={action === 'reject' ? 'danger' : 'primary'} />
    </Sheet>
  );
}

interface DecisionValues {
  documentId: string;
  stepId: string;
  comment?: string;
  approverId?: string;
}
