import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { LocalFile } from '@/device/local-file';
import { getFileCategory } from '@/lib/attachments/file-details';

import { AttachmentThumbnail } from './attachment-thumbnail';
import { FileSummary } from './file-summary';

interface StagedFilesStripProps {
  files: LocalFile[];
  onRemove: (file: LocalFile) => void;
}

/** The files that the next message will carry. */
export function StagedFilesStrip({ files, onRemove }: StagedFilesStripProps): ReactNode {
  if (files.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false} className="grow-0">
      {files.map((file) => (
        <View key={file.uri} className="pb-1 pl-1 pr-2 pt-2">
          {getFileCategory(file) === 'image' ? (
            <AttachmentThumbnail attachment={file} className="h-16 w-16 rounded-field" />
          ) : (
            <View className="min-h-16 max-w-56 rounded-field bg-nested pl-3 pr-5">
              <FileSummary file={file} />
            </View>
          )}
          <Pressable
            role="button"
            aria-label={`Remove ${file.fileName}`}
            onPress={() => onRemove(file)}
            className="absolute right-0 top-0 h-11 w-11 items-end active:opacity-60"
          >
            <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-card bg-muted">
              <Icon name="close" size={14} color="card" />
            </View>
          </Pressable>
        </View>
      ))}
    </ScrollView>
  );
}
