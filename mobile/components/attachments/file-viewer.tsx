import { type Attachment, getAttachmentKind, UNREADABLE_FILE_MESSAGES } from '@paraph/api-schema';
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
import type { PdfFailure } from '@/device/pdf-view';
import { useFileUri, useOpenInOtherApp } from '@/hooks/use-file-loader';
import { useStopPlaybackOnBlur } from '@/hooks/use-voice-playback';
import { formatTransferProgress, getFileCategory } from '@/lib/attachments/file-details';

import { getFileIcon } from './file-icons';
import { OfficeViewer } from './office-viewer';
import { PdfViewer } from './pdf-viewer';
import { ZoomableImage } from './zoomable-image';

const NO_PREVIEW_TEXTS = {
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

export function FileViewer(props: FileViewerProps): ReactNode {
  const isOfficeFile = getAttachmentKind(props.attachment.mimeType) === 'office';
  return isOfficeFile ? <OfficeViewer attachment={props.attachment} /> : <DownloadedFileViewer {...props} />;
}

function DownloadedFileViewer({ attachment, initialPage }: FileViewerProps): ReactNode {
  const [progress, setProgress] = useState(0);
  const uriQuery = useFileUri(attachment, 'original', setProgress);
  return (
    <QueryView query={uriQuery} skeleton={<DownloadProgress attachment={attachment} progress={progress} />}>
      {(uri) => <FileContent attachment={attachment} uri={uri} initialPage={initialPage} />}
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

function FileContent({ attachment, uri, initialPage }: FileViewerProps & { uri: string }): ReactNode {
  const openInOtherApp = useOpenInOtherApp();
  const [failure, setFailure] = useState<PdfFailure>();
  const category = getFileCategory(attachment);

  if (failure) {
    return (
      <StateMessage {...getFileIcon(attachment)} {...NO_PREVIEW_TEXTS[failure]}>
        <Button label="Open in…" icon="open-in-new" isCompact onPress={() => openInOtherApp(attachment)} />
      </StateMessage>
    );
  }
  if (category === 'pdf') return <PdfViewer uri={uri} initialPage={initialPage} onError={setFailure} />;
  if (category === 'audio') return <AudioViewer attachment={attachment} />;
  return <ZoomableImage attachment={attachment} uri={uri} onError={() => setFailure('unreadable')} />;
}

function AudioViewer({ attachment }: { attachment: Attachment }): ReactNode {
  useStopPlaybackOnBlur();
  return (
    <View className="flex-1 justify-center px-4 pb-10">
      <Card className="items-center gap-4 px-4 pb-4 pt-6">
        <IconTile {...getFileIcon(attachment)} size="large" />
        <Text variant="label" numberOfLines={3} className="text-center">
          {attachment.fileName}
        </Text>
        <VoicePlayer source={attachment} durationSec={null} waveform={null} isFullWidth />
      </Card>
    </View>
  );
}
