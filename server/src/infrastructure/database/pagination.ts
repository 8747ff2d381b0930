import { createFieldError, idSchema, type Page, timestampSchema } from '@paraph/api-schema';
import { z } from 'zod';

/** The sort key of a list that is ordered by a time, then by id. */
export const timeAndIdSchema = z.tuple([timestampSchema, idSchema]);

/** Returns the sort key stored in `cursor`, or undefined for the first page. */
export function decodeCursor<TSortKey>(
  sortKeySchema: z.ZodType<TSortKey>,
  cursor: string | undefined,
): TSortKey | undefined {
  if (!cursor) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'This list is out of date. Refresh it and try again.');
  }
}

/** `rows` comes from a query with `LIMIT limit + 1`; the extra row shows that another page exists. */
export function createPage<TItem>(rows: TItem[], limit: number, getSortKey: (item: TItem) => unknown): Page<TItem> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}
