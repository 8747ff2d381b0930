import type { Attachment } from '@paraph/api-schema';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type ViewProps } from 'react-native';

import { LONG_PRESS_DELAY_MS } from '@/constants/theme';
import { useOpenAttachment } from '@/hooks/use-open-attachment';
import { formatFileDetails } from '@/lib/attachments/file-details';

export interface AttachmentLinkProps extends Pick<ViewProps, 'children' | 'className' | 'style'> {
  attachment: Attachment;
  onLongPress?: () => void;
}

/** Opens `attachment` in the viewer. */
export function AttachmentLink({ attachment, className, ...props }: AttachmentLinkProps): ReactNode {
  const openAttachment = useOpenAttachment();
  return (
    <Pressable
      role="link"
      aria-label={`${attachment.fileName}, ${formatFileDetails(attachment)}`}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => openAttachment(attachment)}
      className={clsx('active:opacity-70', className)}
      {...props}
    />
  );
}
