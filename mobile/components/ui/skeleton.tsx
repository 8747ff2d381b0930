import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './card';

const PULSE_DURATION_MS = 900;

/** Pulses its `SkeletonBlock`s, and announces them as one loading indicator. */
export function Skeleton({ children, className }: { children: ReactNode; className?: string }): ReactNode {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={clsx('bg-control', className)} />;
}

export function SkeletonParagraph(): ReactNode {
  return (
    <View className="gap-2.5">
      <SkeletonBlock className="h-3 rounded-full" />
      <SkeletonBlock className="h-3 rounded-full" />
      <SkeletonBlock className="h-3 w-3/5 rounded-full" />
    </View>
  );
}

function SkeletonRow(): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <SkeletonBlock className="h-11 w-11 rounded-full" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
        <SkeletonBlock className="h-3 w-4/5 rounded-full" />
      </View>
    </View>
  );
}

export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton className="px-4">
      <Card>
        {Array.from({ length: rowCount }, (_value, index) => (
          <SkeletonRow key={index} />
        ))}
      </Card>
    </Skeleton>
  );
}

/** For a screen whose title is part of the loaded record. */
export function DetailsSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4">
      <SkeletonBlock className="h-7 w-3/4 rounded-badge" />
      <Card>
        {Array.from({ length: 4 }, (_value, index) => (
          <View key={index} className="h-12 flex-row items-center justify-between px-4">
            <SkeletonBlock className="h-3.5 w-1/3 rounded-full" />
            <SkeletonBlock className="h-3 w-1/4 rounded-full" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

export function FormSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-5 px-4 pt-2">
      {Array.from({ length: 3 }, (_value, index) => (
        <View key={index} className="gap-2.5">
          <SkeletonBlock className="ml-1 h-3.5 w-1/4 rounded-full" />
          <SkeletonBlock className="h-12 rounded-field" />
        </View>
      ))}
    </Skeleton>
  );
}

export function CardsSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4">
      {Array.from({ length: 3 }, (_value, index) => (
        <Card key={index} className="pb-4 pt-1">
          <SkeletonRow />
          <SkeletonBlock className="mx-4 mt-2 h-10 rounded-field" />
        </Card>
      ))}
    </Skeleton>
  );
}
