import { type Attachment, getAttachmentKind } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AttachmentLink } from '@/components/attachments/attachment-link';
import { AttachmentRow } from '@/components/attachments/attachment-row';
import { AttachmentThumbnail } from '@/components/attachments/attachment-thumbnail';
import { getFileIcon } from '@/components/attachments/file-icons';
import { IconTile } from '@/components/ui/icon-tile';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useApiQuery } from '@/hooks/use-api';
import { formatFileDetails } from '@/lib/attachments/file-details';

const EXCERPT_LENGTH = 600;

/** The top of the file's first page, which opens the whole file. */
export function DocumentPreview({ attachment }: { attachment: Attachment }): ReactNode {
  const kind = getAttachmentKind(attachment.mimeType);
  if (kind === 'audio') return <AttachmentRow attachment={attachment} className="rounded-group bg-card px-4 py-2" />;

  return (
    <AttachmentLink attachment={attachment} className="h-44 items-center overflow-hidden rounded-card bg-control pt-4">
      {kind === 'office' ? (
        <TextExcerpt attachment={attachment} />
      ) : (
        <AttachmentThumbnail attachment={attachment} className="h-40 w-64 rounded-t-md" />
      )}
      <View className="absolute bottom-2.5 right-2.5 rounded-badge bg-tab-bar px-2 py-[3px]">
        <Text variant="caption" weight="semibold" color="on-fill" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {attachment.pageCount ? `1 of ${attachment.pageCount}` : formatFileDetails(attachment)}
        </Text>
      </View>
    </AttachmentLink>
  );
}

function TextExcerpt({ attachment }: { attachment: Attachment }): ReactNode {
  const { data } = useApiQuery('getOfficeText', { attachmentId: attachment.id });
  const paragraphs = data?.status === 'extracted' ? data.text.slice(0, EXCERPT_LENGTH).split(/\s*\n\s*/) : undefined;
  return (
    <View aria-hidden className="h-40 w-64 gap-1.5 overflow-hidden rounded-t-md bg-paper p-4">
      {paragraphs?.map((paragraph, index) => (
        <Text
          key={index}
          variant="caption"
          color="ink"
          weight={index === 0 ? 'semibold' : 'regular'}
          allowFontScaling={false}
        >
          {paragraph}
        </Text>
      ))}
      {!paragraphs && (
        <View className="flex-1 items-center justify-center">
          <IconTile {...getFileIcon(attachment)} size="large" />
        </View>
      )}
    </View>
  );
}
