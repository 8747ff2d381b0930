import { joinSpans, type MailSpan } from '@paraph/api-schema';

/**
 * What a screen reader says for each row, because iOS and Android have no table roles. A cell is named by its column
 * when the first row is bold, which is how `<th>` arrives.
 */
export function describeTableRows(rows: MailSpan[][][]): string[] {
  const [firstRow = []] = rows;
  const hasHeader = firstRow.flat().every(({ text, isBold }) => isBold || text.trim() === '');
  const columnNames = hasHeader ? firstRow.map(getCellText) : [];

  return rows.map((cells, rowIndex) => {
    const cellTexts = cells.map(getCellText).flatMap((text, columnIndex) => {
      const columnName = rowIndex > 0 && columnNames[columnIndex];
      if (!text) return [];
      return columnName ? `${columnName}: ${text}` : text;
    });
    return `${rowIndex === 0 ? 'Table, row' : 'Row'} ${rowIndex + 1} of ${rows.length}. ${cellTexts.join(', ')}`;
  });
}

function getCellText(spans: MailSpan[]): string {
  return joinSpans(spans).replace(/\s+/g, ' ').trim();
}
