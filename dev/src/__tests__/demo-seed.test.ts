import { afterAll, beforeAll, expect, it } from 'vitest';

import { seedDemoCompany } from '../demo/seed';
import { runQuery } from '../postgres';
import { createTemporaryData, deleteData } from '../server-data';

const SEED_TIMEOUT_MS = 300_000;

const data = await createTemporaryData();

beforeAll(() => seedDemoCompany(data), SEED_TIMEOUT_MS);
afterAll(() => deleteData(data));

it('seeds the demo company without a failed job', async () => {
  const failedJobs = await runQuery(
    data.databaseUrl,
    'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
  );

  expect(failedJobs.rows).toEqual([]);
});

it('seeds the audit log in chronological order', async () => {
  const backdatedEvents = await runQuery(
    data.databaseUrl,
    `SELECT DISTINCT later.change FROM audit_events earlier
     JOIN audit_events later ON later.sequence_number > earlier.sequence_number AND later.at < earlier.at`,
  );

  expect(backdatedEvents.rows).toEqual([]);
});
