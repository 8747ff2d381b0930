import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** May return a promise, as for `Button`. */
  onPress: () => unknown;
  color?: ColorToken;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { runAction, isPending } = useAsyncAction(onPress);
  const iconColor = isFilled ? 'on-fill' : color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={runAction}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-button active:opacity-60',
        isFilled ? 'bg-primary-fill' : 'bg-clear',
        isDisabled && 'opacity-40',
      )}
    >
      {isPending ? <Spinner color={iconColor} /> : <Icon name={icon} size={isFilled ? 22 : 26} color={iconColor} />}
    </Pressable>
  );
}
