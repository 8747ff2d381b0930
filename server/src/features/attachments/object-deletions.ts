import sql from 'sql-template-tag';

import { DAY_MS, getOffsetTime } from '#infrastructure/clock';
import type { ServiceContext } from '#infrastructure/context';

import { getKeyPrefix } from './object-keys';

/** Longer than any upload can take. */
const DELETION_DELAY_MS = DAY_MS;

/** Call it before the write, so that the object is found if the process is killed before its attachment is inserted. */
export async function scheduleObjectDeletion({ clock, database }: ServiceContext, objectKey: string): Promise<void> {
  await database.executeStatement(sql`
    INSERT INTO pending_object_deletions (object_key, due_at)
    VALUES (${objectKey}, ${getOffsetTime(clock, DELETION_DELAY_MS)})`);
}

/** Deletes the object and its rendered images. After a failure the deletion stays scheduled. */
export async function deleteScheduledObject(context: ServiceContext, objectKey: string): Promise<void> {
  try {
    await context.fileStorage.deleteObjects(getKeyPrefix(objectKey));
    await context.database.executeStatement(sql`DELETE FROM pending_object_deletions WHERE object_key = ${objectKey}`);
  } catch (error) {
    context.logger.error({ err: error, objectKey }, 'file storage deletion failed');
  }
}

export async function deleteDueObjects(context: ServiceContext): Promise<void> {
  const objectKeys = await context.database.queryColumn<string>(
    sql`SELECT object_key FROM pending_object_deletions WHERE due_at <= ${context.clock.getCurrentTime()}`,
  );
  for (const objectKey of objectKeys) await deleteScheduledObject(context, objectKey);
}
