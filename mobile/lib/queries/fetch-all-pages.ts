import { MAX_PAGE_SIZE, type Page } from '@paraph/api-schema';

/** For a list that the app looks items up in. A list that the user scrolls loads its pages through `useApiList`. */
export async function fetchAllPages<TItem>(
  fetchPage: (input: { cursor?: string; limit: number }) => Promise<Page<TItem>>,
): Promise<TItem[]> {
  const items: TItem[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
