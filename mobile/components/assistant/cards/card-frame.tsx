import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A row that describes a record, above the button in `children`. */
export function CardFrame({ row, children }: { row: ReactNode; children: ReactNode }): ReactNode {
  return (
    <View className="overflow-hidden rounded-field bg-nested px-3 pb-2">
      <View className="-mx-4 -mb-1">{row}</View>
      {children}
    </View>
  );
}
