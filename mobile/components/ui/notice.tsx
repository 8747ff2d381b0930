import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type Tone, TONES } from '@/constants/theme';
import { useErrorAnnouncement } from '@/hooks/use-error-announcement';
import { useIsOnline } from '@/stores/connection-store';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** In points at a fontScale of 1. `action` moves under the message when it would leave less than this. */
const MIN_MESSAGE_WIDTH = 240;

interface NoticeProps {
  /** Nothing is rendered without a message. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isError = tone === 'danger';
  useErrorAnnouncement(isError ? message : undefined);
  if (!message) return null;
  const { color, tintClassName } = TONES[tone];
  return (
    <View className={clsx('flex-row flex-wrap items-center justify-end rounded-field', tintClassName)}>
      <View
        className="shrink grow flex-row items-center gap-2.5 p-3"
        style={{ flexBasis: MIN_MESSAGE_WIDTH * fontScale }}
      >
        <Icon name={icon ?? (isError ? 'error-outline' : 'info-outline')} size={20} color={color} />
        <Text
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={color}
          className="min-w-0 flex-1"
        >
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="plain" isCompact />}
    </View>
  );
}

/** The reason under buttons that are disabled offline. It renders nothing online. */
export function ConnectionHint(): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Text variant="secondary" color="muted" className="text-center">
      Needs connection
    </Text>
  );
}
