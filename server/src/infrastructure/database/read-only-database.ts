import sql from 'sql-template-tag';

import type { Database } from './database';

/** Runs every statement in a read-only transaction, so that PostgreSQL rejects a write. */
export function createReadOnlyDatabase(database: Database): Database {
  const runTransaction: Database['runTransaction'] = (work) =>
    database.runTransaction((transaction) => {
      transaction.sendStatement(sql`SET TRANSACTION READ ONLY`);
      return work(transaction);
    });

  return {
    runTransaction,
    runPipeline: runTransaction,
    queryRows: (statement) => runTransaction((transaction) => transaction.queryRows(statement)),
    queryOptionalRow: (statement) => runTransaction((transaction) => transaction.queryOptionalRow(statement)),
    queryRow: (statement) => runTransaction((transaction) => transaction.queryRow(statement)),
    queryColumn: (statement) => runTransaction((transaction) => transaction.queryColumn(statement)),
    executeStatement: (statement) => runTransaction((transaction) => transaction.executeStatement(statement)),
  };
}
