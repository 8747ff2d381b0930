import sql, { type Sql } from 'sql-template-tag';

import type { Queryable } from './database';

interface Explanation {
  'QUERY PLAN': [{ Plan: { 'Plan Rows': number } }];
}

/** Returns the planner's estimate from the table statistics, without running `query`. Use it only to choose a plan. */
export async function estimateRowCount(database: Queryable, query: Sql): Promise<number> {
  const explanation = await database.queryRow<Explanation>(sql`EXPLAIN (FORMAT JSON) ${query}`);
  return explanation['QUERY PLAN'][0].Plan['Plan Rows'];
}
