import { emptySchema } from '@paraph/api-schema';
import pg from 'pg';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import { defineJob } from '#infrastructure/jobs/job';

import { deleteDueObjects } from './object-deletions';

const FOREIGN_KEY_VIOLATION = '23503';

export const deleteUnusedAttachmentsJob = defineJob({
  name: 'delete-unused-attachments',
  payloadSchema: emptySchema,
  schedule: '40 * * * *',
});

/** The foreign keys of other features decide what is in use, so this needs no list of their tables. */
export async function deleteUnusedAttachments(context: ServiceContext): Promise<void> {
  const { clock, database } = context;
  const expiredIds = await database.queryColumn<string>(
    sql`SELECT id FROM attachments WHERE expires_at <= ${clock.getCurrentTime()}`,
  );
  for (const id of expiredIds) {
    try {
      await database.executeStatement(sql`
        WITH deleted_attachment AS (DELETE FROM attachments WHERE id = ${id} RETURNING object_key, expires_at)
        INSERT INTO pending_object_deletions (object_key, due_at) SELECT * FROM deleted_attachment`);
    } catch (error) {
      if (!(error instanceof pg.DatabaseError) || error.code !== FOREIGN_KEY_VIOLATION) throw error;
      await database.executeStatement(sql`UPDATE attachments SET expires_at = NULL WHERE id = ${id}`);
    }
  }
  await deleteDueObjects(context);
}
