import { expect, it, onTestFinished } from 'vitest';

import { seedDemoCompany } from '../demo/seed';
import { runQuery } from '../postgres';
import { createTemporaryData, deleteData } from '../server-data';

it('seeds the demo company without a failed job', { timeout: 300_000 }, async () => {
  const data = await createTemporaryData();
  onTestFinished(() => deleteData(data));

  await seedDemoCompany(data);

  const failedJobs = await runQuery(
    data.databaseUrl,
    'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
  );
  expect(failedJobs.rows).toEqual([]);
});
