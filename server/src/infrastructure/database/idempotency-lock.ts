import sql from 'sql-template-tag';

import type { Transaction } from './database';

/** Makes a concurrent retry wait until `transaction` ends, so that its next statement finds the stored record. */
export async function lockIdempotencyKey(
  transaction: Transaction,
  memberId: string,
  idempotencyKey: string,
): Promise<void> {
  await transaction.executeStatement(
    sql`SELECT pg_advisory_xact_lock(hashtext(${memberId}), hashtext(${idempotencyKey}))`,
  );
}
