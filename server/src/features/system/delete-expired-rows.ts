import { emptySchema } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { DAY_MS, getOffsetTime } from '#infrastructure/clock';
import type { ServiceContext } from '#infrastructure/context';
import { defineJob } from '#infrastructure/jobs/job';

/** A job without attempts left keeps its last_error for the operator this long. */
const FAILED_JOB_RETENTION_MS = 30 * DAY_MS;

export const deleteExpiredRowsJob = defineJob({
  name: 'delete-expired-rows',
  payloadSchema: emptySchema,
  schedule: '20 * * * *',
});

export async function deleteExpiredRows({ clock, database }: ServiceContext): Promise<void> {
  const currentTime = clock.getCurrentTime();
  const statements = [
    sql`DELETE FROM sign_in_codes WHERE expires_at <= ${currentTime}`,
    sql`DELETE FROM sessions WHERE expires_at <= ${currentTime}`,
    sql`DELETE FROM sign_on_tickets WHERE expires_at <= ${currentTime}`,
    sql`DELETE FROM rate_limits WHERE expire <= ${currentTime.getTime()}`,
    sql`SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs
      WHERE attempts >= max_attempts AND run_at <= ${getOffsetTime(clock, -FAILED_JOB_RETENTION_MS)}`,
  ];
  for (const statement of statements) await database.executeStatement(statement);
}
