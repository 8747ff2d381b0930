import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Separator } from '@/components/ui/row-group';

/** A group of rows inside the card of an answer. */
export function NestedRows({ children: rows }: { children: ReactElement[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <View className="overflow-hidden rounded-field bg-nested">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator inset={12} />}
          {/* Rows are padded for the screen margin, which is 4 points more than that of a card. */}
          <View className="-mx-1">{row}</View>
        </Fragment>
      ))}
    </View>
  );
}
