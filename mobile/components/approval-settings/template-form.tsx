import { type ApprovalTemplate, MAX_APPROVAL_STEPS } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { useMemberOptions } from '@/components/members/member-options';
import { FormAmountField } from '@/components/ui/amount-field';
import { Card } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { FormSelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { useApiMutation } from '@/hooks/use-api';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWorkspaceCurrency } from '@/hooks/use-workspace-currency';
import { DOCUMENT_KIND_LABELS } from '@/lib/documents/document-labels';
import { createStepInput, MANAGER_OPTION, templateFormSchema } from '@/lib/documents/template-form';
import { isActiveStaff } from '@/lib/members/member-directory';
import { showToast } from '@/stores/toast-store';

export function TemplateForm({ template: { kind, steps } }: { template: ApprovalTemplate }): ReactNode {
  const saveApprovalTemplate = useApiMutation('saveApprovalTemplate');
  const currency = useWorkspaceCurrency();
  const managerOption = { ...MANAGER_OPTION, leading: <IconTile icon="account-tree" tone="neutral" /> };
  const approverOptions = [managerOption, ...useMemberOptions(isActiveStaff)];
  const form = useValidatedForm({
    schema: templateFormSchema,
    defaultValues: { steps: steps.map((step) => createStepInput(step, currency)) },
    async onSubmit(values) {
      await saveApprovalTemplate({ kind, ...values });
      showToast('Template saved');
      navigateBack();
    },
  });
  const { control } = form;
  const { fields, append, remove, move } = useFieldArray({ control, name: 'steps' });
  const { errors } = useFormState({ control });

  return (
    <FormScreen
      title={`${DOCUMENT_KIND_LABELS[kind]} template`}
      subtitle="Applies to every later submission and new version."
      form={form}
      submitLabel="Save template"
    >
      <Notice tone="danger" message={errors.steps?.message} />
      {kind === 'leave' && <Notice message="Leave always goes to the owner’s manager as well." />}
      {kind !== 'leave' && fields.length === 0 && <Notice message="Without steps, the owner chooses the approvers." />}
      {fields.map((field, index) => (
        <Card key={field.id} className="gap-3 px-4 pb-4 pt-1">
          <View className="-mb-2 -mr-2.5 flex-row items-center">
            <Text role="heading" variant="label" className="flex-1 px-1">
              Step {index + 1}
            </Text>
            {index > 0 && (
              <IconButton
                icon="arrow-upward"
                label={`Move step ${index + 1} up`}
                color="muted"
                onPress={() => move(index, index - 1)}
              />
            )}
            <IconButton icon="close" label={`Remove step ${index + 1}`} color="muted" onPress={() => remove(index)} />
          </View>
          <FormSelectField
            control={control}
            name={`steps.${index}.approverId`}
            label="Approver"
            options={approverOptions}
          />
          <FormAmountField
            control={control}
            name={`steps.${index}.aboveAmount`}
            label="Only for amounts above (optional)"
          />
        </Card>
      ))}
      <RowGroup footnote="A step with an amount also applies to any amount in another currency.">
        <Row
          icon="add"
          color="primary"
          title="Add step"
          isDisabled={fields.length >= MAX_APPROVAL_STEPS}
          onPress={() =>
            append(createStepInput({ approverId: '', aboveAmount: null }, currency), { shouldFocus: false })
          }
        />
      </RowGroup>
    </FormScreen>
  );
}
