import { expect, it } from 'vitest';

import { fetchAllPages } from '../fetch-all-pages';

it('follows nextCursor to the last page', async () => {
  const items = await fetchAllPages(async ({ cursor }) =>
    cursor === 'second' ? { items: [3], nextCursor: null } : { items: [1, 2], nextCursor: 'second' },
  );

  expect(items).toEqual([1, 2, 3]);
});
