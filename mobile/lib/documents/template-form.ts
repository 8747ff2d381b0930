import {
  type ApprovalTemplate,
  type CurrencyCode,
  formatMoney,
  type Member,
  type TemplateStep,
} from '@paraph/api-schema';
import { z } from 'zod';

import { createAmountInput, optionalAmountInputSchema } from '@/lib/format/amount-input';
import { formatMemberName } from '@/lib/members/member-directory';

export const MANAGER_OPTION = { value: 'manager', label: 'The owner’s manager' };

const stepFormSchema = z.object({
  approverId: z
    .string()
    .min(1, 'Choose an approver.')
    .transform((value) => (value === MANAGER_OPTION.value ? null : value)),
  aboveAmount: optionalAmountInputSchema,
});

export const templateFormSchema = z.object({ steps: z.array(stepFormSchema) });

export function createStepInput(
  { approverId, aboveAmount }: TemplateStep,
  defaultCurrency: CurrencyCode,
): z.input<typeof stepFormSchema> {
  return {
    approverId: approverId ?? MANAGER_OPTION.value,
    aboveAmount: createAmountInput(aboveAmount, defaultCurrency),
  };
}

/** "The owner’s manager → Priya Nair above €10,000.00" */
export function describeTemplateSteps({ kind, steps }: ApprovalTemplate, members: ReadonlyMap<string, Member>): string {
  const stepTexts = steps.map(({ approverId, aboveAmount }) => {
    const name = approverId ? formatMemberName(members.get(approverId)) : MANAGER_OPTION.label;
    return aboveAmount ? `${name} above ${formatMoney(aboveAmount)}` : name;
  });
  if (kind === 'leave' && !stepTexts.includes(MANAGER_OPTION.label)) stepTexts.push(MANAGER_OPTION.label);
  return stepTexts.join(' → ') || 'The owner chooses the approvers';
}
