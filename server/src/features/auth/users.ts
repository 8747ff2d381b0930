import sql from 'sql-template-tag';

import type { Transaction } from '#infrastructure/database/database';

/** Returns the id of the user with `email`, and creates that user if there is none. */
export async function upsertUser(transaction: Transaction, email: string, createdAt: Date): Promise<string> {
  // DO UPDATE, unlike DO NOTHING, returns the existing row.
  const { id } = await transaction.queryRow<{ id: string }>(sql`
    INSERT INTO users (email, created_at) VALUES (${email}, ${createdAt})
    ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
    RETURNING id`);
  return id;
}
