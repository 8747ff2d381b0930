import { z } from 'zod';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

export const pageSizeSchema = z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE);

/** `cursor` is the `nextCursor` of the previous page. */
export const pageInputSchema = z.object({
  cursor: z.base64url().max(2000).optional(),
  limit: pageSizeSchema,
});

export interface Page<TItem> {
  items: TItem[];
  nextCursor: string | null;
}

export function createPageSchema<TItem extends z.ZodType>(
  itemSchema: TItem,
): z.ZodObject<{ items: z.ZodArray<TItem>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
