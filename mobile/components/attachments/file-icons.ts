import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { FileMetadata } from '@/device/local-file';
import { type FileCategory, getFileCategory } from '@/lib/attachments/file-details';

interface FileIcon {
  icon: IconName;
  tone: Tone;
}

const FILE_ICONS: Record<FileCategory, FileIcon> = {
  pdf: { icon: 'picture-as-pdf', tone: 'danger' },
  image: { icon: 'image', tone: 'agent' },
  audio: { icon: 'graphic-eq', tone: 'agent' },
  document: { icon: 'description', tone: 'info' },
  spreadsheet: { icon: 'table-chart', tone: 'success' },
  presentation: { icon: 'slideshow', tone: 'warning' },
};

export function getFileIcon(file: FileMetadata): FileIcon {
  return FILE_ICONS[getFileCategory(file)];
}
