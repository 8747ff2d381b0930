import { type Input, MAX_ENVELOPE_SIGNERS, type RequestInput, type SignerInput } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { type Control, useController, useFieldArray, useFormState } from 'react-hook-form';

import { useMemberOptions } from '@/components/members/member-options';
import { Avatar } from '@/components/ui/avatar';
import { COUNTRY_OPTIONS } from '@/components/ui/country-options';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { FormSelectField } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { useMemberDirectory } from '@/hooks/use-members';
import { useCurrentWorkspace } from '@/hooks/use-workspace';
import { allowAddressBreaks } from '@/lib/format/text';

import { ContactFields, RecipientCard } from './recipient-card';

/** `isMember` makes a signer's name and address read-only. The endpoint's schema strips it. */
export interface SignatureRequestValues extends RequestInput<'requestSignatures'> {
  signers: (SignerInput & { isMember?: boolean })[];
}

/** The country has no default, because a wrong one would be printed on the certificate. */
export const EMPTY_SIGNER = { name: '', email: '' } as SignerInput;

interface SignersFieldProps {
  control: Control<SignatureRequestValues, unknown, Input<'requestSignatures'>>;
}

export function SignersField({ control }: SignersFieldProps): ReactNode {
  const { fields: signers, append, remove, move } = useFieldArray({ control, name: 'signers' });
  const { field: orderField } = useController({ control, name: 'isOrdered' });
  const listError = useFormState({ control }).errors.signers;
  const { country } = useCurrentWorkspace();
  const directory = useMemberDirectory();
  const memberOptions = useMemberOptions(
    ({ status, email }) => status === 'active' && !signers.some((signer) => signer.email === email),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addMember(memberId: string): void {
    const member = directory.get(memberId);
    if (!member) return;
    const signer = { ...EMPTY_SIGNER, name: member.displayName, email: member.email, isMember: true };
    append(member.role === 'partner' ? signer : { ...signer, country });
  }

  return (
    <>
      {signers.map(({ id, name, email, isMember }, index) => (
        <RecipientCard
          key={id}
          leading={isMember ? <Avatar name={name} /> : <IconTile icon="public" tone="info" size="small" />}
          title={isMember ? name : `Signer ${index + 1}`}
          subtitle={isMember ? allowAddressBreaks(email) : 'Gets a link by e-mail'}
          onMoveUp={orderField.value && index > 0 ? () => move(index, index - 1) : undefined}
          onRemove={() => remove(index)}
        >
          {!isMember && (
            <ContactFields control={control} namePath={`signers.${index}.name`} emailPath={`signers.${index}.email`} />
          )}
          <FormSelectField
            control={control}
            name={`signers.${index}.country`}
            label="Country"
            options={COUNTRY_OPTIONS}
          />
        </RecipientCard>
      ))}
      <Notice tone="danger" message={listError?.message ?? listError?.root?.message} />
      {signers.length < MAX_ENVELOPE_SIGNERS && (
        <RowGroup
          separatorInset={ROW_INSETS.icon}
          footnote="A counterparty needs no account, and signs from a link in an e-mail."
        >
          <Row
            icon="person-add"
            title="Add a colleague or partner"
            color="primary"
            onPress={() => setIsPickerOpen(true)}
          />
          <Row icon="public" title="Add a counterparty" color="primary" onPress={() => append(EMPTY_SIGNER)} />
        </RowGroup>
      )}
      {signers.length > 1 && (
        <RowGroup>
          <SwitchRow
            title="Sign in this order"
            subtitle="Each person is asked once the one before has signed."
            isOn={Boolean(orderField.value)}
            onChange={(isOn) => void orderField.onChange(isOn)}
          />
        </RowGroup>
      )}
      <PickerSheet
        title="Add a signer"
        options={memberOptions}
        emptyText="Everyone in the workspace is already on the list."
        onChange={addMember}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
