import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { getFileCategory } from '@/lib/attachments/file-details';
import { type FileReference, getFileKey } from '@/lib/attachments/file-loader';

import { AttachmentLink } from './attachment-link';
import { AttachmentThumbnail } from './attachment-thumbnail';
import { FileSummary } from './file-summary';

const GRID_WIDTH = 240;
const MIN_IMAGE_HEIGHT = 118;
const MAX_IMAGE_HEIGHT = 300;
const DEFAULT_ASPECT_RATIO = 4 / 3;

interface AttachmentListProps {
  attachments: FileReference[];
  onLongPress?: () => void;
}

/** The files of a message: its images as a grid, then the other files as rows. */
export function AttachmentList({ attachments, onLongPress }: AttachmentListProps): ReactNode {
  if (attachments.length === 0) return null;
  const images = attachments.filter((file) => getFileCategory(file) === 'image');
  const otherFiles = attachments.filter((file) => !images.includes(file));
  return (
    <View className="max-w-full gap-0.5">
      {images.length > 0 && (
        <View
          className="my-1 max-w-full flex-row flex-wrap gap-0.5 overflow-hidden rounded-field"
          style={{ width: GRID_WIDTH }}
        >
          {images.map((image) => (
            <FileItem
              key={getFileKey(image)}
              file={image}
              onLongPress={onLongPress}
              style={getCellStyle(image, images.length)}
            >
              <AttachmentThumbnail attachment={image} className="flex-1" />
            </FileItem>
          ))}
        </View>
      )}
      {otherFiles.map((file) => (
        <FileItem key={getFileKey(file)} file={file} onLongPress={onLongPress}>
          <FileSummary file={file} />
        </FileItem>
      ))}
    </View>
  );
}

interface FileItemProps extends Pick<ViewProps, 'children' | 'style'> {
  file: FileReference;
  onLongPress?: () => void;
}

/** Only an uploaded file opens in the viewer. */
function FileItem({ file, onLongPress, ...viewProps }: FileItemProps): ReactNode {
  if ('id' in file) return <AttachmentLink attachment={file} onLongPress={onLongPress} {...viewProps} />;
  const role = getFileCategory(file) === 'image' ? 'img' : 'group';
  return <View accessible role={role} aria-label={file.fileName} {...viewProps} />;
}

/** The size is known before the image loads, so the list does not jump. An odd last cell fills its row. */
function getCellStyle(image: FileReference, imageCount: number): ViewStyle {
  if (imageCount > 1) return { flexBasis: '40%', flexGrow: 1, height: MIN_IMAGE_HEIGHT };
  const aspectRatio = 'id' in image && image.width && image.height ? image.width / image.height : DEFAULT_ASPECT_RATIO;
  return { flexGrow: 1, height: Math.min(Math.max(GRID_WIDTH / aspectRatio, MIN_IMAGE_HEIGHT), MAX_IMAGE_HEIGHT) };
}
