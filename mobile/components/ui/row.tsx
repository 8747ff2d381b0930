import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { useAsyncAction } from '@/hooks/use-async-action';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

/** `separatorInset` values that align a group's separators with the titles of its rows. */
export const ROW_INSETS = { icon: 50, avatar: 68, tile: 72 };

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  /** 1 suits an e-mail address, which would wrap in the middle of a word. 0 is unlimited. */
  subtitleLineCount?: number;
  /** Muted text opposite `title`, or under it when the two do not fit on one line. */
  value?: string;
  /** Precedes `subtitle`, which leaves the whole width to `title`. */
  badge?: ReactNode;
  icon?: IconName;
  /** An avatar or an icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Marks a row that is an action. */
  color?: 'primary' | 'danger';
  /** May return a promise, as for `Button`. */
  onPress?: () => unknown;
  /** By default a pressable row has a chevron, unless it has `color` or `trailing`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function Row({
  title,
  subtitle,
  subtitleLineCount = 4,
  value,
  badge,
  icon,
  leading,
  trailing,
  color,
  onPress,
  hasChevron,
  isDisabled,
  ...accessibilityProps
}: RowProps): ReactNode {
  const { runAction, isPending } = useAsyncAction(onPress);
  const isChevronVisible = hasChevron ?? Boolean(onPress && !color && !trailing);
  // A row that only shows text leads nowhere, so what it cut off could not be read at all.
  const isTextOnly = !onPress && !trailing;
  const className = clsx('min-h-12 flex-row items-center gap-3 px-4 py-2.5', isDisabled && 'opacity-50');
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            variant="label"
            weight={leading ? 'semibold' : 'regular'}
            color={color}
            numberOfLines={isTextOnly ? undefined : 3}
            className="max-w-full"
          >
            {title}
          </Text>
          {value ? (
            <Text color="muted" numberOfLines={isTextOnly ? undefined : 2} className="max-w-full">
              {value}
            </Text>
          ) : null}
        </View>
        <View className={clsx('flex-row flex-wrap items-center gap-x-2 gap-y-0.5', badge && 'pt-1')}>
          {badge}
          {subtitle ? (
            <Text
              variant="secondary"
              color="muted"
              className="max-w-full"
              numberOfLines={isTextOnly ? undefined : subtitleLineCount}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {isPending ? <Spinner /> : trailing}
      {isChevronVisible && (
        <View className="-mx-1.5">
          <Icon name="chevron-right" />
        </View>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={isTextOnly} className={className}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={runAction}
      className={clsx(className, 'active:opacity-60')}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}
