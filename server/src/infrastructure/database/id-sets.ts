import sql, { join, type Sql } from 'sql-template-tag';

import type { Queryable } from './database';
import { prepareStatement } from './prepared-statement';

// A small set is cheapest to read in full, and a large one to test row by row. The planner estimates neither a
// visibility view nor a prefix search well enough to choose, so these functions first check the real size.

export const MAX_SMALL_SET_SIZES = {
  filter: 1000,
  /** Testing one row against a visibility view takes a lookup in each of its branches. */
  visibility: 5000,
  /** The last resort of a query with a long page and selective conditions, which would test most rows of a table. */
  fallback: 25_000,
};

export interface IdSet {
  kind: keyof typeof MAX_SMALL_SET_SIZES;
  /** Selects one column. */
  query: Sql;
}

/**
 * The condition that `idColumn` is in each of `idSets`. The first small set selects the rows. Without one, the query
 * reads an index in page order until the page is full. A set's `query` can occur again with another kind.
 */
export async function matchIdSets(database: Queryable, idColumn: Sql, idSets: IdSet[]): Promise<Sql> {
  const conditionsByQuery = new Map(idSets.map((idSet) => [idSet.query, lookUpId(idColumn, idSet)]));
  for (const idSet of idSets) {
    if (await isSmallSet(database, idSet)) {
      conditionsByQuery.set(idSet.query, matchListedSet(idColumn, idSet));
      break;
    }
  }
  return join([sql`true`, ...conditionsByQuery.values()], ' AND ');
}

/** The condition that `idColumn` is in `idSet`, for a query whose rows another condition selects. */
export async function filterByIdSet(database: Queryable, idColumn: Sql, idSet: IdSet): Promise<Sql> {
  return (await isSmallSet(database, idSet)) ? sql`${idColumn} IN (${idSet.query})` : lookUpId(idColumn, idSet);
}

/** A condition that tests one id at a time. OFFSET 0 stops the planner from reading the whole set. */
export function lookUpId(id: Sql | string, { query }: IdSet): Sql {
  return sql`EXISTS (SELECT FROM (${query}) id_set (id) WHERE id_set.id = ${id} OFFSET 0)`;
}

/** A fallback can hold most of the table, so IS TRUE makes it a hashed filter on rows that are read in page order. */
function matchListedSet(idColumn: Sql, { kind, query }: IdSet): Sql {
  return kind === 'fallback' ? sql`(${idColumn} IN (${query})) IS TRUE` : sql`${idColumn} = ANY(ARRAY(${query}))`;
}

async function isSmallSet(database: Queryable, { kind, query }: IdSet): Promise<boolean> {
  const excessQuery = sql`${query} OFFSET ${MAX_SMALL_SET_SIZES[kind]} LIMIT 1`;
  // A visibility view is slow to plan, whereas the plan of a filter depends on its words.
  const excessIds = await database.queryColumn(kind === 'filter' ? excessQuery : prepareStatement(excessQuery));
  return excessIds.length === 0;
}
