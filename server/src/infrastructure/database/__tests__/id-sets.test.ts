import { startTestServer } from '@paraph/dev/testing/test-server';
import sql, { type Sql } from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

import { filterByIdSet, type IdSet, matchIdSets, MAX_SMALL_SET_SIZES } from '../id-sets';

const { database } = (await startTestServer()).services;

const SMALL_SIZE = MAX_SMALL_SET_SIZES.filter;
const LARGE_SIZE = SMALL_SIZE + 1;

function getMultipleSet(factor: number, size: number): IdSet {
  return {
    kind: 'filter',
    query: sql`SELECT ${factor}::integer * index FROM generate_series(1, ${size}::integer) index`,
  };
}

function listMatchingIds(condition: Sql): Promise<number[]> {
  return database.queryColumn(sql`SELECT id FROM generate_series(1, 12) records (id) WHERE ${condition} ORDER BY id`);
}

describe('matchIdSets', () => {
  it.each([
    [SMALL_SIZE, LARGE_SIZE],
    [LARGE_SIZE, SMALL_SIZE],
    [LARGE_SIZE, LARGE_SIZE],
  ])('matches the intersection of sets of %i and %i ids', async (firstSize, secondSize) => {
    const idSets = [getMultipleSet(2, firstSize), getMultipleSet(3, secondSize)];

    expect(await listMatchingIds(await matchIdSets(database, sql`records.id`, idSets))).toEqual([6, 12]);
  });

  it('matches the intersection when a large set occurs again as the fallback', async () => {
    const firstSet = getMultipleSet(2, LARGE_SIZE);
    const idSets: IdSet[] = [firstSet, getMultipleSet(3, LARGE_SIZE), { ...firstSet, kind: 'fallback' }];

    expect(await listMatchingIds(await matchIdSets(database, sql`records.id`, idSets))).toEqual([6, 12]);
  });
});

describe('filterByIdSet', () => {
  it.each([SMALL_SIZE, LARGE_SIZE])('matches the members of a set of %i ids', async (size) => {
    const condition = await filterByIdSet(database, sql`records.id`, getMultipleSet(5, size));

    expect(await listMatchingIds(condition)).toEqual([5, 10]);
  });
});
