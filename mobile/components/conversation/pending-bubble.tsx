import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PendingFileList } from '@/components/attachments/pending-file-list';
import { Button } from '@/components/ui/button';
import { playLightHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Separator } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { VoicePlayer } from '@/components/voice/voice-player';
import { useChatEngine, useChatState } from '@/hooks/use-chat';
import type { OutboxEntry } from '@/lib/chat/outbox-entry';
import type { PendingRow } from '@/lib/chat/timeline-rows';

import { Bubble, BubbleLine } from './bubble';
import { PendingMenu } from './menu/pending-menu';
import { StatusButton } from './message-status';
import { MessageText } from './message-text';

interface EntryProps {
  entry: OutboxEntry;
}

export function PendingBubble({ row }: { row: PendingRow }): ReactNode {
  const { entry } = row;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isRejected = entry.errorMessage !== null;

  function openMenu(): void {
    playLightHaptic();
    setIsMenuOpen(true);
  }

  return (
    <>
      <Bubble row={row} onLongPress={openMenu}>
        <PendingMedia entry={entry} />
        <BubbleLine status={<PendingStatus isRejected={isRejected} onPress={openMenu} />}>
          <MessageText text={entry.text} onLongPress={openMenu} />
        </BubbleLine>
        {isRejected && <Rejection entry={entry} />}
      </Bubble>
      <PendingMenu entry={entry} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}

function PendingMedia({ entry }: EntryProps): ReactNode {
  const { idempotencyKey, errorMessage, files, voice } = entry;
  const { outbox } = useChatEngine();
  const progress = useChatState(({ uploadProgress }) => uploadProgress[idempotencyKey] ?? 0);
  if (!files[0]) return null;
  if (voice) return <VoicePlayer source={files[0]} {...voice} />;
  return (
    <PendingFileList
      files={files}
      progress={errorMessage === null ? progress : null}
      onCancel={() => outbox.removeEntry(idempotencyKey)}
    />
  );
}

function PendingStatus({ isRejected, onPress }: { isRejected: boolean; onPress: () => void }): ReactNode {
  const color = isRejected ? 'danger' : 'muted';
  const label = isRejected ? 'Not sent' : 'Sending…';
  return (
    <StatusButton description={label} onPress={onPress}>
      <Icon name={isRejected ? 'error-outline' : 'schedule'} size={13} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </StatusButton>
  );
}

function Rejection({ entry }: EntryProps): ReactNode {
  const { idempotencyKey, errorMessage } = entry;
  const { outbox } = useChatEngine();
  return (
    <>
      <Separator inset={0} />
      <Text role="alert" variant="secondary" color="danger">
        {errorMessage}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-1">
        <Button label="Remove" variant="plain" isCompact onPress={() => outbox.removeEntry(idempotencyKey)} />
        <Button label="Retry" variant="plain" isCompact onPress={() => outbox.retryEntry(idempotencyKey)} />
      </View>
    </>
  );
}
