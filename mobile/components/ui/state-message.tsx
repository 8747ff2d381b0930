import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  /** Compact buttons for the next action. */
  children?: ReactNode;
}

/** The layout of every empty, failed and no-access state. */
export function StateMessage({ icon, tone, title, description, children }: StateMessageProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <IconTile icon={icon} tone={tone} size="large" />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-80 text-center">
        {description}
      </Text>
      <View className="mt-2 flex-row flex-wrap justify-center gap-2">{children}</View>
    </View>
  );
}
