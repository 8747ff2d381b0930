import { FILE_REJECTION_MESSAGES, type MailFile } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AttachmentLink } from '@/components/attachments/attachment-link';
import { FileSummary } from '@/components/attachments/file-summary';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-2.5 rounded-field bg-nested px-3 py-2';

export function MailFileRow({ file: { fileName, sizeBytes, attachment } }: { file: MailFile }): ReactNode {
  if (attachment) {
    return (
      <AttachmentLink attachment={attachment} className={ROW_CLASS_NAME}>
        <FileSummary file={attachment} />
        <Icon name="chevron-right" />
      </AttachmentLink>
    );
  }
  return (
    <View accessible className={ROW_CLASS_NAME}>
      <IconTile icon="insert-drive-file" tone="neutral" size="small" />
      <View className="flex-1">
        <Text variant="secondary" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text variant="caption" color="muted">
          {sizeBytes === 0 ? FILE_REJECTION_MESSAGES.empty : 'Open this type of file in your mail app.'}
        </Text>
      </View>
    </View>
  );
}
