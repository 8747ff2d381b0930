import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/ui/screen';

import { TimelineSkeleton } from './timeline-skeleton';

/** The shape of a `ChatView`: messages above the composer. */
export function ChatSkeleton(): ReactNode {
  return (
    <>
      <TimelineSkeleton />
      <ScreenFooter>
        <View className="h-11 rounded-field bg-control" />
      </ScreenFooter>
    </>
  );
}
