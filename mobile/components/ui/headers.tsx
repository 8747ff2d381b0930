import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { usePreviousScreenName } from '@/hooks/use-previous-screen-name';

import { Icon } from './icon';
import { MAX_COMPACT_FONT_SCALE, Text } from './text';

/** A longer title takes the smaller heading variant, so that it does not push the content off a small screen. */
const MAX_LARGE_TITLE_LENGTH = 48;

/** A screen that was opened from a link has no previous screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ hasLabel = true }: { hasLabel?: boolean }): ReactNode {
  const previousScreenName = usePreviousScreenName();
  return (
    <Pressable
      role="button"
      aria-label="Back"
      accessibilityHint={previousScreenName && `Returns to ${previousScreenName}`}
      onPress={navigateBack}
      className="min-h-11 min-w-11 shrink flex-row items-center pl-1.5 active:opacity-60"
    >
      <Icon name="chevron-left" size={30} color="primary" />
      {hasLabel && (
        <Text
          variant="label"
          weight="regular"
          color="primary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          numberOfLines={1}
          className="shrink pr-3"
        >
          {previousScreenName ?? 'Back'}
        </Text>
      )}
    </Pressable>
  );
}

interface HeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Controls under the title, such as a search field, segments or chips. */
  children?: ReactNode;
}

/** The header of a tab. */
export function TabHeader({ title, subtitle, actions, children }: HeaderProps): ReactNode {
  return (
    <View className="gap-2.5 px-4 pb-3 pt-2">
      <View className="min-h-11 flex-row items-center gap-1">
        <View className="flex-1">
          <Text role="heading" variant="display">
            {title}
          </Text>
          {subtitle ? <Text color="muted">{subtitle}</Text> : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** The header of a pushed screen. Without `title` it is only the bar, and a `ScreenTitle` scrolls with the content. */
export function StackHeader({ title, subtitle, actions, children }: HeaderProps): ReactNode {
  return (
    <View>
      <View className="flex-row items-center justify-between pr-3 pt-1">
        <BackButton />
        <View className="flex-row items-center">{actions}</View>
      </View>
      {title ? (
        <View className="gap-2.5 px-4 pb-3">
          <ScreenTitle title={title} subtitle={subtitle} />
          {children}
        </View>
      ) : null}
    </View>
  );
}

export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View className="gap-1">
      <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
        {title}
      </Text>
      {subtitle ? <Text color="muted">{subtitle}</Text> : null}
    </View>
  );
}
