import { type Attachment, registrationFieldsSchema } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { useMemberOptions } from '@/components/members/member-options';
import { Button } from '@/components/ui/button';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { Sheet } from '@/components/ui/sheet';
import type { SheetStateProps } from '@/components/ui/sheet-modal';
import { FormTextField } from '@/components/ui/text-field';
import { useAuthorName } from '@/hooks/use-author-name';
import type { RegistrationDraft } from '@/hooks/use-registration-draft';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { DOCUMENT_KIND_LABELS, DOCUMENT_KIND_OPTIONS } from '@/lib/documents/document-labels';
import { isActiveStaff } from '@/lib/members/member-directory';

import { DetailRow, ProposalDetails } from '../proposal-details';

type FieldName = keyof RegistrationDraft['fields'];

const titleFormSchema = registrationFieldsSchema.pick({ title: true });

/** Each row opens a sheet that corrects it. With several `files`, one row chooses among them. */
export function RegistrationDetails({
  draft,
  files = [],
}: {
  draft: RegistrationDraft;
  files?: Attachment[];
}): ReactNode {
  const { fields, ownerReason, updateFields } = draft;
  const [editedField, setEditedField] = useState<FieldName | null>(null);
  const ownerName = useAuthorName(fields.ownerId);
  const ownerOptions = useMemberOptions(isActiveStaff);
  const file = files.find(({ id }) => id === fields.attachmentId);

  function getSheetProps(fieldName: FieldName): SheetStateProps {
    return {
      isOpen: editedField === fieldName,
      onClose: () => setEditedField((current) => (current === fieldName ? null : current)),
    };
  }

  function saveTitle(title: string): void {
    updateFields({ title });
    setEditedField(null);
  }

  return (
    <>
      <ProposalDetails footnote={ownerReason}>
        {file && files.length > 1 && (
          <DetailRow label="File" value={file.fileName} onPress={() => setEditedField('attachmentId')} />
        )}
        <DetailRow label="Title" value={fields.title} onPress={() => setEditedField('title')} />
        <DetailRow label="Kind" value={DOCUMENT_KIND_LABELS[fields.kind]} onPress={() => setEditedField('kind')} />
        <DetailRow label="Owner" value={ownerName} onPress={() => setEditedField('ownerId')} />
      </ProposalDetails>
      <PickerSheet
        {...getSheetProps('attachmentId')}
        title="File"
        options={files.map(({ id, fileName }) => ({ value: id, label: fileName }))}
        value={fields.attachmentId}
        onChange={(attachmentId) => updateFields({ attachmentId })}
      />
      <Sheet {...getSheetProps('title')}>
        <TitleForm title={fields.title} onSave={saveTitle} />
      </Sheet>
      <PickerSheet
        {...getSheetProps('kind')}
        title="Kind"
        options={DOCUMENT_KIND_OPTIONS}
        value={fields.kind}
        onChange={(kind) => updateFields({ kind })}
      />
      <PickerSheet
        {...getSheetProps('ownerId')}
        title="Owner"
        options={ownerOptions}
        value={fields.ownerId}
        onChange={(ownerId) => updateFields({ ownerId })}
      />
    </>
  );
}

function TitleForm({ title, onSave }: { title: string; onSave: (title: string) => void }): ReactNode {
  const form = useValidatedForm({
    schema: titleFormSchema,
    defaultValues: { title },
    onSubmit: async (values) => onSave(values.title),
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="title"
        label="Document title"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <Button label="Save" onPress={form.submitForm} />
    </>
  );
}
