import type { Message } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { AttachmentList } from '@/components/attachments/attachment-list';
import { VoicePlayer } from '@/components/voice/voice-player';

/** FlashList reuses a row for other messages, so the keys reset playback and download state. */
export function MessageMedia({ message, onLongPress }: { message: Message; onLongPress?: () => void }): ReactNode {
  const { id, attachments, voiceDurationSec, voiceWaveform } = message;
  if (!attachments[0]) return null;
  if (voiceDurationSec === null) return <AttachmentList key={id} attachments={attachments} onLongPress={onLongPress} />;
  return (
    <VoicePlayer
      key={id}
      source={attachments[0]}
      durationSec={voiceDurationSec}
      waveform={voiceWaveform}
      onLongPress={onLongPress}
    />
  );
}
