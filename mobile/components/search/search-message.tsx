import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { StateMessage } from '@/components/ui/state-message';

/** A `StateMessage` at the top of the screen, because the keyboard covers the middle. */
export function SearchMessage(props: ComponentProps<typeof StateMessage>): ReactNode {
  return (
    <View>
      <StateMessage {...props} />
    </View>
  );
}
