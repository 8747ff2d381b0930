import { getJurisdictionName, JURISDICTION_CODES } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';

const collator = new Intl.Collator();
const OPTIONS = JURISDICTION_CODES.map((code) => ({ value: code, label: getJurisdictionName(code) })).sort(
  (first, second) => collator.compare(first.label, second.label),
);

interface JurisdictionsFieldProps {
  value: string[];
  onChange: (codes: string[]) => void;
  errorMessage: string | undefined;
}

export function JurisdictionsField({ value: codes, onChange, errorMessage }: JurisdictionsFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label="Laws" errorMessage={errorMessage}>
      <RowGroup>
        {codes.map((code) => (
          <Row
            key={code}
            title={getJurisdictionName(code)}
            aria-label={`Remove ${getJurisdictionName(code)}`}
            trailing={<Icon name="close" size={20} />}
            onPress={() => onChange(codes.filter((otherCode) => otherCode !== code))}
          />
        ))}
        <Row icon="add" color="primary" title="Add country or state" onPress={() => setIsPickerOpen(true)} />
      </RowGroup>
      <PickerSheet
        title="Country or state"
        options={OPTIONS.filter((option) => !codes.includes(option.value))}
        value={null}
        onChange={(code) => onChange([...codes, code])}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}
