import { execSync } from 'node:child_process';

import { assertPostgresAvailable } from '@paraph/dev/postgres';

const REPOSITORY_URL = new URL('../..', import.meta.url);

export default async function prepareTestRun(): Promise<void> {
  await assertPostgresAvailable();
  if (process.env.SKIP_PREVIEW_BUILD) return;
  execSync('npm run export --workspace dev/preview', { cwd: REPOSITORY_URL, stdio: 'inherit' });
}
