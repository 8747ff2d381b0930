import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useFileUri } from '@/hooks/use-file-loader';
import { getFileCategory } from '@/lib/attachments/file-details';
import type { FileReference } from '@/lib/attachments/file-loader';

import { getFileIcon } from './file-icons';

interface AttachmentThumbnailProps {
  attachment: FileReference;
  /** Gives the size and the corner radius. */
  className: string;
}

/** An image, or the top of a PDF's first page. The type icon shows while there is no thumbnail. */
export function AttachmentThumbnail({ attachment, className }: AttachmentThumbnailProps): ReactNode {
  const { data: uri } = useFileUri(attachment, 'thumbnail');
  return (
    <View aria-hidden className={clsx('items-center justify-center overflow-hidden bg-control', className)}>
      <Icon name={getFileIcon(attachment).icon} size={28} />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // expo-image's disk cache would keep a copy after the workspace's files are erased.
          cachePolicy="memory"
          contentFit="cover"
          contentPosition={getFileCategory(attachment) === 'pdf' ? 'top' : 'center'}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
