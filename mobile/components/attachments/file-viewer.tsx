import { type Attachment, UNREADABLE_FILE_MESSAGES } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ProgressBar } from '@/components/ui/progress-bar';
import { QueryView } from '@/components/ui/query-view';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { VoicePlayer } from '@/components/voice/voice-player';
import type { LocalFile } from '@/device/local-file';
import type { PdfFailure } from '@/device/pdf-view';
import { useDeviceServices } from '@/hooks/use-app-services';
import { useFileUri } from '@/hooks/use-file-loader';
import { useStopPlaybackOnBlur } from '@/hooks/use-voice-playback';
import { formatTransferProgress, getFileCategory } from '@/lib/attachments/file-details';

import { getFileIcon } from './file-icons';
import { PdfViewer } from './pdf-viewer';
import { ZoomableImage } from './zoomable-image';

const NO_PREVIEW_TEXTS = {
  otherType: { title: 'Ready to open', description: 'Choose an app on this phone to read or edit this file.' },
  passwordRequired: {
    title: 'Password required',
    description: `${UNREADABLE_FILE_MESSAGES.password_protected} Enter it in another app.`,
  },
  unreadable: { title: 'No preview', description: 'Paraph can’t show this file. Another app may be able to open it.' },
};

interface FileViewerProps {
  attachment: Attachment;
  initialPage?: number;
}

/** Downloads `attachment` and shows it in the way that suits its type. */
export function FileViewer({ attachment, initialPage }: FileViewerProps): ReactNode {
  const [progress, setProgress] = useState(0);
  const uriQuery = useFileUri(attachment, 'original', setProgress);
  const { fileName, mimeType, sizeBytes } = attachment;
  return (
    <QueryView query={uriQuery} skeleton={<DownloadProgress attachment={attachment} progress={progress} />}>
      {(uri) => <FileContent file={{ uri, fileName, mimeType, sizeBytes }} initialPage={initialPage} />}
    </QueryView>
  );
}

function DownloadProgress({ attachment, progress }: { attachment: Attachment; progress: number }): ReactNode {
  return (
    <View className="flex-1 items-center justify-center gap-3 px-6 pb-10">
      <IconTile {...getFileIcon(attachment)} size="large" />
      <Text variant="heading">Downloading…</Text>
      <View className="w-48">
        <ProgressBar label="Downloading" progress={progress} />
      </View>
      <Text variant="secondary" color="muted">
        {formatTransferProgress(progress, attachment.sizeBytes)}
      </Text>
    </View>
  );
}

function FileContent({ file, initialPage }: { file: LocalFile; initialPage?: number }): ReactNode {
  const { openFile } = useDeviceServices();
  const [failure, setFailure] = useState<PdfFailure>();
  const category = failure ? undefined : getFileCategory(file);

  if (category === 'pdf') return <PdfViewer uri={file.uri} initialPage={initialPage} onError={setFailure} />;
  if (category === 'image') return <ZoomableImage file={file} onError={() => setFailure('unreadable')} />;
  if (category === 'audio') return <AudioViewer file={file} />;
  return (
    <StateMessage {...getFileIcon(file)} {...NO_PREVIEW_TEXTS[failure ?? 'otherType']}>
      <Button label="Open in…" icon="open-in-new" isCompact onPress={() => openFile(file)} />
    </StateMessage>
  );
}

function AudioViewer({ file }: { file: LocalFile }): ReactNode {
  useStopPlaybackOnBlur();
  return (
    <View className="flex-1 justify-center px-4 pb-10">
      <Card className="items-center gap-4 px-4 pb-4 pt-6">
        <IconTile {...getFileIcon(file)} size="large" />
        <Text variant="label" numberOfLines={3} className="text-center">
          {file.fileName}
        </Text>
        <VoicePlayer source={file} durationSec={null} waveform={null} isFullWidth />
      </Card>
    </View>
  );
}
