import type { Attachment, Message } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { AttachmentRow } from '@/components/attachments/attachment-row';
import { CheckRow } from '@/components/ui/check-row';
import { Field } from '@/components/ui/field';
import { FormScreen } from '@/components/ui/form-screen';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useApiMutation } from '@/hooks/use-api';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useWorkspaceCurrency } from '@/hooks/use-workspace-currency';
import { formatFileDetails } from '@/lib/attachments/file-details';
import { messageDocumentFormSchema } from '@/lib/documents/document-forms';
import { suggestFieldsForFile, suggestFieldsForMessage } from '@/lib/documents/suggest-fields';
import { createAmountInput } from '@/lib/format/amount-input';

import { DetailsFields } from './details-fields';

/** Opens complete, so that "Make document" needs only the confirm button. */
export function MessageDocumentForm({ message }: { message: Message }): ReactNode {
  const createDocument = useApiMutation('createDocument');
  const idempotencyKey = useIdempotencyKey();
  const amount = createAmountInput(null, useWorkspaceCurrency());
  const form = useValidatedForm({
    schema: messageDocumentFormSchema,
    defaultValues: { ...suggestFieldsForMessage(message), amount, attachmentId: message.attachmentIds[0] },
    async onSubmit(values) {
      const document = await createDocument({ ...values, messageId: message.id, idempotencyKey });
      router.replace(`/documents/${document.id}`);
    },
  });
  const { field: attachmentField } = useController({ control: form.control, name: 'attachmentId' });
  const currentTitle = useWatch({ control: form.control, name: 'title' });
  const selectedFile = message.attachments.find(({ id }) => id === attachmentField.value);

  function selectFile({ id, fileName }: Attachment): void {
    attachmentField.onChange(id);
    const isTitleEdited = selectedFile && currentTitle !== suggestFieldsForFile(selectedFile.fileName).title;
    if (isTitleEdited) return;
    const { title, kind } = suggestFieldsForFile(fileName);
    form.setValue('title', title);
    form.setValue('kind', kind);
  }

  return (
    <FormScreen title="Make document" form={form} submitLabel="Create document">
      {selectedFile ? (
        <FileChoice files={message.attachments} selectedFile={selectedFile} onSelect={selectFile} />
      ) : (
        <Field label="Message" hint="This text becomes the document’s PDF.">
          <RowGroup>
            <Text numberOfLines={6} className="mx-4 my-3">
              {message.deleted ? 'Message deleted' : message.text}
            </Text>
          </RowGroup>
        </Field>
      )}
      <DetailsFields control={form.control} />
    </FormScreen>
  );
}

interface FileChoiceProps {
  files: Attachment[];
  selectedFile: Attachment;
  onSelect: (file: Attachment) => void;
}

function FileChoice({ files, selectedFile, onSelect }: FileChoiceProps): ReactNode {
  return (
    <Field label="File">
      <RowGroup>
        {files.length === 1 ? (
          <AttachmentRow attachment={selectedFile} className="px-4 py-2" />
        ) : (
          files.map((file) => (
            <CheckRow
              key={file.id}
              role="radio"
              title={file.fileName}
              subtitle={formatFileDetails(file)}
              isChecked={file.id === selectedFile.id}
              onPress={() => onSelect(file)}
            />
          ))
        )}
      </RowGroup>
    </Field>
  );
}
