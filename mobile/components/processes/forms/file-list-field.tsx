import type { Attachment } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FileField } from '@/components/attachments/file-field';
import { FileSummary } from '@/components/attachments/file-summary';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row-group';

interface FileListFieldProps {
  files: Attachment[];
  maxFileCount: number;
  onChange: (files: Attachment[]) => void;
  onUploadingChange: (isUploading: boolean) => void;
}

/** Uploads one file at a time, and lists the uploaded ones. */
export function FileListField({ files, maxFileCount, onChange, onUploadingChange }: FileListFieldProps): ReactNode {
  function addFile(file: Attachment | null): void {
    if (file) onChange([...files, file]);
    // The last permitted file unmounts FileField before it can report the end of the upload.
    onUploadingChange(false);
  }

  return (
    <View className="gap-2">
      {files.length < maxFileCount && (
        <FileField label="Files (optional)" value={null} onChange={addFile} onUploadingChange={onUploadingChange} />
      )}
      <RowGroup>
        {files.map((file) => (
          <View key={file.id} className="flex-row items-center py-2 pl-3.5 pr-1">
            <FileSummary file={file} />
            <IconButton
              icon="close"
              label={`Remove ${file.fileName}`}
              color="muted"
              onPress={() => onChange(files.filter(({ id }) => id !== file.id))}
            />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
