import { clsx } from 'clsx';
import { type ReactNode, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { IsInSheetContext } from './sheet-context';

export function useSurfaceClassName(): string {
  return use(IsInSheetContext) ? 'bg-nested' : 'bg-card';
}

/** Has no padding of its own, so that rows can reach its edges. */
export function Card({ className, ...props }: ViewProps): ReactNode {
  const surfaceClassName = useSurfaceClassName();
  return <View className={clsx('overflow-hidden rounded-card', surfaceClassName, className)} {...props} />;
}
