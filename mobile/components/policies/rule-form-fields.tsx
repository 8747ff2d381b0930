import {
  CLAUSE_CATEGORIES,
  CLAUSE_CATEGORY_LABELS,
  type ClauseCategory,
  type RuleDefinition,
  severitySchema,
} from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { FormAmountField } from '@/components/ui/amount-field';
import { Field } from '@/components/ui/field';
import { Segments } from '@/components/ui/segments';
import { FormSelectField, SelectField } from '@/components/ui/select-field';
import { FormTextField } from '@/components/ui/text-field';
import { findRequirement, getRequirementOptions, type RuleFields } from '@/lib/policies/rule-form';
import { SEVERITY_BADGES } from '@/lib/policies/severity';

import { JurisdictionsField } from './jurisdictions-field';

const CATEGORY_OPTIONS = CLAUSE_CATEGORIES.map((value) => ({ value, label: CLAUSE_CATEGORY_LABELS[value] }));
const SEVERITY_OPTIONS = severitySchema.options.map((value) => ({ value, label: SEVERITY_BADGES[value].label }));
const UNIT_OPTIONS = [
  { value: 'day', label: 'Days' },
  { value: 'working_day', label: 'Working days' },
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
  { value: 'year', label: 'Years' },
];
const CATEGORY_HINTS: Partial<Record<ClauseCategory, string>> = {
  liability_cap: 'A period means the fees for that period.',
  renewal_term: 'Only automatic renewal counts.',
  termination_for_convenience: 'A period means the notice period.',
};

export function RuleFormFields({ control }: { control: Control<RuleFields, unknown, RuleDefinition> }): ReactNode {
  const category = useController({ control, name: 'category' });
  const requirement = useController({ control, name: 'requirement' }).field;
  const jurisdictions = useController({ control, name: 'jurisdictions' });
  const severity = useController({ control, name: 'severity' }).field;
  const valueKind = findRequirement(requirement.value)?.valueKind;

  function selectCategory(selectedCategory: ClauseCategory): void {
    category.field.onChange(selectedCategory);
    const isSupported = getRequirementOptions(selectedCategory).some(({ value }) => value === requirement.value);
    if (!isSupported) requirement.onChange('');
  }

  return (
    <>
      <SelectField
        label="Clause"
        options={CATEGORY_OPTIONS}
        value={category.field.value}
        onChange={selectCategory}
        hint={CATEGORY_HINTS[category.field.value]}
        errorMessage={category.fieldState.error?.message}
      />
      <FormSelectField
        control={control}
        name="requirement"
        label="Requirement"
        options={getRequirementOptions(category.field.value)}
      />
      {valueKind === 'duration' && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <FormTextField control={control} name="count" label="Period" inputMode="numeric" />
          </View>
          <View className="flex-1">
            <FormSelectField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />
          </View>
        </View>
      )}
      {valueKind === 'amount' && <FormAmountField control={control} name="amount" label="Amount" />}
      {valueKind === 'jurisdictions' && (
        <JurisdictionsField
          value={jurisdictions.field.value}
          onChange={jurisdictions.field.onChange}
          errorMessage={jurisdictions.fieldState.error?.message}
        />
      )}
      <Field label="Severity">
        <Segments options={SEVERITY_OPTIONS} value={severity.value} onChange={severity.onChange} />
      </Field>
    </>
  );
}
