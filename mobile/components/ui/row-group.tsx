import { clsx } from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useSurfaceClassName } from './card';
import { Text } from './text';

export function SectionHeader({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="muted"
      className="px-1 pb-2 pt-2 uppercase tracking-[1px]"
    >
      {title}
    </Text>
  );
}

export function Separator({ inset = 16 }: { inset?: number }): ReactNode {
  return <View className="h-px bg-border opacity-50" style={{ marginLeft: inset }} />;
}

interface GroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  separatorInset?: number;
  children: ReactNode;
}

/** One slice of a rounded group, for virtualized lists in which no view can wrap all the rows. */
export function GroupItem({ isFirst, isLast, separatorInset, children }: GroupItemProps): ReactNode {
  const surfaceClassName = useSurfaceClassName();
  return (
    <View
      className={clsx('overflow-hidden', surfaceClassName, isFirst && 'rounded-t-group', isLast && 'rounded-b-group')}
    >
      {!isFirst && <Separator inset={separatorInset} />}
      {children}
    </View>
  );
}

interface RowGroupProps {
  title?: string;
  footnote?: string;
  separatorInset?: number;
  children: ReactNode;
}

/** A few rows on one rounded card. It renders nothing when it has no rows. */
export function RowGroup({ title, footnote, separatorInset, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {title ? <SectionHeader title={title} /> : null}
      {rows.map((row, index) => (
        <GroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          separatorInset={separatorInset}
        >
          {row}
        </GroupItem>
      ))}
      {footnote ? (
        <Text variant="secondary" color="muted" className="px-1 pt-2">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
