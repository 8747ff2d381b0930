import { MAX_ATTACHMENT_BYTES } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import type { SheetStateProps } from '@/components/ui/sheet-modal';
import type { Tone } from '@/constants/theme';
import type { FileSource, PickOptions } from '@/device/file-picker';
import type { LocalFile } from '@/device/local-file';
import { useDeviceServices } from '@/hooks/use-app-services';
import { useFilePicker } from '@/hooks/use-file-picker';
import { useRecoveredPhotos } from '@/hooks/use-recovered-photos';
import { formatFileSize } from '@/lib/attachments/file-details';
import { FILE_COUNT_ERROR_MESSAGE, selectFiles } from '@/lib/attachments/file-selection';

const SOURCES: { source: FileSource; title: string; subtitle: string; icon: IconName; tone: Tone }[] = [
  {
    source: 'documents',
    title: 'Document',
    subtitle: `A file of up to ${formatFileSize(MAX_ATTACHMENT_BYTES)}`,
    icon: 'description',
    tone: 'info',
  },
  {
    source: 'photoLibrary',
    title: 'Photo library',
    subtitle: 'Photos and screenshots',
    icon: 'photo-library',
    tone: 'agent',
  },
  { source: 'camera', title: 'Camera', subtitle: 'Take a photo now', icon: 'photo-camera', tone: 'success' },
];

interface AttachSheetProps extends SheetStateProps, Pick<PickOptions, 'maxFileCount'> {
  /** Receives only files within the limits; the sheet explains the others. */
  onPick: (files: LocalFile[]) => void;
  /** Further actions, under the file sources. */
  children?: ReactNode;
}

export function AttachSheet({ isOpen, children, ...props }: AttachSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title="Attach">
      <SourceList {...props} />
      {children}
    </Sheet>
  );
}

function SourceList({ onPick, onClose, ...pickOptions }: Omit<AttachSheetProps, 'isOpen' | 'children'>): ReactNode {
  const { openSystemSettings } = useDeviceServices();
  const filePicker = useFilePicker();
  const recovered = useRecoveredPhotos();
  const isFull = pickOptions.maxFileCount < 1;
  const [errorMessages, setErrorMessages] = useState(isFull ? [FILE_COUNT_ERROR_MESSAGE] : []);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickFiles(source: FileSource): Promise<void> {
    const result = await filePicker.pickFiles(source, pickOptions);
    setIsCameraDenied(result.status === 'denied');
    if (result.status === 'picked') attachFiles(result.files);
  }

  function attachRecoveredPhotos(): void {
    recovered.clearPhotos();
    attachFiles(recovered.photos);
  }

  function attachFiles(files: LocalFile[]): void {
    const selection = selectFiles(files, pickOptions);
    setErrorMessages(selection.errorMessages);
    if (selection.acceptedFiles.length > 0) onPick(selection.acceptedFiles);
    if (selection.errorMessages.length === 0) onClose();
  }

  return (
    <>
      {errorMessages.map((message) => (
        <Notice key={message} tone="danger" message={message} />
      ))}
      {isCameraDenied && (
        <Notice
          tone="warning"
          icon="no-photography"
          message="Paraph isn’t allowed to use the camera."
          action={{ label: 'Open Settings', onPress: openSystemSettings }}
        />
      )}
      <RowGroup separatorInset={ROW_INSETS.tile}>
        {recovered.photos.length > 0 && (
          <Row
            title={recovered.photos.length === 1 ? 'Recovered photo' : 'Recovered photos'}
            subtitle="From before Paraph restarted"
            leading={<IconTile icon="restore" tone="warning" />}
            isDisabled={isFull}
            onPress={attachRecoveredPhotos}
          />
        )}
        {SOURCES.map(({ source, icon, tone, ...texts }) => (
          <Row
            key={source}
            {...texts}
            leading={<IconTile icon={icon} tone={tone} />}
            isDisabled={isFull}
            onPress={() => pickFiles(source)}
          />
        ))}
      </RowGroup>
    </>
  );
}
