import type { Attachment } from '@paraph/api-schema';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { Field, type FieldProps, getFieldFrameClassName } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { ButtonField } from '@/components/ui/select-field';
import { useDeviceServices } from '@/hooks/use-app-services';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFileUpload } from '@/hooks/use-file-upload';
import { selectFiles } from '@/lib/attachments/file-selection';

import { AttachSheet } from './attach-sheet';
import { FileSummary } from './file-summary';
import { UploadProgress } from './upload-progress';

interface FileFieldProps extends FieldProps {
  value: Attachment | null;
  onChange: (attachment: Attachment | null) => void;
  /** Lets a form disable its submit button during the upload. */
  onUploadingChange?: (isUploading: boolean) => void;
  /** Opens the document picker for these types at once, without offering photos. */
  mimeTypes?: string[];
}

/** A form field that picks one file and uploads it at once. */
export function FileField({ value, onChange, onUploadingChange, mimeTypes, ...fieldProps }: FileFieldProps): ReactNode {
  const { filePicker } = useDeviceServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pickErrorMessage, setPickErrorMessage] = useState<string>();
  const { upload, startUpload, cancelUpload } = useFileUpload(onChange);
  const isUploading = upload.status === 'uploading';
  const file = upload.status === 'idle' ? value : upload.file;
  const errorMessage = upload.status === 'failed' ? upload.errorMessage : fieldProps.errorMessage;

  const reportUploading = useEffectEvent((isActive: boolean) => onUploadingChange?.(isActive));
  useEffect(() => reportUploading(isUploading), [isUploading]);

  async function pickDocument(): Promise<void> {
    const pickOptions = { maxFileCount: 1, mimeTypes };
    const result = await filePicker.pickFiles('documents', pickOptions);
    if (result.status !== 'picked') return;
    const { acceptedFiles, errorMessages } = selectFiles(result.files, pickOptions);
    setPickErrorMessage(errorMessages[0]);
    if (acceptedFiles[0]) startUpload(acceptedFiles[0]);
  }

  const { runAction: openDocumentPicker } = useAsyncAction(pickDocument);

  function removeFile(): void {
    cancelUpload();
    onChange(null);
  }

  return (
    <>
      {file ? (
        <Field {...fieldProps} errorMessage={errorMessage}>
          <View className={getFieldFrameClassName(Boolean(errorMessage))}>
            <View className="flex-1 py-2">
              <View className="-mr-2.5 flex-row items-center">
                <FileSummary file={file} />
                {upload.status === 'failed' && (
                  <IconButton icon="refresh" label="Retry upload" onPress={() => startUpload(upload.file)} />
                )}
                {!isUploading && (
                  <IconButton icon="close" label={`Remove ${file.fileName}`} color="muted" onPress={removeFile} />
                )}
              </View>
              {isUploading && (
                <UploadProgress progress={upload.progress} sizeBytes={file.sizeBytes} onCancel={cancelUpload} />
              )}
            </View>
          </View>
        </Field>
      ) : (
        <ButtonField
          {...fieldProps}
          errorMessage={pickErrorMessage ?? errorMessage}
          valueText={undefined}
          placeholder="Choose a file"
          icon="attach-file"
          onPress={mimeTypes ? openDocumentPicker : () => setIsSheetOpen(true)}
        />
      )}
      <AttachSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        maxFileCount={1}
        onPick={([pickedFile]) => pickedFile && startUpload(pickedFile)}
      />
    </>
  );
}
