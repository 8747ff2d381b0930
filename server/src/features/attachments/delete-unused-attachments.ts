import { emptySchema } from '@paraph/api-schema';
import pg from 'pg';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import { defineJob } from '#infrastructure/jobs/job';

import { getKeyPrefix } from './object-keys';

const FOREIGN_KEY_VIOLATION = '23503';

export const deleteUnusedAttachmentsJob = defineJob({
  name: 'delete-unused-attachments',
  payloadSchema: emptySchema,
  schedule: '40 * * * *',
});

/** The foreign keys of other features decide what is in use, so this needs no list of their tables. */
export async function deleteUnusedAttachments({ clock, database, fileStorage }: ServiceContext): Promise<void> {
  const expiredAttachments = await database.queryRows<{ id: string; objectKey: string }>(
    sql`SELECT id, object_key FROM attachments WHERE expires_at <= ${clock.getCurrentTime()}`,
  );
  for (const { id, objectKey } of expiredAttachments) {
    try {
      await database.executeStatement(sql`DELETE FROM attachments WHERE id = ${id}`);
      await fileStorage.deleteObjects(getKeyPrefix(objectKey));
    } catch (error) {
      if (!(error instanceof pg.DatabaseError) || error.code !== FOREIGN_KEY_VIOLATION) throw error;
      await database.executeStatement(sql`UPDATE attachments SET expires_at = NULL WHERE id = ${id}`);
    }
  }
}
