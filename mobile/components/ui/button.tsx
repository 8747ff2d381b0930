import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useAsyncAction } from '@/hooks/use-async-action';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const VARIANTS = {
  primary: { className: 'bg-primary-fill', color: 'on-fill' },
  secondary: { className: 'bg-neutral-tint', color: 'foreground' },
  tinted: { className: 'bg-primary-tint', color: 'primary' },
  danger: { className: 'bg-danger-fill', color: 'on-fill' },
  plain: { className: 'bg-clear', color: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  /** When it returns a promise, the button shows a spinner, ignores further taps and reports a failure as a toast. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const { runAction, isPending } = useAsyncAction(onPress);
  const isBusy = isLoading || isPending;
  const color = isDisabled ? 'muted' : VARIANTS[variant].color;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      className={clsx('min-h-11 justify-center active:opacity-70', className)}
    >
      <View
        className={clsx(
          'items-center justify-center py-1.5',
          isCompact ? 'min-h-10 rounded-field px-3.5' : 'min-h-[50px] rounded-button px-4',
          isDisabled && variant !== 'plain' ? 'bg-neutral-tint' : VARIANTS[variant].className,
        )}
      >
        <View className={clsx('max-w-full flex-row items-center gap-1.5', isBusy && 'opacity-0')}>
          {icon && <Icon name={icon} size={20} color={color} />}
          <Text variant={isCompact ? 'body' : 'label'} weight="semibold" color={color} className="shrink text-center">
            {label}
          </Text>
        </View>
        {isBusy && (
          <View className="absolute">
            <Spinner color={color} />
          </View>
        )}
      </View>
    </Pressable>
  );
}
