import type { MailSpan } from '@paraph/api-schema';
import { Fragment, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Separator } from '@/components/ui/row-group';
import { layOutColumns } from '@/lib/mail/table-layout';
import { describeTableRows } from '@/lib/mail/table-text';

import { type LinkHandlerProps, SpanText } from './span-text';

/** Scrolls sideways when its columns do not fit. */
export function MailTable({ rows, onPressLink }: LinkHandlerProps & { rows: MailSpan[][][] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const columns = layOutColumns(rows, availableWidth, fontScale);
  const rowLabels = describeTableRows(rows);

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
              <TableRow label={rowLabels[rowIndex]} cells={cells} onPressLink={onPressLink}>
                {columns.map(({ width, isNumeric }, columnIndex) => (
                  <View
                    key={columnIndex}
                    role="cell"
                    importantForAccessibility="no-hide-descendants"
                    className="px-2.5 py-2"
                    style={{ width }}
                  >
                    <SpanText
                      spans={cells[columnIndex] ?? []}
                      variant="secondary"
                      className={isNumeric ? 'text-right' : undefined}
                      onPressLink={onPressLink}
                    />
                  </View>
                ))}
              </TableRow>
            </Fragment>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

interface TableRowProps extends LinkHandlerProps {
  label: string | undefined;
  cells: MailSpan[][];
  children: ReactNode;
}

/** One stop for a screen reader. That hides the links in the cells, so each is an action of the row. */
function TableRow({ label, cells, onPressLink, children }: TableRowProps): ReactNode {
  const actions = cells.flat().flatMap(({ text, url }) => (url ? { name: url, label: `Open ${text}` } : []));
  return (
    <View
      accessible
      role="row"
      aria-label={label}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) => onPressLink(nativeEvent.actionName)}
      className="flex-row"
    >
      {children}
    </View>
  );
}
