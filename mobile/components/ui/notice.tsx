import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/constants/theme';
import { useErrorAnnouncement } from '@/hooks/use-error-announcement';
import { useIsOnline } from '@/stores/connection-store';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface NoticeProps {
  /** Nothing is rendered without a message. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps): ReactNode {
  const isError = tone === 'danger';
  useErrorAnnouncement(isError ? message : undefined);
  if (!message) return null;
  const { color, tintClassName } = TONES[tone];
  return (
    <View className={clsx('flex-row items-center gap-2.5 rounded-field pl-3', !action && 'pr-3', tintClassName)}>
      <Icon name={icon ?? (isError ? 'error-outline' : 'info-outline')} size={20} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center justify-end">
        <Text
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={color}
          className={clsx('shrink grow basis-48 py-3', action && 'pr-2')}
        >
          {message}
        </Text>
        {action && <Button {...action} variant="plain" isCompact />}
      </View>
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
