// The child process that Jest forks. Test workers read each address's latest code from a file in codeDirectory.
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startDevStack } from '../dev-stack';
import { extractCode } from '../mailbox';
import { runQuery } from '../postgres';
import { deleteData } from '../server-data';
import { createTestData } from './test-data';

const RATE_LIMIT_RESET_INTERVAL_MS = 5000;

const data = await createTestData();
const codeDirectory = path.join(data.storageDirectory, 'codes');
mkdirSync(codeDirectory);

const stack = await startDevStack(data, {
  onEmail(email) {
    const code = extractCode(email);
    if (code) writeFileSync(path.join(codeDirectory, email.to), code);
  },
});
process.send?.(JSON.stringify({ baseUrl: stack.baseUrl, codeDirectory }));

// Every test signs in from one IP address, and together they exceed its limits. Other counters belong to one test.
const resetTimer = setInterval(
  () => void runQuery(data.databaseUrl, `DELETE FROM rate_limits WHERE key LIKE '%-per-ip-address:%'`),
  RATE_LIMIT_RESET_INTERVAL_MS,
);

await Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
clearInterval(resetTimer);
await stack.stop();
await deleteData(data);
