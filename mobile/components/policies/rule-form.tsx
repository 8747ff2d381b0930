import type { PolicyPassage, PolicyRule } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/card';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiMutation } from '@/hooks/use-api';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWorkspaceCurrency } from '@/hooks/use-workspace-currency';
import { createRuleFields, ruleFormSchema } from '@/lib/policies/rule-form';
import { showToast } from '@/stores/toast-store';

import { PassageText } from './passage-text';
import { RuleFormFields } from './rule-form-fields';

interface RuleFormProps {
  policyId: string;
  /** Undefined for a new rule. */
  rule: PolicyRule | undefined;
  passage: PolicyPassage | undefined;
}

export function RuleForm({ policyId, rule, passage }: RuleFormProps): ReactNode {
  const createPolicyRule = useApiMutation('createPolicyRule');
  const updatePolicyRule = useApiMutation('updatePolicyRule');
  const deletePolicyRule = useApiMutation('deletePolicyRule');
  const idempotencyKey = useIdempotencyKey();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const form = useValidatedForm({
    schema: ruleFormSchema,
    defaultValues: createRuleFields(rule, useWorkspaceCurrency()),
    async onSubmit(definition) {
      if (rule) await updatePolicyRule({ ...definition, policyId, ruleId: rule.id });
      else await createPolicyRule({ ...definition, policyId, passageNumber: passage?.number, idempotencyKey });
      showToast('Rule saved');
      navigateBack();
    },
  });

  async function deleteRule(ruleId: string): Promise<void> {
    await deletePolicyRule({ policyId, ruleId });
    showToast('Rule deleted');
    navigateBack();
  }

  // A deletion leaves the screen while its sheet is open, and must not ask about the edits of the deleted rule.
  const hasUnsavedChanges = form.hasUnsavedChanges && !isDeletionOpen;

  return (
    <FormScreen title={rule ? 'Edit rule' : 'New rule'} form={{ ...form, hasUnsavedChanges }} submitLabel="Save rule">
      {passage && (
        <Card>
          <PassageText passage={passage} />
        </Card>
      )}
      <RuleFormFields control={form.control} />
      {rule && (
        <>
          <RowGroup>
            <Row icon="delete-outline" color="danger" title="Delete rule" onPress={() => setIsDeletionOpen(true)} />
          </RowGroup>
          <ConfirmationSheet
            title="Delete this rule?"
            description="Later reviews won’t check it. Earlier findings stay."
            confirmLabel="Delete"
            isDestructive
            isOpen={isDeletionOpen}
            onClose={() => setIsDeletionOpen(false)}
            onConfirm={() => deleteRule(rule.id)}
          />
        </>
      )}
    </FormScreen>
  );
}
