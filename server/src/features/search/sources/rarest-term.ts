import sql, { type Sql } from 'sql-template-tag';

import type { Database } from '#infrastructure/database/database';
import { estimateRowCount } from '#infrastructure/database/estimate-row-count';
import { buildTsquery } from '#infrastructure/full-text/search-query';

interface TermEstimate {
  term: string;
  /** The messages of the whole server that have `term`. */
  messageCount: number;
  /** `messageCount` as a share of all messages, above 0 and at most 1. */
  frequency: number;
}

export function selectTermMatches(term: string): Sql {
  return sql`SELECT created_at, id FROM messages WHERE search_vector @@ ${buildTsquery([term])}`;
}

/** Estimates from the table statistics which of `terms` the fewest messages have. `terms` is not empty. */
export function findRarestTerm(database: Database, terms: string[]): Promise<TermEstimate> {
  return database.runPipeline(async (connection) => {
    const [totalCount, ...estimates] = await Promise.all([
      estimateRowCount(connection, sql`SELECT FROM messages`),
      ...terms.map(async (term) => ({
        term,
        messageCount: await estimateRowCount(connection, selectTermMatches(term)),
      })),
    ]);
    const rarest = estimates.reduce((left, right) => (right.messageCount < left.messageCount ? right : left));
    return { ...rarest, frequency: rarest.messageCount / totalCount };
  });
}
