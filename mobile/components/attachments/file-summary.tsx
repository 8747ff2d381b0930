import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { formatFileDetails } from '@/lib/attachments/file-details';
import type { FileReference } from '@/lib/attachments/file-loader';

import { getFileIcon } from './file-icons';

/** The type icon, name and details of a file. */
export function FileSummary({ file }: { file: FileReference }): ReactNode {
  return (
    <View className="min-h-11 shrink grow flex-row items-center gap-2.5">
      <IconTile {...getFileIcon(file)} size="small" />
      <View className="shrink">
        <Text variant="secondary" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {formatFileDetails(file)}
        </Text>
      </View>
    </View>
  );
}
