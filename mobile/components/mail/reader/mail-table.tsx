import type { MailSpan } from '@paraph/api-schema';
import { Fragment, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Separator } from '@/components/ui/row-group';
import { layOutColumns } from '@/lib/mail/table-layout';

import { type LinkHandlerProps, SpanText } from './span-text';

/** Scrolls sideways when its columns do not fit. */
export function MailTable({ rows, onPressLink }: LinkHandlerProps & { rows: MailSpan[][][] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const columns = layOutColumns(rows, availableWidth, fontScale);

  return (
    <View
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
      className="overflow-hidden rounded-field bg-nested"
    >
      <ScrollView horizontal alwaysBounceHorizontal={false} persistentScrollbar>
        <View role="table">
          {rows.map((cells, rowIndex) => (
            <Fragment key={rowIndex}>
              {rowIndex > 0 && <Separator inset={0} />}
              <View role="row" className="flex-row">
                {columns.map(({ width, isNumeric }, columnIndex) => (
                  <View key={columnIndex} role="cell" className="px-2.5 py-2" style={{ width }}>
                    <SpanText
                      spans={cells[columnIndex] ?? []}
                      variant="secondary"
                      className={isNumeric ? 'text-right' : undefined}
                      onPressLink={onPressLink}
                    />
                  </View>
                ))}
              </View>
            </Fragment>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
